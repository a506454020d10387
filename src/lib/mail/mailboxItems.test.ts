import { buildMail, buildMailContent } from '@tests/mail';

import type { MailBox } from '@/api/generated/types.gen';

import { buildMailboxItems, type LocalMail } from './mailboxItems';

const SERVER_DRAFT = buildMail({ fromId: 'member-1', state: 'draft', sentAt: null });

function listItems(box: MailBox, fields: Partial<LocalMail>) {
  const localMail: LocalMail = {
    id: SERVER_DRAFT.id,
    content: buildMailContent(),
    phase: 'editing',
    refusal: null,
    updatedAt: 0,
    ...fields,
  };
  return buildMailboxItems(box === 'drafts' ? [SERVER_DRAFT] : [], [localMail], {
    box,
    memberId: 'member-1',
    directory: undefined,
  });
}

test('a local edit replaces the row from the server', () => {
  expect(listItems('drafts', {})).toMatchObject([{ subject: 'North route' }]);
});

test.each(['submitting', 'deleting'] as const)('a draft that is %s leaves Drafts', (phase) => {
  expect(listItems('drafts', { phase })).toEqual([]);
});

test('mail that has not reached the server waits in its box', () => {
  const content = buildMailContent({ approverId: 'mina' });

  expect(listItems('awaitingApproval', { phase: 'submitting', content })).toMatchObject([{ problem: 'waiting' }]);
});

test('a refused mail is in Drafts as failed', () => {
  expect(listItems('drafts', { refusal: { isSubmit: true } })).toMatchObject([{ problem: 'failed' }]);
});

test('a secure draft has no preview', () => {
  const content = buildMailContent({ secure: true, body: '<p>The rent</p>' });

  expect(listItems('drafts', { content })).toMatchObject([{ preview: '' }]);
});

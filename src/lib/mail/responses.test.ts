import { buildMail, buildRecipient } from '@tests/mail';

import { buildForward, buildReply, buildReplyToAll, canReplyToAll } from './responses';

const MEMBER_ID = 'member-1';
const GROUP_MAIL = buildMail({
  recipients: [
    buildRecipient(MEMBER_ID, 'Jun Park'),
    buildRecipient('mina', 'Mina Kim'),
    buildRecipient('daniel', 'Daniel Kim', true),
  ],
});

test('a reply goes to the sender only', () => {
  expect(buildReply(GROUP_MAIL, MEMBER_ID)).toMatchObject({
    to: { addresses: ['omar@harbor.example'] },
    cc: { addresses: [] },
  });
});

test('a reply to all keeps To and Cc without the member', () => {
  expect(buildReplyToAll(GROUP_MAIL, MEMBER_ID)).toMatchObject({
    to: { addresses: ['omar@harbor.example', 'mina@harbor.example'] },
    cc: { addresses: ['daniel@harbor.example'] },
  });
});

test('a reply by the sender goes to the recipients', () => {
  expect(buildReply(buildMail(), 'omar').to.addresses).toEqual(['member-1@harbor.example']);
});

test('reply all is offered only when it reaches more people', () => {
  expect([buildMail(), GROUP_MAIL].map((mail) => canReplyToAll(mail, MEMBER_ID))).toEqual([false, true]);
});

test('the subject gets one prefix', () => {
  expect(buildReply(buildMail({ subject: 'RE: Lease' }), MEMBER_ID).subject).toBe('RE: Lease');
});

test('a reply quotes the body and escapes the name', () => {
  const mail = buildMail({ sender: { id: 'omar', name: 'Omar <Finance>', photoFileId: null } });

  expect(buildReply(mail, MEMBER_ID).body).toContain(`Omar &lt;Finance&gt; wrote:</p><blockquote>${mail.body}`);
});

test('a reply to secure mail is secure and has no quote', () => {
  expect(buildReplyToAll(buildMail({ secure: true }), MEMBER_ID)).toMatchObject({ secure: true, body: '' });
});

test('a forward names its source for the server', () => {
  expect(buildForward(buildMail())).toMatchObject({ subject: 'Fwd: Lease terms', forwardedMailId: 'mail-1' });
});

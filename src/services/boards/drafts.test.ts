import type { PostContent } from '@/lib/boards/schemas';
import { buildDraft, type Draft } from '@/sync/drafts/draft';

import { mergePostDrafts } from './drafts';

const SERVER_DRAFT = { id: 'a', title: 'On the server', updatedAt: '2020-01-01T00:00:00Z' };

function buildLocalDraft(id: string, phase: Draft['phase']): Draft<PostContent> {
  const content = { boardId: 'board', title: 'On the phone', body: '', pinned: null, attachments: [] };
  return { ...buildDraft('post', id, { content, revision: null, isSubmitted: false }), content, phase };
}

test('a local draft replaces the server’s copy', () => {
  const rows = mergePostDrafts([SERVER_DRAFT], [buildLocalDraft('a', 'editing')]);

  expect(rows).toMatchObject([{ id: 'a', title: 'On the phone', status: 'draft' }]);
});

test('a queued post is listed above older drafts', () => {
  const rows = mergePostDrafts([SERVER_DRAFT], [buildLocalDraft('b', 'submitting')]);

  expect(rows).toMatchObject([{ id: 'b', status: 'sending' }, { id: 'a' }]);
});

test.each(['sent', 'deleting', 'deleted'] as const)('a draft in the phase %s hides the server’s copy', (phase) => {
  expect(mergePostDrafts([SERVER_DRAFT], [buildLocalDraft('a', phase)])).toEqual([]);
});

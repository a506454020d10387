import { getPostQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { PostCreate, PostView } from '@/api/generated/types.gen';
import type { PostContent } from '@/lib/boards/schemas';

import { type DraftKind, toAttachmentFields } from './draft';

function buildBody({ title, body, pinned, attachments }: PostContent, isSubmit: boolean): Omit<PostCreate, 'id'> {
  return { title, body, pinned, ...toAttachmentFields(attachments), isDraft: !isSubmit };
}

export const postDraftKind: DraftKind<PostContent, PostView> = {
  name: 'post',
  tag: 'boards',
  getLabel: ({ title }) => title,
  buildCreate: ({ id, content, isSubmit }) => ({
    operation: 'createPost',
    input: { path: { id: content.boardId }, body: { id, ...buildBody(content, isSubmit) } },
  }),
  buildUpdate: ({ id, content, isSubmit }, version) => ({
    operation: 'updatePost',
    input: { path: { id }, body: { ...buildBody(content, isSubmit), ...version } },
  }),
  buildDelete: (id) => ({ operation: 'deletePostDraft', input: { path: { id } } }),
  buildRead: (id) => ({ operation: 'getPost', input: { path: { id } } }),
  getQueryKey: (id) => getPostQueryKey({ path: { id } }),
  toVersion: ({ boardId, title, body, pinned, attachments, revision, isDraft }) => ({
    content: { boardId, title, body, attachments, pinned: isDraft ? pinned : null },
    revision,
    isSubmitted: !isDraft,
  }),
};

import type { PostSummary } from '@/api/generated/types.gen';
import type { PostContent } from '@/lib/boards/schemas';
import { getLocalDraftStatus, isOpenDraft, type LocalDraftStatus, omitLocalRecords } from '@/lib/localDraft';
import { useDrafts } from '@/services/drafts';
import type { Draft } from '@/sync/drafts/draft';
import { postDraftKind } from '@/sync/drafts/postDraftKind';

import { usePosts } from './posts';

export type PostDraftRow = {
  id: string;
  title: string;
  status: LocalDraftStatus;
  updatedAt: number;
};

/** Applies this phone's drafts to the server's, newest first. */
export function mergePostDrafts(
  serverDrafts: readonly Pick<PostSummary, 'id' | 'title' | 'updatedAt'>[],
  localDrafts: readonly Draft<PostContent>[],
): PostDraftRow[] {
  const serverRows = omitLocalRecords(serverDrafts, localDrafts).map(({ id, title, updatedAt }): PostDraftRow => ({
    id,
    title,
    status: 'draft',
    updatedAt: Date.parse(updatedAt),
  }));
  const localRows = localDrafts.filter(isOpenDraft).map((draft) => ({
    id: draft.id,
    title: draft.content.title,
    status: getLocalDraftStatus(draft),
    updatedAt: draft.updatedAt,
  }));
  return [...localRows, ...serverRows].sort((first, second) => second.updatedAt - first.updatedAt);
}

export function usePostDrafts(boardId: string): PostDraftRow[] {
  const { query, posts } = usePosts(boardId, 'drafts');
  const localDrafts = useDrafts(postDraftKind, query.dataUpdatedAt);
  const boardDrafts = localDrafts.filter(({ content }) => content.boardId === boardId);
  return mergePostDrafts(posts, boardDrafts);
}

/** Returns the board of `postId` while this phone holds it as an unpublished draft. */
export function useLocalDraftBoardId(postId: string): string | undefined {
  const localDrafts = useDrafts(postDraftKind, Infinity);
  return localDrafts.find(({ id, isSubmitted }) => id === postId && !isSubmitted)?.content.boardId;
}

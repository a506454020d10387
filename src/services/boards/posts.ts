import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { deletePost, pinPost } from '@/api/generated';
import {
  getPostOptions,
  getPostQueryKey,
  listPostReadersInfiniteOptions,
  listPostsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { PostFilter, PostReader, PostSummary, PostView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { i18n } from '@/i18n';
import type { Patched } from '@/lib/recordPatches';
import { useAccount } from '@/services/account';
import { usePatchedList, usePatchedRecord } from '@/services/patchedQueries';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';
import { type QueuedMutation, useQueuedMutation } from '@/services/useQueuedMutation';
import { useStorageErrorHandler } from '@/services/useStorageErrorHandler';
import { showToast } from '@/stores/toast';
import { postDraftKind } from '@/sync/drafts/postDraftKind';

import { useLocallyReadPostIds } from './readMarks';

const PAGE_SIZE = 20;

export function usePosts(
  boardId: string,
  filter: PostFilter,
): { query: UseInfiniteQueryResult<PostSummary[]>; posts: PostSummary[] } {
  const pageQuery = useInfiniteQuery({
    ...listPostsInfiniteOptions({ path: { id: boardId }, query: { filter, limit: PAGE_SIZE } }),
    ...CURSOR_PAGING,
    select: flattenPages<PostSummary>,
  });
  const query = usePatchedList('post', pageQuery);
  const readPostIds = useLocallyReadPostIds(query.dataUpdatedAt);
  const posts = useMemo(
    () => (query.data ?? []).map((post) => (readPostIds.has(post.id) ? { ...post, isNew: false } : post)),
    [query.data, readPostIds],
  );
  return { query, posts };
}

export function usePost(id: string): UseQueryResult<Patched<PostView>> {
  return usePatchedRecord('post', useQuery(getPostOptions({ path: { id } })));
}

export function usePostReaders(id: string, hasRead: boolean): UseInfiniteQueryResult<PostReader[]> {
  return useInfiniteQuery({
    ...listPostReadersInfiniteOptions({ path: { id }, query: { hasRead } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
}

function usePostCacheWriter(): (post: PostView) => void {
  const queryClient = useQueryClient();
  return (post) => void queryClient.setQueryData(getPostQueryKey({ path: { id: post.id } }), post);
}

export function usePinPost(id: string): Mutation<boolean, PostView> {
  return useOnlineMutation({
    mutationFn: async (pinned: boolean) => (await pinPost({ path: { id }, body: { pinned } })).data,
    onSuccess: usePostCacheWriter(),
    invalidates: ['boards'],
  });
}

/** A `null` comment id reopens the question. */
export function useAcceptAnswer({ id, title }: PostView): QueuedMutation<string | null> {
  return useQueuedMutation({
    buildWrite: (commentId) => ({
      operation: 'acceptAnswer',
      input: { path: { id }, body: { commentId } },
      recordId: id,
      tags: ['boards'],
      label: i18n.t(commentId ? 'sync:labels.acceptAnswer' : 'sync:labels.reopenQuestion', { name: title }),
      patches: {
        post: [{ type: 'update', match: { id }, fields: { acceptedCommentId: commentId, acceptedAnswer: null } }],
      },
    }),
    onAcknowledged: usePostCacheWriter(),
  });
}

/**
 * Returns a function that deletes a published post, and this phone's unsent edit of it. Deleting another member's post
 * is an admin action, which needs a connection.
 */
export function useDeletePost(): (post: PostView, onDeleted: () => void) => void {
  const { drafts, memberId } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  const confirmDeletion = (): void => showToast(i18n.t('boards:post.deleted'));
  const adminDeletion = useOnlineMutation({
    mutationFn: ({ id }: PostView) => deletePost({ path: { id } }),
    invalidates: ['boards'],
    onSuccess: confirmDeletion,
  });
  const authorDeletion = useQueuedMutation({
    buildWrite: ({ id, title }: PostView) => ({
      operation: 'deletePost',
      input: { path: { id } },
      recordId: id,
      tags: ['boards'],
      label: i18n.t('sync:labels.deletePost', { name: title }),
      patches: { post: [{ type: 'remove', match: { id } }] },
    }),
    onAcknowledged: confirmDeletion,
  });

  return (post, onDeleted) => {
    const draftTarget = { kindName: postDraftKind.name, id: post.id, base: postDraftKind.toVersion(post) };
    (post.authorId === memberId ? authorDeletion : adminDeletion).mutate(post, {
      onSuccess() {
        drafts.deleteDraft(draftTarget).catch(handleStorageError);
        onDeleted();
      },
    });
  };
}

import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { acceptAnswer, deletePost, pinPost } from '@/api/generated';
import {
  getPostOptions,
  getPostQueryKey,
  listPostReadersInfiniteOptions,
  listPostsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { PostFilter, PostReader, PostSummary, PostView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { useAccount } from '@/services/account';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';
import { postDraftKind } from '@/sync/drafts/postDraftKind';

import { useLocallyReadPostIds } from './readMarks';

const PAGE_SIZE = 20;

export function usePosts(
  boardId: string,
  filter: PostFilter,
): { query: UseInfiniteQueryResult<PostSummary[]>; posts: PostSummary[] } {
  const query = useInfiniteQuery({
    ...listPostsInfiniteOptions({ path: { id: boardId }, query: { filter, limit: PAGE_SIZE } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const readPostIds = useLocallyReadPostIds(query.dataUpdatedAt);
  const posts = useMemo(
    () => (query.data ?? []).map((post) => (readPostIds.has(post.id) ? { ...post, isNew: false } : post)),
    [query.data, readPostIds],
  );
  return { query, posts };
}

export function usePost(id: string): UseQueryResult<PostView> {
  return useQuery(getPostOptions({ path: { id } }));
}

export function usePostReaders(id: string, hasRead: boolean): UseInfiniteQueryResult<PostReader[]> {
  return useInfiniteQuery({
    ...listPostReadersInfiniteOptions({ path: { id }, query: { hasRead } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
}

function usePostMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<{ data: PostView }>,
): Mutation<Variables> {
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn,
    onSuccess: ({ data: post }) => queryClient.setQueryData(getPostQueryKey({ path: { id: post.id } }), post),
    invalidates: ['boards'],
  });
}

export function usePinPost(id: string): Mutation<boolean> {
  return usePostMutation((pinned) => pinPost({ path: { id }, body: { pinned } }));
}

/** A `null` comment id reopens the question. */
export function useAcceptAnswer(id: string): Mutation<string | null> {
  return usePostMutation((commentId) => acceptAnswer({ path: { id }, body: { commentId } }));
}

/** Deletes a published post, and this phone's unsent edit of it. */
export function useDeletePost(): Mutation<PostView, void> {
  const { drafts } = useAccount();
  return useOnlineMutation({
    async mutationFn(post: PostView) {
      await deletePost({ path: { id: post.id } });
      await drafts.deleteDraft({ kindName: postDraftKind.name, id: post.id, base: postDraftKind.toVersion(post) });
    },
    invalidates: ['boards'],
  });
}

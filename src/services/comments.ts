import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { listCommentsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { CommentUpdate, CommentView, MemberSummary } from '@/api/generated/types.gen';
import type { OperationCall } from '@/api/operations';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { type DirectoryIndex, findMembers } from '@/lib/directory/directoryIndex';
import { buildMentionLabel, getMentionedIds, type MentionDraft } from '@/lib/mentions/mentionDraft';
import { useCurrentMember } from '@/stores/session';
import { isPendingWrite, type QueuedWrite } from '@/sync/writes/write';

import { useDirectory } from './directory';
import { useEnqueueWrite, useQueuedWrites } from './writes';

const COMMENT_OPERATIONS = ['createComment', 'updateComment', 'deleteComment'] as const;

export type CommentTarget = Pick<CommentView, 'targetType' | 'targetId'>;

export type ThreadComment = Pick<CommentView, 'id' | 'author' | 'text' | 'mentionLabels' | 'createdAt' | 'editedAt'> & {
  /** The server does not have this comment, or its latest edit, yet. */
  isUnsent?: boolean;
};

function applyCommentWrite(
  comments: ThreadComment[],
  write: QueuedWrite<(typeof COMMENT_OPERATIONS)[number]>,
  { targetId, author, directory }: { targetId: string; author: MemberSummary; directory: DirectoryIndex | undefined },
): ThreadComment[] {
  const id = write.recordId;
  if (write.operation === 'deleteComment') return comments.filter((comment) => comment.id !== id);

  const { text, mentions = [] } = write.input.body;
  const changes = {
    text,
    mentionLabels: findMembers(directory, mentions).map(buildMentionLabel),
    isUnsent: isPendingWrite(write),
  };
  const writtenAt = new Date(write.createdAt).toISOString();
  if (write.operation === 'updateComment') {
    return comments.map((comment) => (comment.id === id ? { ...comment, ...changes, editedAt: writtenAt } : comment));
  }
  if (write.input.body.targetId !== targetId || comments.some((comment) => comment.id === id)) return comments;
  return [...comments, { id, author, ...changes, createdAt: writtenAt, editedAt: null }];
}

export type CommentThreadData = {
  /** Oldest first, with this phone's queued changes applied. */
  comments: ThreadComment[];
  /** Its next page holds earlier comments. */
  query: UseInfiniteQueryResult<CommentView[]>;
};

export function useComments({ targetType, targetId }: CommentTarget): CommentThreadData {
  const author = useCurrentMember();
  const directory = useDirectory().data;
  const query = useInfiniteQuery({
    ...listCommentsInfiniteOptions({ query: { targetType, targetId } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const writes = useQueuedWrites(COMMENT_OPERATIONS, query.dataUpdatedAt);
  const comments = useMemo(
    () =>
      writes.reduce<ThreadComment[]>(
        (current, write) => applyCommentWrite(current, write, { targetId, author, directory }),
        [...(query.data ?? [])].reverse(),
      ),
    [writes, query.data, targetId, author, directory],
  );
  return { comments, query };
}

/** Each function resolves with whether the phone stored the write. */
type CommentWrites = {
  addComment: (target: CommentTarget, draft: MentionDraft) => Promise<boolean>;
  editComment: (comment: ThreadComment, draft: MentionDraft) => Promise<boolean>;
  removeComment: (comment: ThreadComment) => Promise<boolean>;
};

function toCommentBody(draft: MentionDraft): CommentUpdate {
  return { text: draft.text.trim(), mentions: getMentionedIds(draft) };
}

export function useCommentWrites(): CommentWrites {
  const enqueueWrite = useEnqueueWrite();

  async function enqueueCommentWrite(call: OperationCall, recordId: string, label: string): Promise<boolean> {
    return (await enqueueWrite({ ...call, recordId, label, tags: ['comments'] })) !== null;
  }

  return {
    addComment({ targetType, targetId }, draft) {
      const body = { id: randomUUID(), targetType, targetId, ...toCommentBody(draft) };
      return enqueueCommentWrite({ operation: 'createComment', input: { body } }, body.id, draft.text);
    },
    editComment: ({ id }, draft) =>
      enqueueCommentWrite(
        { operation: 'updateComment', input: { path: { id }, body: toCommentBody(draft) } },
        id,
        draft.text,
      ),
    removeComment: ({ id, text }) =>
      enqueueCommentWrite({ operation: 'deleteComment', input: { path: { id } } }, id, text),
  };
}

import { useCallback, useMemo } from 'react';

import type { BoardView } from '@/api/generated';
import { useEnqueueWrite, useQueuedWrites } from '@/services/writes';

/** Returns the posts that were read on this phone, which data fetched at `dataUpdatedAt` may still list as new. */
export function useLocallyReadPostIds(dataUpdatedAt: number): ReadonlySet<string> {
  const readMarks = useQueuedWrites(['markPostRead'], dataUpdatedAt);
  return useMemo(() => new Set(readMarks.map(({ input }) => input.path.id)), [readMarks]);
}

export function useMarkPostRead(): (id: string) => void {
  const enqueueWrite = useEnqueueWrite();
  return useCallback(
    (id) =>
      void enqueueWrite({
        operation: 'markPostRead',
        input: { path: { id } },
        recordId: `read/${id}`,
        tags: ['boards'],
        label: null,
      }),
    [enqueueWrite],
  );
}

export function useMarkBoardRead({ id, latestPostAt }: BoardView): () => void {
  const enqueueWrite = useEnqueueWrite();
  return () =>
    void enqueueWrite({
      operation: 'markBoardRead',
      input: { path: { id }, body: { publishedUntil: latestPostAt } },
      recordId: `read/${id}`,
      tags: ['boards'],
      label: null,
      patches: {
        board: [{ type: 'update', match: { id }, fields: { newPostCount: 0, newPostIds: [] } }],
        post: [{ type: 'update', match: { boardId: id, isNew: true }, fields: { isNew: false } }],
      },
    });
}

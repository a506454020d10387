import { useCallback, useMemo } from 'react';

import { markBoardReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useOnlineMutation } from '@/services/useOnlineMutation';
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

export function useMarkBoardRead(id: string): () => void {
  const { mutate } = useOnlineMutation({ ...markBoardReadMutation(), invalidates: ['boards'] });
  return () => mutate({ path: { id } });
}

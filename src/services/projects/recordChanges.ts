import type { InfiniteData, QueryClient, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { OperationName } from '@/api/operations';
import { flattenPages } from '@/api/paging';
import { applyRecordChanges, type RecordChange } from '@/lib/projects/recordChanges';
import { useEnqueueUndoableWrite, useEnqueueWrite, useQueuedWrites } from '@/services/writes';
import type { WriteRequest } from '@/sync/writes/write';

export type RecordQuery<Item> = Pick<UseQueryResult<Item>, 'error' | 'fetchStatus' | 'refetch'> & {
  data: Item | undefined;
};

/** `items` are the loaded pages of `query` with this phone's queued changes applied. */
export type RecordList<Item> = { items: Item[]; query: UseInfiniteQueryResult<Item[]> };

/** Returns the changes that data fetched at `dataUpdatedAt` may lack. `operations` are queued by `useChangeQueue`. */
export function useQueuedChanges<Item>(
  operations: readonly OperationName[],
  dataUpdatedAt: number,
): RecordChange<Item>[] {
  const writes = useQueuedWrites(operations, dataUpdatedAt);
  return useMemo(() => writes.map((write) => write.localData as RecordChange<Item>), [writes]);
}

export function useChangedItems<Item extends { id: string }>(
  operations: readonly OperationName[],
  { data, dataUpdatedAt }: UseInfiniteQueryResult<Item[]>,
): Item[] {
  // Before the first page loads, records that the server already has would appear to be the whole list.
  const changes = useQueuedChanges<Item>(operations, data ? dataUpdatedAt : Infinity);
  return useMemo(() => applyRecordChanges(data ?? [], changes), [data, changes]);
}

type ChangeQueue<Item> = {
  /** Resolves with whether the phone stored the write. */
  enqueueSave: (request: WriteRequest, before: Item | null, after: Item) => Promise<boolean>;
  /** Delays the write while a toast with `message` offers Undo. */
  enqueueDelete: (request: WriteRequest, item: Item, message: string) => Promise<void>;
};

export function useChangeQueue<Item>(): ChangeQueue<Item> {
  const enqueueWrite = useEnqueueWrite();
  const enqueueUndoableWrite = useEnqueueUndoableWrite();
  return {
    async enqueueSave(request, before, after) {
      const change: RecordChange<Item> = { id: request.recordId, before, after };
      return (await enqueueWrite({ ...request, localData: change })) !== null;
    },
    async enqueueDelete(request, item, message) {
      const change: RecordChange<Item> = { id: request.recordId, before: item, after: null };
      await enqueueUndoableWrite({ ...request, localData: change }, message);
    },
  };
}

/** Returns query options that start a detail query from the newest copy of its record in the loaded lists. */
export function findListedRecord<Item extends { id: string }>(
  queryClient: QueryClient,
  listOperations: readonly OperationName[],
  id: string,
): { initialData?: Item; initialDataUpdatedAt?: number } {
  const listStates = listOperations
    .flatMap((operation) => queryClient.getQueryCache().findAll({ queryKey: [{ _id: operation, _infinite: true }] }))
    .map((query) => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of listStates) {
    const items = data ? flattenPages(data as InfiniteData<{ items: Item[] }>) : [];
    const item = items.find((candidate) => candidate.id === id);
    if (item) return { initialData: item, initialDataUpdatedAt: dataUpdatedAt };
  }
  return {};
}

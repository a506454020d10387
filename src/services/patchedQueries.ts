import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Patched, patchList, patchRecord, type QueuedPatch } from '@/lib/recordPatches';
import { listPatches, selectPatchingWrites } from '@/sync/writes/write';
import type { PatchedRecords, RecordType } from '@/sync/writes/writePatches';

import { useAccount } from './account';

type CachedQuery<Data> = { data: Data | undefined; dataUpdatedAt: number };

/** Returns the patches, oldest first, that records fetched at `dataUpdatedAt` may lack. */
export function useQueuedPatches<Type extends RecordType>(
  recordType: Type,
  dataUpdatedAt: number,
): QueuedPatch<PatchedRecords[Type]>[] {
  const writes = useStore(
    useAccount().writeQueue.store,
    useShallow((state) => selectPatchingWrites(state, recordType, dataUpdatedAt)),
  );
  return useMemo(() => listPatches(writes, recordType), [writes, recordType]);
}

/** Returns `query` with the queued writes applied to its items. `arrangeItems` filters and sorts a changed list. */
export function usePatchedList<Item extends { id: string }, Query extends CachedQuery<Item[]>>(
  recordType: RecordType,
  query: Query & CachedQuery<Item[]>,
  arrangeItems: (items: Patched<Item>[]) => Patched<Item>[] = (items) => items,
): Query {
  const { data, dataUpdatedAt } = query;
  // A list item has a subset of the fields of its record type.
  const patches = useQueuedPatches(recordType, dataUpdatedAt) as QueuedPatch<unknown>[] as QueuedPatch<Item>[];
  const items = useMemo(() => data && patchList<Item>(data, patches), [data, patches]);
  return !items || items === data ? query : { ...query, data: arrangeItems(items) };
}

/** Returns `query` with the queued writes applied to its record. */
export function usePatchedRecord<Query extends CachedQuery<object>>(recordType: RecordType, query: Query): Query {
  const { data, dataUpdatedAt } = query;
  const patches = useQueuedPatches(recordType, dataUpdatedAt);
  const record = useMemo(() => data && patchRecord<object>(data, patches), [data, patches]);
  return record === data ? query : { ...query, data: record };
}

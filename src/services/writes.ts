import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OperationName } from '@/api/operations';
import { i18n } from '@/i18n';
import { showErrorToast, showUndoToast } from '@/stores/toast';
import { listUnsentItems, type UnsentItem } from '@/sync/unsentItems';
import { isWriteNewerThan, type QueuedWrite, UNDO_HOLD_MS, type WriteRequest } from '@/sync/writes/write';

import { useAccount } from './account';
import { useStorageErrorHandler } from './useStorageErrorHandler';

/** Returns a function that queues a write and resolves with its id, or with null when the phone cannot store it. */
export function useEnqueueWrite(): (request: WriteRequest) => Promise<string | null> {
  const { writeQueue } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  return useCallback(
    (request) =>
      writeQueue.enqueueWrite(request).catch((error) => {
        handleStorageError(error);
        return null;
      }),
    [writeQueue, handleStorageError],
  );
}

/** Returns a function that queues a write and delays it while a toast with `message` offers Undo. */
export function useEnqueueUndoableWrite(): (request: WriteRequest, message: string) => Promise<void> {
  const { writeQueue } = useAccount();
  const enqueueWrite = useEnqueueWrite();

  function undoWrite(writeId: string): void {
    if (!writeQueue.cancelWrite(writeId)) showErrorToast(i18n.t('sync:undoExpired'));
  }

  return async (request, message) => {
    const writeId = await enqueueWrite({ ...request, holdMs: UNDO_HOLD_MS });
    if (writeId) showUndoToast(message, () => undoWrite(writeId));
  };
}

/**
 * Returns the writes, oldest first, that query data fetched at `dataUpdatedAt` may not reflect. An acknowledged write
 * stays until the query has refetched, so a row does not disappear in between.
 */
export function useQueuedWrites<Name extends OperationName>(
  operations: readonly Name[],
  dataUpdatedAt: number,
): QueuedWrite<Name>[] {
  const { writeQueue } = useAccount();
  const isSelected = (write: QueuedWrite): boolean =>
    operations.includes(write.operation as Name) && isWriteNewerThan(write, dataUpdatedAt);
  return useStore(
    writeQueue.store,
    useShallow(({ writes }) => writes.filter(isSelected) as QueuedWrite<Name>[]),
  );
}

/** Returns the submitted drafts and the writes that the server does not have yet, oldest first. */
export function useUnsentItems(): UnsentItem[] {
  const { writeQueue, drafts } = useAccount();
  const { writes } = useStore(writeQueue.store);
  const { draftsById } = useStore(drafts.store);
  return useMemo(
    () => listUnsentItems(writes, Object.values(draftsById), drafts.getKind),
    [writes, draftsById, drafts],
  );
}

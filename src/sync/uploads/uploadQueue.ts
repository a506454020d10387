import { focusManager, onlineManager } from '@tanstack/react-query';

import type { AttachmentView } from '@/api/generated';
import { invalidateTags } from '@/api/tags';
import { i18n } from '@/i18n';

import { manageSubscriptions, type AccountContext, type AccountModule } from '../accountModule';
import { getRetryDelay } from '../backoff';
import { attemptUpload, CHUNK_DIRECTORY, isChunkedUpload, type AttemptFailure } from './attemptUpload';
import { createTimeLeftEstimator } from './timeLeft';
import type { PickedFile, Upload, UploadOwner } from './upload';
import { createUploadStore, type UploadStore } from './uploadStore';

const MAX_CONCURRENT_TRANSFERS = 2;

export interface UploadQueue extends Required<AccountModule>, Pick<UploadStore, 'state' | 'subscribe'> {
  /**
   * Moves the file out of the cache and starts its upload. The returned id can be put in a draft at once.
   * Rejects with FileTooLargeError before any byte is sent.
   */
  addFile(pickedFile: PickedFile, owner: UploadOwner): Promise<AttachmentView>;
  /** Tells whether a record with `fileIds` can be sent. An id that is not in the queue is already on the server. */
  getStatus(fileIds: readonly string[]): 'ready' | 'pending' | 'failed';
  /** Stops the transfer and keeps the file for `retryUpload`. */
  cancelUpload(fileId: string): void;
  retryUpload(fileId: string): void;
  /** Deletes the local files: their record is acknowledged, or no longer refers to them. */
  removeUploads(fileIds: readonly string[]): Promise<void>;
  /** Sends files that the server no longer has. Returns false if one of them is not in the queue. */
  reuploadFiles(fileIds: readonly string[]): Promise<boolean>;
}

type Transfer = { controller: AbortController; completion: Promise<void> };

export function createUploadQueue(context: AccountContext): UploadQueue {
  const { files, crashReporter } = context.platform;
  const store = createUploadStore(context);
  const transfers = new Map<string, Transfer>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isRunning = false;

  const getState = (id: string): Upload['state'] | undefined => store.state.getState()[id]?.state;
  const listUploads = (): Upload[] => Object.values(store.state.getState());

  function findNextUpload(): Upload | undefined {
    const candidates = listUploads().filter(
      ({ file, state }) => state === 'waiting' && !transfers.has(file.id) && !retryTimers.has(file.id),
    );
    // A photo or a voice message does not wait behind videos that have not started.
    return candidates.find((upload) => !isChunkedUpload(upload)) ?? candidates[0];
  }

  function startTransfers(): void {
    while (isRunning && onlineManager.isOnline() && transfers.size < MAX_CONCURRENT_TRANSFERS) {
      const upload = findNextUpload();
      if (!upload) return;
      const controller = new AbortController();
      const completion = runTransfer(upload, controller.signal)
        .catch(crashReporter.recordError)
        .finally(() => {
          transfers.delete(upload.file.id);
          startTransfers();
        });
      transfers.set(upload.file.id, { controller, completion });
      store.update(upload.file.id, { state: 'uploading', error: null, secondsLeft: null });
    }
  }

  async function runTransfer(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id, size } = upload.file;
    const estimateTimeLeft = createTimeLeftEstimator(size);
    const failure = await attemptUpload({
      context,
      upload,
      signal,
      onProgress: (bytesSent) => store.setProgress(id, { bytesSent, secondsLeft: estimateTimeLeft(bytesSent) }),
    });
    // Whatever aborted the transfer has already set the next state.
    if (signal.aborted) return;
    if (failure) return handleFailure(id, failure);

    failureCounts.delete(id);
    store.update(id, { state: 'uploaded', bytesSent: size });
    if (upload.owner.type === 'folder') finishFolderUpload(id).catch(crashReporter.recordError);
  }

  function handleFailure(id: string, { isRetryable, ...error }: AttemptFailure): void {
    if (isRetryable) {
      const failureCount = (failureCounts.get(id) ?? 0) + 1;
      failureCounts.set(id, failureCount);
      retryTimers.set(
        id,
        setTimeout(() => endRetryDelays([id]), getRetryDelay(failureCount)),
      );
    }
    store.update(id, { state: isRetryable ? 'waiting' : 'failed', error });
  }

  /** The entry stays until the folder has been refetched, so that its row is replaced without a gap. */
  async function finishFolderUpload(id: string): Promise<void> {
    await invalidateTags(context.queryClient, ['documents']);
    await store.remove(id);
  }

  function clearRetryTimer(id: string): void {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
  }

  function endRetryDelays(ids: string[] = [...retryTimers.keys()]): void {
    ids.forEach(clearRetryTimer);
    startTransfers();
  }

  function abortTransfer(id: string): void {
    transfers.get(id)?.controller.abort();
    failureCounts.delete(id);
    clearRetryTimer(id);
  }

  function handleConnectivityChange(isOnline: boolean): void {
    if (isOnline) return endRetryDelays();
    // A socket on a network that is gone would otherwise hold its slot until the stall timeout.
    for (const { file } of listUploads().filter((upload) => upload.state === 'uploading')) {
      abortTransfer(file.id);
      store.update(file.id, { state: 'waiting' });
    }
  }

  const subscriptions = manageSubscriptions(() => [
    onlineManager.subscribe(handleConnectivityChange),
    focusManager.subscribe((isFocused) => isFocused && endRetryDelays()),
  ]);

  return {
    state: store.state,
    subscribe: store.subscribe,

    async load() {
      await store.load();
      const storedDocuments = listUploads().filter(
        ({ owner, state }) => owner.type === 'folder' && state === 'uploaded',
      );
      await Promise.all(storedDocuments.map(({ file }) => store.remove(file.id)));
    },

    start() {
      isRunning = true;
      subscriptions.start();
      startTransfers();
    },

    stop() {
      isRunning = false;
      subscriptions.stop();
      for (const { file } of listUploads()) abortTransfer(file.id);
    },

    async flush() {
      endRetryDelays();
      while (transfers.size > 0) await Promise.all([...transfers.values()].map((transfer) => transfer.completion));
    },

    // Any other upload is counted through the draft or message that holds it.
    countUnsent: () =>
      listUploads().filter(({ owner, state }) => owner.type === 'folder' && state !== 'uploaded').length,

    async erase() {
      await Promise.all([store.deleteAllFiles(), files.deletePath(CHUNK_DIRECTORY), files.clearCache()]);
    },

    async addFile(pickedFile, owner) {
      const { file } = await store.add(pickedFile, owner);
      startTransfers();
      return file;
    },

    getStatus(fileIds) {
      const states = fileIds.map((id) => getState(id) ?? 'uploaded');
      if (states.includes('failed')) return 'failed';
      return states.every((state) => state === 'uploaded') ? 'ready' : 'pending';
    },

    cancelUpload(id) {
      if (getState(id) !== 'waiting' && getState(id) !== 'uploading') return;
      abortTransfer(id);
      store.update(id, { state: 'failed', error: { code: 'cancelled', message: i18n.t('uploads:errors.cancelled') } });
    },

    retryUpload(id) {
      if (getState(id) !== 'waiting' && getState(id) !== 'failed') return;
      store.update(id, { state: 'waiting', error: null });
      endRetryDelays([id]);
    },

    async removeUploads(fileIds) {
      fileIds.forEach(abortTransfer);
      await Promise.all(fileIds.map(store.remove));
    },

    async reuploadFiles(fileIds) {
      if (fileIds.some((id) => getState(id) === undefined)) return false;
      for (const id of fileIds) {
        if (getState(id) === 'uploaded') store.update(id, { state: 'waiting', bytesSent: 0 });
      }
      startTransfers();
      return true;
    },
  };
}

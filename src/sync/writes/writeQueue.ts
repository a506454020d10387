import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiFailure, toApiFailure } from '@/api/errors';
import { invalidateTags } from '@/api/tags';

import type { AccountContext, AccountModule } from '../accountModule';
import { getRetryDelay } from '../backoff';
import {
  attemptWrite,
  getDueTime,
  isUnsentWrite,
  type QueuedWrite,
  selectNextWrites,
  type UploadTracker,
  type WriteOutcome,
  type WriteQueueState,
  type WriteRequest,
  type WriteResult,
} from './write';

const KEY_PREFIX = 'write/';
const MAX_CONCURRENT_SENDS = 4;
/** Lists show an acknowledged write until they have refetched, so it stays in memory this long. */
const ACKNOWLEDGED_RETENTION_MS = 10 * 60 * 1000;
/** How long `submitWrite` waits for the server's answer before it reports the write as queued. */
export const OUTCOME_TIMEOUT_MS = 8_000;

type ResultListener = (write: QueuedWrite, result: WriteResult) => void | Promise<void>;
type WriteProgress = Partial<Pick<QueuedWrite, 'state' | 'attemptCount' | 'retryAt' | 'failure' | 'acknowledgedAt'>>;

export interface WriteQueue extends Required<Omit<AccountModule, 'erase'>> {
  store: StoreApi<WriteQueueState>;
  /** Resolves with the write's id once it is stored. Rejects, and queues nothing, when storage fails. */
  enqueueWrite(request: WriteRequest): Promise<string>;
  /** Like `enqueueWrite`, but waits for the first attempt. If that is refused, only the caller is told. */
  submitWrite(request: WriteRequest): Promise<WriteOutcome>;
  /** Undoes a write. Returns false when it has been attempted, because the server may have applied it. */
  cancelWrite(writeId: string): boolean;
  /** Removes a write that is refused or keeps failing. */
  discardWrite(writeId: string): void;
  retryWrite(writeId: string): void;
  /** A write stays stored until `listener` resolves. After a crash, `listener` can receive the same write again. */
  subscribeToResults(listener: ResultListener): () => void;
}

/** Delivers each write at least once. The server recognizes a replay by the client-generated ids in it. */
export function createWriteQueue(context: AccountContext, uploads: UploadTracker): WriteQueue {
  const { storage, http, queryClient } = context;
  const { recordError } = context.platform.crashReporter;
  const store = createStore<WriteQueueState>(() => ({ writes: [], awaitedIds: [] }));
  const outcomeResolvers = new Map<string, (outcome: WriteOutcome) => void>();
  const resultListeners = new Set<ResultListener>();
  const activeSends = new Set<Promise<void>>();
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromUploads: (() => void) | undefined;

  const getWrites = (): QueuedWrite[] => store.getState().writes;
  const findWrite = (writeId: string): QueuedWrite | undefined => getWrites().find((write) => write.id === writeId);

  function updateWrite(writeId: string, progress: WriteProgress): void {
    store.setState({ writes: getWrites().map((write) => (write.id === writeId ? { ...write, ...progress } : write)) });
  }

  function removeWrite(writeId: string): void {
    storage.remove(KEY_PREFIX + writeId).catch(recordError);
    store.setState({ writes: getWrites().filter((write) => write.id !== writeId) });
    sendDueWrites();
  }

  async function releaseFiles(write: QueuedWrite): Promise<void> {
    if (write.fileIds && !write.draft) await uploads.removeUploads(write.fileIds);
  }

  function waitForOutcome(writeId: string): Promise<WriteOutcome> {
    const publishAwaitedIds = (): void => store.setState({ awaitedIds: [...outcomeResolvers.keys()] });
    return new Promise((resolve) => {
      const outcomeTimer = setTimeout(() => reportQueued(writeId), OUTCOME_TIMEOUT_MS);
      outcomeResolvers.set(writeId, (outcome) => {
        clearTimeout(outcomeTimer);
        outcomeResolvers.delete(writeId);
        publishAwaitedIds();
        resolve(outcome);
      });
      publishAwaitedIds();
    });
  }

  function reportQueued(writeId: string): void {
    outcomeResolvers.get(writeId)?.({ type: 'queued', writeId });
  }

  async function recordResult(write: QueuedWrite, result: WriteResult): Promise<void> {
    for (const listener of resultListeners) await listener(write, result);
    if (result.type === 'acknowledged') {
      await releaseFiles(write);
      await storage.remove(KEY_PREFIX + write.id);
      updateWrite(write.id, { state: 'acknowledged', acknowledgedAt: Date.now(), failure: null });
    } else if (write.draft || write.label === null) {
      removeWrite(write.id);
    } else {
      const refusal: WriteProgress = { state: 'refused', failure: result.failure };
      await storage.write(KEY_PREFIX + write.id, { ...write, ...refusal });
      updateWrite(write.id, refusal);
    }
  }

  async function settleWrite(write: QueuedWrite, result: WriteResult): Promise<void> {
    const resolveOutcome = outcomeResolvers.get(write.id);
    // The caller's form still has the input of a refused write.
    if (resolveOutcome && result.type === 'refused') removeWrite(write.id);
    else await recordResult(write, result);
    resolveOutcome?.(result);
    void invalidateTags(queryClient, write.tags);
  }

  function scheduleRetry(write: QueuedWrite, failure: ApiFailure): void {
    updateWrite(write.id, { state: 'waiting', failure, retryAt: Date.now() + getRetryDelay(write.attemptCount) });
    reportQueued(write.id);
  }

  async function sendWrite(waitingWrite: QueuedWrite): Promise<void> {
    const write = { ...waitingWrite, attemptCount: waitingWrite.attemptCount + 1, retryAt: 0 };
    updateWrite(write.id, { state: 'sending', attemptCount: write.attemptCount });
    try {
      await storage.write(KEY_PREFIX + write.id, write);
      const result = await attemptWrite(write, http, uploads);
      // The session ended meanwhile. If it only expired, the next one replays the stored write.
      if (!isRunning) return;
      if (result.type === 'retry') scheduleRetry(write, result.failure);
      else await settleWrite(write, result);
    } catch (error) {
      recordError(error);
      scheduleRetry(write, toApiFailure(error));
    }
  }

  function sendDueWrites(): void {
    clearTimeout(timer);
    if (!isRunning || !onlineManager.isOnline() || activeSends.size >= MAX_CONCURRENT_SENDS) return;
    const readyWrites = selectNextWrites(getWrites()).filter(
      (write) => write.state === 'waiting' && uploads.getStatus(write.fileIds ?? []) === 'ready',
    );
    const dueWrite = readyWrites.find((write) => getDueTime(write) <= Date.now());
    if (dueWrite) {
      const activeSend = sendWrite(dueWrite).then(() => {
        activeSends.delete(activeSend);
        sendDueWrites();
      });
      activeSends.add(activeSend);
      sendDueWrites();
    } else if (readyWrites.length > 0) {
      timer = setTimeout(sendDueWrites, Math.min(...readyWrites.map(getDueTime)) - Date.now());
    }
  }

  function buildWrite(request: WriteRequest): QueuedWrite {
    return {
      ...request,
      id: randomUUID(),
      sequence: (getWrites().at(-1)?.sequence ?? 0) + 1,
      createdAt: Date.now(),
      state: 'waiting',
      attemptCount: 0,
      retryAt: 0,
      failure: null,
      acknowledgedAt: null,
    };
  }

  async function storeWrite(write: QueuedWrite): Promise<string> {
    const now = Date.now();
    const retainedWrites = getWrites().filter(
      (other) => now - (other.acknowledgedAt ?? now) < ACKNOWLEDGED_RETENTION_MS,
    );
    store.setState({ writes: [...retainedWrites, { ...write, state: 'storing' }] });
    try {
      await storage.write(KEY_PREFIX + write.id, write);
    } catch (error) {
      removeWrite(write.id);
      throw error;
    }
    updateWrite(write.id, { state: 'waiting' });
    sendDueWrites();
    return write.id;
  }

  async function submitWrite(request: WriteRequest): Promise<WriteOutcome> {
    const write = buildWrite(request);
    const failingWrites = getWrites().filter(({ failure }) => failure);
    const followsFailingWrite = !selectNextWrites([...failingWrites, write]).includes(write);
    const outcome = onlineManager.isOnline() && !followsFailingWrite ? waitForOutcome(write.id) : undefined;
    await storeWrite(write);
    return outcome ?? { type: 'queued', writeId: write.id };
  }

  function discardWrite(writeId: string): void {
    const write = findWrite(writeId);
    if (!write || write.state === 'sending') return;
    removeWrite(writeId);
    releaseFiles(write).catch(recordError);
  }

  return {
    store,
    enqueueWrite: (request) => storeWrite(buildWrite(request)),
    submitWrite,
    discardWrite,
    cancelWrite(writeId) {
      if (findWrite(writeId)?.attemptCount !== 0) return false;
      discardWrite(writeId);
      return true;
    },
    retryWrite(writeId) {
      const state = findWrite(writeId)?.state;
      if (state === 'refused' || state === 'waiting') updateWrite(writeId, { state: 'waiting', retryAt: 0 });
      sendDueWrites();
    },
    subscribeToResults(listener) {
      resultListeners.add(listener);
      return () => void resultListeners.delete(listener);
    },
    async load() {
      const writes = await storage.readAll<QueuedWrite>(KEY_PREFIX);
      store.setState({ writes: writes.sort((first, second) => first.sequence - second.sequence) });
    },
    start() {
      isRunning = true;
      unsubscribeFromUploads = uploads.subscribe(sendDueWrites);
      sendDueWrites();
    },
    stop() {
      isRunning = false;
      unsubscribeFromUploads?.();
      clearTimeout(timer);
      for (const writeId of store.getState().awaitedIds) reportQueued(writeId);
    },
    async flush() {
      for (const write of getWrites()) {
        if (write.retryAt > 0) updateWrite(write.id, { retryAt: 0 });
      }
      sendDueWrites();
      while (activeSends.size > 0) await Promise.all(activeSends);
    },
    countUnsent: () => getWrites().filter(isUnsentWrite).length,
  };
}

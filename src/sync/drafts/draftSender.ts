import { onlineManager } from '@tanstack/react-query';

import type { AccountContext } from '../accountModule';
import { isPendingWrite, type QueuedWrite, type UploadTracker, type WriteResult } from '../writes/write';
import type { WriteQueue } from '../writes/writeQueue';
import { applyAcknowledgement, applyRefusal, type Draft, type DraftKind } from './draft';
import type { DraftRepository } from './draftRepository';
import { planDraftWrite, type PlannedWrite } from './planDraftWrite';

const STORAGE_RETRY_DELAY_MS = 10_000;

export type DraftSenderDependencies = {
  context: AccountContext;
  repository: DraftRepository;
  writeQueue: WriteQueue;
  uploads: UploadTracker;
  getKind(draft: Draft): DraftKind;
};

export interface DraftSender {
  start(): void;
  stop(): void;
  /** Sends the drafts without the autosave delay, and resolves when nothing is in flight. */
  flush(): Promise<void>;
  findPendingWrite(draftId: string): QueuedWrite | undefined;
}

/** Keeps at most one write per draft in the queue, because each needs the revision that the previous one returns. */
export function createDraftSender({
  context,
  repository,
  writeQueue,
  uploads,
  getKind,
}: DraftSenderDependencies): DraftSender {
  let unsubscribers: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function findPendingWrite(draftId: string): QueuedWrite | undefined {
    const { writes } = writeQueue.store.getState();
    return writes.find((write) => write.draft && write.recordId === draftId && isPendingWrite(write));
  }

  /** A new record may replace one that is being deleted, such as the daily report of the same date. */
  function isWaitingForDeletion(draft: Draft): boolean {
    const isBlocking = (other: Draft): boolean =>
      other.kindName === draft.kindName && other.phase === 'deleting' && other.revision !== null;
    return draft.revision === null && repository.listDrafts().some(isBlocking);
  }

  function planWrites(): PlannedWrite[] {
    if (unsubscribers.length === 0 || !onlineManager.isOnline()) return [];
    return repository
      .listDrafts()
      .filter((draft) => !findPendingWrite(draft.id) && !isWaitingForDeletion(draft))
      .flatMap((draft) => planDraftWrite(getKind(draft), draft, uploads) ?? []);
  }

  async function enqueueWrites(plannedWrites: PlannedWrite[]): Promise<void> {
    await Promise.all(plannedWrites.map(({ request }) => writeQueue.enqueueWrite(request)));
  }

  function startTimer(minimumDelayMs: number): void {
    clearTimeout(timer);
    const dueTimes = planWrites().map(({ dueTime }) => dueTime);
    if (dueTimes.length === 0) return;
    timer = setTimeout(enqueueDueWrites, Math.max(Math.min(...dueTimes) - Date.now(), minimumDelayMs));
  }

  const scheduleWrites = (): void => startTimer(0);

  function enqueueDueWrites(): void {
    enqueueWrites(planWrites().filter(({ dueTime }) => dueTime <= Date.now())).then(scheduleWrites, (error) => {
      context.platform.crashReporter.recordError(error);
      startTimer(STORAGE_RETRY_DELAY_MS);
    });
  }

  function planFlushedWrites(): PlannedWrite[] {
    return planWrites().filter(({ request, dueTime }) => request.draft?.intent === 'save' || dueTime <= Date.now());
  }

  async function applyResult({ draft: snapshot, recordId }: QueuedWrite, result: WriteResult): Promise<void> {
    const draft = repository.getDraft(recordId);
    if (!snapshot || !draft) return;
    if (result.type === 'refused') return repository.putDraft(applyRefusal(draft, snapshot, result.failure));
    if (snapshot.intent === 'delete') return repository.putDraft({ ...draft, phase: 'deleted', updatedAt: Date.now() });
    const kind = getKind(draft);
    context.queryClient.setQueryData(kind.getQueryKey(draft.id), result.response);
    await repository.putDraft(applyAcknowledgement(draft, snapshot, kind.toVersion(result.response).revision));
  }

  return {
    findPendingWrite,
    start() {
      unsubscribers = [
        writeQueue.subscribeToResults(applyResult),
        writeQueue.store.subscribe(scheduleWrites),
        repository.store.subscribe(scheduleWrites),
        uploads.subscribe(scheduleWrites),
      ];
      scheduleWrites();
    },
    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      clearTimeout(timer);
    },
    async flush() {
      do {
        await enqueueWrites(planFlushedWrites());
        await writeQueue.flush();
      } while (planFlushedWrites().length > 0);
    },
  };
}

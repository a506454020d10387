import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import { isNotFoundError } from '@/api/errors';
import { sendOperation } from '@/api/operations';

import { type AccountContext, type AccountModule, manageSubscriptions } from '../accountModule';
import { createRefreshScheduler } from '../socket/refreshScheduler';
import type { SocketClient } from '../socket/socketClient';
import type { UploadTracker } from '../writes/write';
import type { WriteQueue } from '../writes/writeQueue';
import {
  buildDraft,
  type Draft,
  type DraftContent,
  type DraftKind,
  type DraftVersion,
  getFileIds,
  isFinishedDraft,
  isSavedOnServer,
  isUnsentDraft,
} from './draft';
import { createDraftRepository, type DraftState } from './draftRepository';
import { createDraftSender } from './draftSender';

/** How long Submit waits for the server's answer before it reports the draft as queued. */
const SUBMIT_TIMEOUT_MS = 4_000;

export type SubmitOutcome = 'sent' | 'queued' | 'refused';

/** Without `waitsForServer`, the outcome is `queued` at once, and a refusal is reported like any late one. */
export type SubmitOptions = { waitsForServer: boolean };

/** Identifies a draft that may not exist yet. `base` is what the editor shows until the first edit. */
export type DraftTarget<Content extends DraftContent> = { kindName: string; id: string; base: DraftVersion<Content> };

/** Each action changes memory at once, and rejects when the phone cannot store the change. */
export interface DraftStore extends Required<Omit<AccountModule, 'erase'>> {
  store: StoreApi<DraftState>;
  getDraft(id: string): Draft | undefined;
  getKind(draft: Draft): DraftKind;
  /** Creates the draft on its first change. A draft that was waiting to be sent returns to `editing`. */
  editDraft<Content extends DraftContent>(
    target: DraftTarget<Content>,
    change: (content: Content) => Content,
  ): Promise<void>;
  submitDraft<Content extends DraftContent>(
    target: DraftTarget<Content>,
    options?: SubmitOptions,
  ): Promise<SubmitOutcome>;
  /** Whether a `submitDraft` call is waiting for the server's answer, which its caller then shows. */
  isAwaitingOutcome(id: string): boolean;
  /** Submits a waiting draft with the files that are uploaded. An update adds the others when they are. */
  sendWithoutPendingFiles(id: string): Promise<void>;
  /** Deletes the record once the Undo time has passed. For a submitted record it drops only the local edit. */
  deleteDraft<Content extends DraftContent>(target: DraftTarget<Content>): Promise<void>;
  /** Reverts a submit or a delete. Resolves with false when the server may already have applied it. */
  reopenDraft(id: string): Promise<boolean>;
  resolveConflict(id: string, choice: 'mine' | 'theirs', theirs: DraftVersion): Promise<void>;
  /** Moves the content to the new record `newId` and leaves the record `id` as it is on the server. */
  moveDraft(id: string, newId: string): Promise<void>;
}

type Dependencies = { writeQueue: WriteQueue; uploads: UploadTracker; socket: SocketClient; kinds: DraftKind[] };

export function createDraftStore(
  context: AccountContext,
  { writeQueue, uploads, socket, kinds }: Dependencies,
): DraftStore {
  const repository = createDraftRepository(context.storage, uploads);
  const sender = createDraftSender({ context, repository, writeQueue, uploads, getKind });
  const { getDraft, listDrafts, putDraft } = repository;
  const awaitedIds = new Set<string>();

  function getKind(draft: Draft): DraftKind {
    const kind = kinds.find(({ name }) => name === draft.kindName);
    if (!kind) throw new Error(`DRAFT_KINDS has no entry with name=${draft.kindName}`);
    return kind;
  }

  function resolveTarget({ kindName, id, base }: DraftTarget<DraftContent>): Draft {
    const draft = getDraft(id);
    // A sent draft takes precedence only over an older `base`, which a repeated tap on Submit still holds.
    const isOutdated = draft?.phase === 'sent' && (base.revision ?? 0) >= (draft.revision ?? 0);
    return !draft || draft.phase === 'deleted' || isOutdated ? buildDraft(kindName, id, base) : draft;
  }

  function cancelPendingWrite(id: string): void {
    const write = sender.findPendingWrite(id);
    if (write) writeQueue.cancelWrite(write.id);
  }

  /** Applies a user's action, which replaces the draft's queued write unless that has been attempted. */
  function changeDraft(draft: Draft, changes: Partial<Draft>): Promise<void> {
    cancelPendingWrite(draft.id);
    return putDraft({ ...draft, skipsPendingFiles: false, ...changes, updatedAt: Date.now() });
  }

  function getOutcome(id: string): SubmitOutcome {
    const draft = getDraft(id);
    if (draft?.phase === 'sent') return 'sent';
    return draft?.refusal ? 'refused' : 'queued';
  }

  function waitForOutcome(id: string): Promise<void> {
    awaitedIds.add(id);
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, SUBMIT_TIMEOUT_MS);
      const unsubscribe = repository.store.subscribe(() => getOutcome(id) !== 'queued' && stopWaiting());
      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        awaitedIds.delete(id);
        resolve();
      }
    });
  }

  /** Follows what another device did to a draft that has no changes on this one. */
  async function refreshDraft(draft: Draft): Promise<void> {
    const kind = getKind(draft);
    let refreshedDraft: Draft;
    try {
      const version = kind.toVersion(await sendOperation(context.http, kind.buildRead(draft.id)));
      if (version.revision === draft.revision) return;
      refreshedDraft = buildDraft(kind.name, draft.id, version);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // The next reconnection refreshes it again.
      if (!isNotFoundError(error)) return;
      refreshedDraft = { ...draft, phase: 'deleted', updatedAt: Date.now() };
    }
    if (getDraft(draft.id) === draft) await putDraft(refreshedDraft);
  }

  async function refreshDrafts(drafts: Draft[]): Promise<void> {
    const refreshes = drafts
      .filter((draft) => draft.phase === 'editing' && draft.revision !== null && isSavedOnServer(draft))
      .map((draft) => refreshDraft(draft).catch(context.platform.crashReporter.recordError));
    await Promise.all(refreshes);
  }

  return {
    store: repository.store,
    getDraft,
    getKind,
    async editDraft<Content extends DraftContent>(target: DraftTarget<Content>, change: (content: Content) => Content) {
      const draft = resolveTarget(target);
      const content = change(draft.content as Content);
      if (JSON.stringify(content) === JSON.stringify(draft.content)) return;
      await changeDraft(draft, { phase: 'editing', content, editCount: draft.editCount + 1 });
    },
    async submitDraft(target, { waitsForServer } = { waitsForServer: true }) {
      const draft = resolveTarget(target);
      if (draft.phase === 'editing') await changeDraft(draft, { phase: 'submitting', refusal: null });
      const canSendNow = onlineManager.isOnline() && uploads.getStatus(getFileIds(draft.content)) === 'ready';
      sender.flush().catch(context.platform.crashReporter.recordError);
      if (waitsForServer && canSendNow && getOutcome(draft.id) === 'queued') await waitForOutcome(draft.id);
      return getOutcome(draft.id);
    },
    isAwaitingOutcome: (id) => awaitedIds.has(id),
    async sendWithoutPendingFiles(id) {
      const draft = getDraft(id);
      if (draft?.phase === 'submitting') await changeDraft(draft, { skipsPendingFiles: true });
    },
    deleteDraft(target) {
      const draft = resolveTarget(target);
      if (!draft.isSubmitted) return changeDraft(draft, { phase: 'deleting' });
      cancelPendingWrite(draft.id);
      return repository.removeDraft(draft);
    },
    async reopenDraft(id) {
      const draft = getDraft(id);
      const write = sender.findPendingWrite(id);
      const isAttempted = write !== undefined && write.attemptCount > 0 && write.draft?.intent !== 'save';
      if (!draft || isFinishedDraft(draft) || isAttempted) return false;
      await changeDraft(draft, { phase: 'editing' });
      return true;
    },
    async resolveConflict(id, choice, theirs) {
      const draft = getDraft(id);
      if (!draft) return;
      if (choice === 'mine') {
        const { revision, isSubmitted } = theirs;
        await changeDraft(draft, { revision, isSubmitted, refusal: null, editCount: draft.editCount + 1 });
      } else {
        await putDraft(buildDraft(draft.kindName, id, theirs));
        await repository.releaseFiles(getFileIds(draft.content));
      }
    },
    async moveDraft(id, newId) {
      const draft = getDraft(id);
      if (!draft) return;
      const base = { content: draft.content, revision: null, isSubmitted: false };
      await changeDraft(buildDraft(draft.kindName, newId, base), { editCount: 1 });
      await changeDraft(draft, { phase: 'deleted' });
    },
    load: repository.load,
    ...manageSubscriptions(() => {
      const { scheduleRefresh, cancelRefreshes } = createRefreshScheduler((tag) =>
        refreshDrafts(listDrafts().filter((draft) => getKind(draft).tag === tag)),
      );
      sender.start();
      return [
        sender.stop,
        socket.subscribe('resync', () => void refreshDrafts(listDrafts())),
        socket.subscribe('records.changed', ({ resource }) => scheduleRefresh(resource)),
        cancelRefreshes,
      ];
    }),
    flush: sender.flush,
    countUnsent: () => listDrafts().filter(isUnsentDraft).length,
  };
}

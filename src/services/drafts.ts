import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { sendOperation } from '@/api/operations';
import { showErrorToast, showToast, showUndoToast } from '@/stores/toast';
import {
  type Draft,
  type DraftContent,
  type DraftKind,
  type DraftRefusal,
  type DraftVersion,
  hasConflict,
  isDraftNewerThan,
  isFinishedDraft,
  isSavedOnServer,
} from '@/sync/drafts/draft';
import type { SubmitOptions, SubmitOutcome } from '@/sync/drafts/draftStore';

import { useAccount } from './account';
import { useStorageErrorHandler } from './useStorageErrorHandler';

type DraftStatus = 'unchanged' | 'savedOnPhone' | 'saved' | 'saveFailed' | 'waiting' | 'sent';

export type DraftEditor<Content extends DraftContent, ServerRecord = unknown> = {
  id: string;
  /** False while an existing record loads. `recordQuery` has the state of that request. */
  isReady: boolean;
  recordQuery: UseQueryResult<ServerRecord>;
  content: Content;
  /** Changes when `content` is replaced from outside the editor, and never because of typing or an autosave. */
  contentKey: string;
  status: DraftStatus;
  isSubmitted: boolean;
  refusal: DraftRefusal | null;
  conflict: { mine: Content; theirs: Content } | null;
  update(changes: Partial<Content> | ((content: Content) => Partial<Content>)): void;
  submit(options?: SubmitOptions): Promise<SubmitOutcome>;
  resolveConflict(choice: 'mine' | 'theirs'): void;
  /** For a submitted record it drops the local edit at once, so ask for confirmation first. */
  deleteWithUndo(): void;
  /** Continues with the same content under a new `id`, when the record can no longer be changed. */
  saveAsNew(): void;
};

function getDraftStatus(draft: Draft | undefined): DraftStatus {
  if (!draft) return 'unchanged';
  if (draft.phase === 'submitting') return 'waiting';
  if (draft.phase === 'sent') return 'sent';
  return isSavedOnServer(draft) ? 'saved' : 'savedOnPhone';
}

/** Edits the record `options.id`, or a new one that starts from `options.initialContent`. */
export function useDraft<Content extends DraftContent, ServerRecord>(
  kind: DraftKind<Content, ServerRecord>,
  options: { id?: string; initialContent: Content },
): DraftEditor<Content, ServerRecord> {
  const { t } = useTranslation('sync');
  const { drafts, http } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  const [id, setId] = useState(() => options.id ?? randomUUID());
  const [draftAtOpen] = useState(() => drafts.getDraft(id));
  const [hasStorageError, setHasStorageError] = useState(false);
  const hasLeftEditing = useRef(false);

  const storedDraft = useStore(drafts.store, ({ draftsById }) => draftsById[id] as Draft<Content> | undefined);
  const wasFinishedAtOpen = storedDraft !== undefined && storedDraft === draftAtOpen && isFinishedDraft(storedDraft);
  const draft = wasFinishedAtOpen ? undefined : storedDraft;
  const isConflicted = draft !== undefined && hasConflict(draft);
  const needsRecord = id === options.id && !draft;

  const recordQuery = useQuery({
    queryKey: kind.getQueryKey(id),
    queryFn: () => sendOperation(http, kind.buildRead(id)) as Promise<ServerRecord>,
    enabled: needsRecord || isConflicted,
    staleTime: 0,
  });
  const record = recordQuery.data;
  const serverVersion = useMemo(() => (record === undefined ? undefined : kind.toVersion(record)), [kind, record]);
  const theirs = isConflicted && serverVersion && serverVersion.revision > (draft.revision ?? 0) ? serverVersion : null;
  const base: DraftVersion<Content> = draft ??
    serverVersion ?? { content: options.initialContent, revision: null, isSubmitted: false };
  const target = { kindName: kind.name, id, base };

  async function trackStorage<Result>(action: Promise<Result>): Promise<Result | undefined> {
    try {
      const result = await action;
      setHasStorageError(false);
      return result;
    } catch (error) {
      handleStorageError(error);
      setHasStorageError(true);
      return undefined;
    }
  }

  async function undoDelete(): Promise<void> {
    if ((await trackStorage(drafts.reopenDraft(id))) === false) showErrorToast(t('undoExpired'));
  }

  return {
    id,
    isReady: !needsRecord || serverVersion !== undefined,
    recordQuery,
    content: base.content,
    contentKey: String(draft ? draft.loadedRevision : base.revision),
    status: hasStorageError ? 'saveFailed' : getDraftStatus(draft),
    isSubmitted: base.isSubmitted,
    refusal: draft?.refusal ?? null,
    conflict: theirs && { mine: base.content, theirs: theirs.content },
    update(changes) {
      // A change event that arrives while the screen closes must not revert the submit or the delete.
      if (hasLeftEditing.current && drafts.getDraft(id)?.phase !== 'editing') return;
      const applyChanges = (content: Content): Content => ({
        ...content,
        ...(typeof changes === 'function' ? changes(content) : changes),
      });
      void trackStorage(drafts.editDraft(target, applyChanges));
    },
    async submit(options) {
      hasLeftEditing.current = true;
      return (await trackStorage(drafts.submitDraft(target, options))) ?? 'refused';
    },
    resolveConflict(choice) {
      if (theirs) void trackStorage(drafts.resolveConflict(id, choice, theirs));
    },
    deleteWithUndo() {
      hasLeftEditing.current = true;
      if (base.isSubmitted) showToast(t('changesDiscarded'));
      else showUndoToast(t('draftDeleted'), undoDelete);
      void trackStorage(drafts.deleteDraft(target));
    },
    saveAsNew() {
      const newId = randomUUID();
      void trackStorage(drafts.moveDraft(id, newId));
      setId(newId);
    },
  };
}

/** Returns the drafts of `kind` on this phone, including finished ones that data fetched at `dataUpdatedAt` predates. */
export function useDrafts<Content extends DraftContent>(
  kind: DraftKind<Content>,
  dataUpdatedAt: number,
): Draft<Content>[] {
  const { drafts } = useAccount();
  const isSelected = (draft: Draft): boolean => draft.kindName === kind.name && isDraftNewerThan(draft, dataUpdatedAt);
  return useStore(
    drafts.store,
    useShallow(({ draftsById }) => Object.values(draftsById).filter(isSelected) as Draft<Content>[]),
  );
}

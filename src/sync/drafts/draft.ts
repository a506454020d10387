import type { QueryKey } from '@tanstack/react-query';

import type { ApiFailure } from '@/api/errors';
import type { OperationCall } from '@/api/operations';
import type { ApiTag } from '@/api/tags';
import type { DraftPhase } from '@/lib/localDraft';

import type { DraftSnapshot } from '../writes/write';

type DraftAttachment = { id: string; caption?: string | null };

export type DraftContent = { attachments: DraftAttachment[] };

export type DraftVersion<Content extends DraftContent = DraftContent> = {
  content: Content;
  /** The server revision that `content` is based on. Null until the server has the record. */
  revision: number | null;
  /** Others can already see the record, so edits stay on the phone until they are submitted. */
  isSubmitted: boolean;
};

export type DraftRefusal = ApiFailure & { isSubmit: boolean };

export type Draft<Content extends DraftContent = DraftContent> = DraftVersion<Content> & {
  /** The id of the record. */
  id: string;
  kindName: string;
  phase: DraftPhase;
  /** The revision at which `content` last came from the server instead of the editor. */
  loadedRevision: number | null;
  editCount: number;
  /** What the server last accepted or refused. */
  lastAnswered: Pick<DraftSnapshot, 'editCount' | 'fileCount'>;
  skipsPendingFiles: boolean;
  refusal: DraftRefusal | null;
  updatedAt: number;
};

type DraftPayload<Content> = { id: string; content: Content; isSubmit: boolean };

/** Maps one type of draftable record to its API operations. */
export interface DraftKind<Content extends DraftContent = DraftContent, ServerRecord = unknown> {
  /** Stored with each draft, so it must never change. */
  name: string;
  tag: ApiTag;
  getLabel(content: Content): string;
  buildCreate(payload: DraftPayload<Content>): OperationCall;
  buildUpdate(payload: DraftPayload<Content>, version: { baseRevision: number; mutationId: string }): OperationCall;
  buildDelete(id: string): OperationCall;
  buildRead(id: string): OperationCall;
  /** The key of the query that caches the response of `buildRead`. */
  getQueryKey(id: string): QueryKey;
  toVersion(record: ServerRecord): DraftVersion<Content> & { revision: number };
}

export function toAttachmentFields(attachments: DraftAttachment[]): {
  fileIds: string[];
  captions: Record<string, string>;
} {
  return {
    fileIds: attachments.map(({ id }) => id),
    captions: Object.fromEntries(attachments.flatMap(({ id, caption }) => (caption ? [[id, caption]] : []))),
  };
}

export function getFileIds(content: DraftContent): string[] {
  return content.attachments.map(({ id }) => id);
}

export function isFinishedDraft(draft: Draft): boolean {
  return draft.phase === 'sent' || draft.phase === 'deleted';
}

/** Whether data fetched at `dataUpdatedAt` may lack the changes in `draft`. */
export function isDraftNewerThan(draft: Draft, dataUpdatedAt: number): boolean {
  return !isFinishedDraft(draft) || draft.updatedAt >= dataUpdatedAt;
}

export function hasConflict(draft: Draft): boolean {
  return draft.refusal?.code === 'revision_conflict';
}

/** Whether the server has exactly this content. */
export function isSavedOnServer({ revision, refusal, lastAnswered, editCount, content }: Draft): boolean {
  if (revision === null || refusal) return false;
  return lastAnswered.editCount === editCount && lastAnswered.fileCount === content.attachments.length;
}

export function isUnsentDraft(draft: Draft): boolean {
  return draft.phase === 'submitting' || (draft.phase === 'editing' && !isSavedOnServer(draft));
}

/** Builds a draft that equals `version` and has no edits. */
export function buildDraft(kindName: string, id: string, { content, revision, isSubmitted }: DraftVersion): Draft {
  return {
    id,
    kindName,
    content,
    revision,
    isSubmitted,
    phase: isSubmitted ? 'sent' : 'editing',
    loadedRevision: revision,
    editCount: 0,
    lastAnswered: { editCount: 0, fileCount: content.attachments.length },
    skipsPendingFiles: false,
    refusal: null,
    updatedAt: Date.now(),
  };
}

/** Applies the acknowledgement of a save or a submit. `serverRevision` is the revision in the response. */
export function applyAcknowledgement(draft: Draft, snapshot: DraftSnapshot, serverRevision: number): Draft {
  // A replay answers with the current record. Adopting a revision that another device wrote meanwhile would let the
  // next save overwrite that device's content without a conflict.
  const revision = Math.min(serverRevision, (snapshot.baseRevision ?? 0) + 1);
  const savedDraft: Draft = { ...draft, revision, lastAnswered: snapshot, refusal: null };
  if (snapshot.intent === 'save') return savedDraft;
  const submittedDraft: Draft = { ...savedDraft, isSubmitted: true, skipsPendingFiles: false };
  const isComplete = isSavedOnServer(submittedDraft) && draft.phase !== 'deleting';
  return isComplete ? { ...submittedDraft, phase: 'sent', updatedAt: Date.now() } : submittedDraft;
}

export function applyRefusal(draft: Draft, snapshot: DraftSnapshot, failure: ApiFailure): Draft {
  const isSuperseded =
    (draft.phase === 'submitting' && (snapshot.intent !== 'submit' || snapshot.editCount !== draft.editCount)) ||
    (draft.phase === 'deleting' && snapshot.intent !== 'delete');
  // The submit or delete that the user asked for afterwards gets its own answer.
  if (isSuperseded) return draft;
  return {
    ...draft,
    phase: 'editing',
    lastAnswered: snapshot,
    skipsPendingFiles: false,
    refusal: { ...failure, isSubmit: snapshot.intent === 'submit' },
  };
}

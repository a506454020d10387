import { randomUUID } from 'expo-crypto';

import type { OperationCall } from '@/api/operations';

import { type DraftSnapshot, UNDO_HOLD_MS, type UploadTracker, type WriteRequest } from '../writes/write';
import { type Draft, type DraftContent, type DraftKind, getFileIds, hasConflict } from './draft';

/** A draft is saved to the server when typing has paused for this long. */
const AUTOSAVE_DELAY_MS = 1_500;

export type PlannedWrite = { request: WriteRequest; dueTime: number };

type Intent = DraftSnapshot['intent'];

function buildCall(kind: DraftKind, { id, revision }: Draft, intent: Intent, content: DraftContent): OperationCall {
  if (intent === 'delete') return kind.buildDelete(id);
  const payload = { id, content, isSubmit: intent === 'submit' };
  if (revision === null) return kind.buildCreate(payload);
  return kind.buildUpdate(payload, { baseRevision: revision, mutationId: randomUUID() });
}

function buildRequest(kind: DraftKind, draft: Draft, intent: Intent, content: DraftContent): WriteRequest {
  return {
    ...buildCall(kind, draft, intent, content),
    recordId: draft.id,
    tags: [kind.tag],
    label: null,
    fileIds: intent === 'delete' ? [] : getFileIds(content),
    draft: { intent, baseRevision: draft.revision, editCount: draft.editCount, fileCount: content.attachments.length },
  };
}

/** Returns the next write that brings the server closer to `draft`, or null when there is none to send yet. */
export function planDraftWrite(kind: DraftKind, draft: Draft, uploads: UploadTracker): PlannedWrite | null {
  const attachments = draft.content.attachments.filter(({ id }) => uploads.getStatus([id]) === 'ready');
  const uploadedContent = { ...draft.content, attachments };
  switch (draft.phase) {
    case 'editing': {
      const hasChanges =
        draft.editCount > draft.lastAnswered.editCount || attachments.length > draft.lastAnswered.fileCount;
      if (!hasChanges || draft.isSubmitted || hasConflict(draft)) return null;
      return {
        request: buildRequest(kind, draft, 'save', uploadedContent),
        dueTime: draft.updatedAt + AUTOSAVE_DELAY_MS,
      };
    }
    case 'submitting': {
      const content = draft.skipsPendingFiles ? uploadedContent : draft.content;
      return { request: buildRequest(kind, draft, 'submit', content), dueTime: 0 };
    }
    case 'deleting':
      return { request: buildRequest(kind, draft, 'delete', draft.content), dueTime: draft.updatedAt + UNDO_HOLD_MS };
    case 'sent':
    case 'deleted':
      return null;
  }
}

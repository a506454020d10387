import { type AxiosInstance, isAxiosError } from 'axios';

import { type ApiFailure, isNotFoundError, isRetryableStatus, toApiFailure } from '@/api/errors';
import { type OperationCall, type OperationName, sendOperation } from '@/api/operations';
import type { ApiTag } from '@/api/tags';
import type { QueuedPatch } from '@/lib/recordPatches';

import type { PatchedRecords, RecordType, WritePatches } from './writePatches';

/** How long a write that offers Undo is delayed. It outlasts the toast. */
export const UNDO_HOLD_MS = 7_000;

/** Which state of its draft a write carries. */
export type DraftSnapshot = {
  intent: 'save' | 'submit' | 'delete';
  baseRevision: number | null;
  editCount: number;
  fileCount: number;
};

export type WriteRequest<Name extends OperationName = OperationName> = OperationCall<Name> & {
  /** Writes with the same `recordId` are sent one at a time, in order. */
  recordId: string;
  /** Also keeps its order with every write that shares a tag, because it changes what those are allowed to do. */
  isBarrier?: boolean;
  /** Invalidated when the server answers. */
  tags: ApiTag[];
  /** Names the write to the user. Null when its loss is not worth reporting, as for a read mark. */
  label: string | null;
  /** The write waits until these files are uploaded. */
  fileIds?: string[];
  holdMs?: number;
  /** How cached records look until the server has the write. They are never sent. */
  patches?: WritePatches;
  /** JSON that screens need, beyond `input`, to show the write before the server has it. It is never sent. */
  localData?: unknown;
  /** What the form held, so that it can be reopened after a late refusal. It is never sent. */
  formValues?: object;
  /** Set by the draft store, which then handles the write's refusal and its files. */
  draft?: DraftSnapshot;
};

export type QueuedWrite<Name extends OperationName = OperationName> = WriteRequest<Name> & {
  id: string;
  sequence: number;
  createdAt: number;
  state: 'storing' | 'waiting' | 'sending' | 'acknowledged' | 'refused';
  /** Above zero, the server may have applied the write. */
  attemptCount: number;
  retryAt: number;
  failure: ApiFailure | null;
  acknowledgedAt: number | null;
};

export type WriteQueueState = {
  /** Oldest first. */
  writes: QueuedWrite[];
  /** The writes whose `submitWrite` call is still waiting for the server. */
  awaitedIds: string[];
};

export type WriteResult = { type: 'acknowledged'; response: unknown } | { type: 'refused'; failure: ApiFailure };
export type WriteOutcome = WriteResult | { type: 'queued'; writeId: string };
export type AttemptResult = WriteResult | { type: 'retry'; failure: ApiFailure };

/** The part of the upload queue that writes and drafts depend on. */
export interface UploadTracker {
  /** A file that the queue does not know is on the server, and so is `ready`. */
  getStatus(fileIds: string[]): 'ready' | 'pending' | 'failed';
  subscribe(listener: () => void): () => void;
  removeUploads(fileIds: string[]): Promise<void>;
  /** Resolves with false when a file has no local copy. */
  reuploadFiles(fileIds: string[]): Promise<boolean>;
}

export function isPendingWrite(write: QueuedWrite): boolean {
  return write.state !== 'acknowledged' && write.state !== 'refused';
}

/** Whether the user would miss `write` if it were erased now. */
export function isUnsentWrite(write: QueuedWrite): boolean {
  return write.label !== null && write.state !== 'acknowledged';
}

/** Whether data fetched at `dataUpdatedAt` may lack the effect of `write`. A refused write has no effect. */
export function isWriteNewerThan({ state, acknowledgedAt }: QueuedWrite, dataUpdatedAt: number): boolean {
  return state !== 'refused' && (acknowledgedAt ?? Infinity) >= dataUpdatedAt;
}

/** Selects the writes whose patches apply to data fetched at `dataUpdatedAt`. An awaited write has a pending button. */
export function selectPatchingWrites(
  { writes, awaitedIds }: WriteQueueState,
  recordType: RecordType,
  dataUpdatedAt: number,
): QueuedWrite[] {
  return writes.filter(
    (write) => write.patches?.[recordType] && isWriteNewerThan(write, dataUpdatedAt) && !awaitedIds.includes(write.id),
  );
}

export function listPatches<Type extends RecordType>(
  writes: QueuedWrite[],
  recordType: Type,
): QueuedPatch<PatchedRecords[Type]>[] {
  return writes.flatMap(
    (write) => write.patches?.[recordType]?.map((patch) => ({ ...patch, isUnsent: isUnsentWrite(write) })) ?? [],
  );
}

export function getDueTime(write: QueuedWrite): number {
  return Math.max(write.retryAt, write.holdMs ? write.createdAt + write.holdMs : 0);
}

/** Selects the oldest pending write of each record, unless a barrier holds it back. */
export function selectNextWrites(writes: QueuedWrite[]): QueuedWrite[] {
  const nextWrites: QueuedWrite[] = [];
  const earlierRecordIds = new Set<string>();
  const earlierTags = new Set<ApiTag>();
  const barrierTags = new Set<ApiTag>();
  for (const write of writes.filter(isPendingWrite)) {
    const blockingTags = write.isBarrier ? earlierTags : barrierTags;
    const isBlocked = earlierRecordIds.has(write.recordId) || write.tags.some((tag) => blockingTags.has(tag));
    if (!isBlocked) nextWrites.push(write);
    earlierRecordIds.add(write.recordId);
    for (const tag of write.tags) {
      // The member can neither see nor discard a write without a label, so no barrier waits for it.
      if (write.label !== null) earlierTags.add(tag);
      if (write.isBarrier) barrierTags.add(tag);
    }
  }
  return nextWrites;
}

export async function attemptWrite(
  write: QueuedWrite,
  http: AxiosInstance,
  uploads: UploadTracker,
): Promise<AttemptResult> {
  try {
    return { type: 'acknowledged', response: await sendOperation(http, write) };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const failure = toApiFailure(error);
    // A 401 pauses the session, and the write is sent after the next sign-in.
    if (failure.status === 401 || isRetryableStatus(failure.status)) return { type: 'retry', failure };
    // A replayed delete finds the record gone.
    if (isNotFoundError(error) && error.config?.method === 'delete') return { type: 'acknowledged', response: null };
    if (failure.code === 'file_missing' && (await uploads.reuploadFiles(failure.details.fileIds as string[]))) {
      return { type: 'retry', failure };
    }
    return { type: 'refused', failure };
  }
}

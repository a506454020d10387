import type { ApiFailure } from '@/api/errors';
import type { ApiTag } from '@/api/tags';
import { i18n } from '@/i18n';
import { describeContent } from '@/lib/chat/chatText';
import { type OutgoingMessage, toContentPreview } from '@/lib/chat/message';

import { type Draft, type DraftKind, getFileIds } from './drafts/draft';
import { isPendingWrite, isUnsentWrite, type QueuedWrite } from './writes/write';

const TYPED_FIELD_NAMES = ['title', 'name', 'text', 'location', 'description', 'phones'];

export type UnsentItem = {
  /** The id of the write, the draft or the chat message. */
  id: string;
  /** Set for a chat message. */
  roomId?: string;
  /** The name of the `DraftKind`, or null for a write. */
  draftKindName: string | null;
  tag: ApiTag | undefined;
  label: string;
  /** What the member typed into a write, so that discarding it loses nothing. A draft is opened instead. */
  typedText?: string;
  fileIds: string[];
  createdAt: number;
  /** A refused item waits for the user. Any other is retried by itself. */
  isRefused: boolean;
  failure: ApiFailure | null;
};

export function getDraftLabel(draft: Draft, kind: DraftKind): string {
  return kind.getLabel(draft.content) || i18n.t('sync:untitled');
}

function getTypedText({ input }: QueuedWrite): string {
  const { body } = input as { body?: Record<string, unknown> };
  return TYPED_FIELD_NAMES.flatMap((name) => body?.[name] || []).join('\n');
}

function describeWrite(write: QueuedWrite): UnsentItem {
  return {
    id: write.id,
    draftKindName: null,
    tag: write.tags[0],
    label: write.label || i18n.t('sync:untitled'),
    typedText: getTypedText(write),
    fileIds: write.fileIds ?? [],
    createdAt: write.createdAt,
    isRefused: write.state === 'refused',
    failure: write.failure,
  };
}

function describeDraft(draft: Draft, kind: DraftKind, writes: QueuedWrite[]): UnsentItem {
  const pendingWrite = writes.find((write) => write.recordId === draft.id && isPendingWrite(write));
  return {
    id: draft.id,
    draftKindName: kind.name,
    tag: kind.tag,
    label: getDraftLabel(draft, kind),
    fileIds: getFileIds(draft.content),
    createdAt: draft.updatedAt,
    isRefused: draft.refusal !== null,
    failure: draft.refusal ?? pendingWrite?.failure ?? null,
  };
}

function describeMessage(message: OutgoingMessage): UnsentItem {
  const hasFailed = message.state === 'failed';
  const reason = message.refusal ?? i18n.t('uploads:errors.messageFailed');
  return {
    id: message.id,
    roomId: message.roomId,
    draftKindName: null,
    tag: 'chat',
    label: describeContent(toContentPreview(message)),
    fileIds: getFileIds(message),
    createdAt: Date.parse(message.createdAt),
    isRefused: hasFailed,
    failure: hasFailed ? { status: null, code: 'message_failed', message: reason, fieldErrors: {}, details: {} } : null,
  };
}

export function listUnsentMessages(messages: OutgoingMessage[]): UnsentItem[] {
  return messages.filter(({ state }) => state !== 'acknowledged').map(describeMessage);
}

export function listUnsentItems(
  writes: QueuedWrite[],
  drafts: Draft[],
  getKind: (draft: Draft) => DraftKind,
): UnsentItem[] {
  const submittedDrafts = drafts.filter(
    ({ phase, refusal }) => phase === 'submitting' || (phase === 'editing' && refusal?.isSubmit),
  );
  return [
    ...submittedDrafts.map((draft) => describeDraft(draft, getKind(draft), writes)),
    ...writes.filter(isUnsentWrite).map(describeWrite),
  ].sort((first, second) => first.createdAt - second.createdAt);
}

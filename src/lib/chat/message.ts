import type { AttachmentView, MessageCreate, MessagePreview, MessageView } from '@/api/generated/types.gen';

import type { MentionDraft } from '../mentions/mentionDraft';
import type { Patched } from '../recordPatches';

const PREVIEW_LENGTH = 200;

/** What the sender chooses. */
export type MessageContent = Pick<MessageView, 'text' | 'mentionLabels' | 'attachments' | 'replyTo' | 'link'> & {
  kind: NonNullable<MessageCreate['kind']>;
};

/** A message of this phone that the room's timeline does not have yet. */
export type OutgoingMessage = MessageContent &
  Pick<MessageView, 'id' | 'roomId' | 'senderId' | 'createdAt'> & {
    state: 'sending' | 'failed' | 'acknowledged';
    /** The server's reason for refusing it. */
    refusal?: string;
    /** Set once it is acknowledged. */
    sequence?: number;
  };

export type ShownMessage = Patched<MessageView> | OutgoingMessage;

/** Whether an edit or a deletion of `message` is still in the write queue. */
export function hasUnsentChange(message: ShownMessage): boolean {
  return message.state === 'sent' && message.isUnsent === true;
}

export type RoomDraft = MentionDraft & Pick<MessageView, 'attachments' | 'replyTo'>;

export const EMPTY_ROOM_DRAFT: RoomDraft = { text: '', mentions: [], attachments: [], replyTo: null };

export function isDraftEmpty({ text, attachments }: RoomDraft): boolean {
  return text.trim() === '' && attachments.length === 0;
}

function getMessageKind(attachments: AttachmentView[]): MessageContent['kind'] {
  if (attachments.length === 0) return 'text';
  if (attachments.every(({ kind }) => kind === 'image')) return 'image';
  return attachments.every(({ kind }) => kind === 'video') ? 'video' : 'file';
}

export function buildMessageContent({ attachments = [], ...fields }: Partial<MessageContent>): MessageContent {
  return {
    kind: getMessageKind(attachments),
    text: '',
    mentionLabels: [],
    attachments,
    replyTo: null,
    link: null,
    ...fields,
  };
}

export type ContentPreview = Pick<MessagePreview, 'kind' | 'text' | 'attachmentCount' | 'fileName' | 'durationSec'>;

export function toContentPreview({ kind, text, link, attachments }: MessageContent | MessageView): ContentPreview {
  return {
    kind,
    text: text.slice(0, PREVIEW_LENGTH) || (link?.title ?? ''),
    attachmentCount: attachments.length,
    fileName: attachments[0]?.name ?? null,
    durationSec: attachments[0]?.durationSec ?? null,
  };
}

export function toMessagePreview(message: MessageView): MessagePreview {
  const { id, sender, roomChange, deletedAt } = message;
  return { id, sender, roomChange, deletedAt, ...toContentPreview(message) };
}

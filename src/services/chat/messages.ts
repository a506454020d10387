import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MessageView } from '@/api/generated';
import type { OperationCall } from '@/api/operations';
import { i18n } from '@/i18n';
import { describeContent } from '@/lib/chat/chatText';
import {
  buildMessageContent,
  EMPTY_ROOM_DRAFT,
  type MessageContent,
  type OutgoingMessage,
  type RoomDraft,
  toContentPreview,
  toMessagePreview,
} from '@/lib/chat/message';
import type { Timeline } from '@/lib/chat/timeline';
import { getMentionedIds, type MentionDraft } from '@/lib/mentions/mentionDraft';
import { patchList } from '@/lib/recordPatches';
import type { WriteRequest } from '@/sync/writes/write';

import { useAccount } from '../account';
import { useQueuedPatches } from '../patchedQueries';
import { useMemberValue } from '../useMemberValue';
import { useQueuedMutation } from '../useQueuedMutation';
import { useStorageErrorHandler } from '../useStorageErrorHandler';

export function useOutgoingMessages(roomId: string): OutgoingMessage[] {
  return useStore(
    useAccount().chat.outbox.store,
    useShallow(({ messages }) => messages.filter((message) => message.roomId === roomId)),
  );
}

export function useSendMessage(): (roomId: string, content: Partial<MessageContent>) => void {
  const { outbox } = useAccount().chat;
  const handleStorageError = useStorageErrorHandler();
  return (roomId, content) =>
    void outbox.enqueueMessage(roomId, buildMessageContent(content)).catch(handleStorageError);
}

type RoomDraftControls = {
  draft: RoomDraft;
  /** Reads the latest draft, for a callback that outlives its render. */
  getDraft: () => RoomDraft;
  updateDraft: (changes: Partial<RoomDraft>) => void;
};

/** The unsent input of a room. The functions stay bound to that room, also after the component unmounts. */
export function useRoomDraft(roomId: string): RoomDraftControls {
  const { values } = useAccount();
  const key = `roomDraft.${roomId}`;
  const [draft, setDraft] = useMemberValue(key, EMPTY_ROOM_DRAFT);
  const getDraft = (): RoomDraft => (values.store.getState()[key] as RoomDraft | undefined) ?? EMPTY_ROOM_DRAFT;
  return { draft, getDraft, updateDraft: (changes) => setDraft({ ...getDraft(), ...changes }) };
}

/** Applies the queued edits and deletions that `timeline`, fetched at `dataUpdatedAt`, may lack. */
export function usePatchedTimeline(timeline: Timeline, dataUpdatedAt: number): Timeline {
  const patches = useQueuedPatches('message', dataUpdatedAt);
  return useMemo(() => ({ ...timeline, messages: patchList(timeline.messages, patches) }), [timeline, patches]);
}

function buildMessageWrite(
  call: OperationCall,
  message: MessageView,
  fields: Partial<MessageView>,
  label: string,
): WriteRequest {
  const { id, roomId, sequence } = message;
  const lastMessage = toMessagePreview({ ...message, ...fields });
  return {
    ...call,
    // Leaving the room must not overtake the change.
    recordId: roomId,
    tags: ['chat'],
    label,
    patches: {
      message: [{ type: 'update', match: { id }, fields }],
      room: [{ type: 'update', match: { id: roomId, lastSequence: sequence }, fields: { lastMessage } }],
    },
  };
}

type MessageEditing = {
  editMessage: (message: MessageView, draft: MentionDraft, onSuccess: () => void) => void;
  isEditPending: boolean;
};

export function useMessageEditing(): MessageEditing {
  const { applyMessage } = useAccount().chat.cache;
  const { mutate, isPending } = useQueuedMutation({
    buildWrite({ message, draft }: { message: MessageView; draft: MentionDraft }) {
      const text = draft.text.trim();
      const path = { id: message.roomId, messageId: message.id };
      return buildMessageWrite(
        { operation: 'updateMessage', input: { path, body: { text, mentions: getMentionedIds(draft) } } },
        message,
        { text, mentionLabels: draft.mentions, editedAt: new Date().toISOString() },
        i18n.t('sync:labels.updateMessage', { name: describeContent(toContentPreview({ ...message, text })) }),
      );
    },
    onAcknowledged: applyMessage,
  });
  return {
    editMessage: (message, draft, onSuccess) => mutate({ message, draft }, { onSuccess }),
    isEditPending: isPending,
  };
}

export function useDeleteMessage(): (message: MessageView) => void {
  const { applyMessage } = useAccount().chat.cache;
  const { mutate } = useQueuedMutation({
    buildWrite: (message: MessageView) =>
      buildMessageWrite(
        { operation: 'deleteMessage', input: { path: { id: message.roomId, messageId: message.id } } },
        message,
        { deletedAt: new Date().toISOString() },
        i18n.t('sync:labels.deleteMessage', { name: describeContent(toContentPreview(message)) }),
      ),
    // The response is null when the room is gone.
    onAcknowledged: (message: MessageView | null) => message && applyMessage(message),
  });
  return mutate;
}

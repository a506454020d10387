import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MessageView } from '@/api/generated';
import { deleteMessageMutation, updateMessageMutation } from '@/api/generated/@tanstack/react-query.gen';
import {
  buildMessageContent,
  EMPTY_ROOM_DRAFT,
  type MessageContent,
  type OutgoingMessage,
  type RoomDraft,
} from '@/lib/chat/message';
import { getMentionedIds, type MentionDraft } from '@/lib/mentions/mentionDraft';

import { useAccount } from '../account';
import { useMemberValue } from '../useMemberValue';
import { useOnlineMutation } from '../useOnlineMutation';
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

type MessageEditing = {
  editMessage: (message: MessageView, draft: MentionDraft, onSuccess: () => void) => void;
  isEditPending: boolean;
};

export function useMessageEditing(): MessageEditing {
  const { applyMessage } = useAccount().chat.cache;
  const { mutate, isPending } = useOnlineMutation({
    ...updateMessageMutation(),
    invalidates: [],
    onSuccess: applyMessage,
  });
  return {
    editMessage({ id, roomId }, draft, onSuccess) {
      const body = { text: draft.text.trim(), mentions: getMentionedIds(draft) };
      mutate({ path: { id: roomId, messageId: id }, body }, { onSuccess });
    },
    isEditPending: isPending,
  };
}

export function useDeleteMessage(): (message: MessageView) => void {
  const { applyMessage } = useAccount().chat.cache;
  const { mutate } = useOnlineMutation({ ...deleteMessageMutation(), invalidates: [], onSuccess: applyMessage });
  return useCallback(({ id, roomId }) => mutate({ path: { id: roomId, messageId: id } }), [mutate]);
}

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Reply from 'lucide-react-native/icons/reply';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachmentView, MessageView, RoomView } from '@/api/generated';
import { ComposeError } from '@/components/editor/ComposeError';
import { describeMessage, getRoomTitle } from '@/lib/chat/chatText';
import { EMPTY_ROOM_DRAFT, isDraftEmpty, toMessagePreview } from '@/lib/chat/message';
import { findPlainTextError } from '@/lib/richText/contentSchemas';
import { useAttachmentPicker } from '@/modals/useAttachmentPicker';
import { useRoomDraft, useSendMessage } from '@/services/chat/messages';
import type { UploadOwner } from '@/sync/uploads/upload';

import { IconButton } from '../IconButton';
import { AttachmentStrip } from '../media/AttachmentStrip';
import { ComposerInput } from '../mentions/ComposerInput';
import { MentionSuggestions } from '../mentions/MentionSuggestions';
import { useMentionInput } from '../mentions/useMentionInput';
import { ComposerNotice } from './ComposerNotice';
import { VoiceButton } from './VoiceButton';

export type MessageComposerHandle = { startReply: (message: MessageView) => void };

type Props = { ref: Ref<MessageComposerHandle>; room: RoomView; onTyping: () => void; onSent: () => void };

export function MessageComposer({ ref, room, onTyping, onSent }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const sendMessage = useSendMessage();
  const { draft, getDraft, updateDraft } = useRoomDraft(room.id);
  const owner: UploadOwner = { type: 'room', id: room.id, title: getRoomTitle(room) };
  const picker = useAttachmentPicker({
    owner,
    attachments: draft.attachments,
    onAttach: (added) => updateDraft({ attachments: [...getDraft().attachments, ...added] }),
  });
  const input = useMentionInput({
    draft,
    memberIds: room.memberIds,
    onChange({ text, mentions }) {
      updateDraft({ text, mentions });
      if (text) onTyping();
    },
  });
  const lengthError = findPlainTextError(draft.text);

  useImperativeHandle(ref, () => ({
    startReply(message) {
      updateDraft({ replyTo: toMessagePreview(message) });
      input.focusInput();
    },
  }));

  function sendDraft(): void {
    // A second tap can arrive before the render that removes the button.
    const latestDraft = getDraft();
    if (isDraftEmpty(latestDraft)) return;
    const { text, mentions, attachments, replyTo } = latestDraft;
    sendMessage(room.id, { text: text.trim(), mentionLabels: mentions, attachments, replyTo });
    updateDraft(EMPTY_ROOM_DRAFT);
    onSent();
  }

  function sendVoiceClip(clip: AttachmentView): void {
    sendMessage(room.id, { kind: 'voice', attachments: [clip], replyTo: draft.replyTo });
    updateDraft({ replyTo: null });
    onSent();
  }

  return (
    <>
      <MentionSuggestions input={input} />
      {draft.replyTo && (
        <ComposerNotice
          icon={Reply}
          title={t('composer.replyingTo', { name: draft.replyTo.sender.name })}
          text={describeMessage(draft.replyTo)}
          cancelLabel={t('composer.cancelReply')}
          onCancel={() => updateDraft({ replyTo: null })}
        />
      )}
      {draft.attachments.length > 0 && (
        <View className="pt-2.5">
          <AttachmentStrip
            attachments={draft.attachments}
            onChange={(update) => updateDraft({ attachments: update(getDraft().attachments) })}
            onAdd={picker.openSheet}
          />
        </View>
      )}
      <View className="flex-row items-end gap-1.5 py-2 pe-2 ps-1">
        <View className="-me-1 flex-row">
          <IconButton
            icon={Plus}
            color="foreground-secondary"
            label={t('composer.attach')}
            onPress={picker.openSheet}
          />
          <IconButton
            icon={Camera}
            color="foreground-secondary"
            label={t('composer.camera')}
            onPress={picker.openCamera}
          />
        </View>
        <ComposerInput placeholder={t('composer.placeholder')} {...input.inputProps} />
        {isDraftEmpty(draft) ? (
          <VoiceButton owner={owner} onRecorded={sendVoiceClip} />
        ) : (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('common:actions.send')}
            isDisabled={lengthError !== undefined}
            onPress={sendDraft}
          />
        )}
      </View>
      <ComposeError message={lengthError} className="px-4" />
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageView } from '@/api/generated';
import { ComposeError } from '@/components/editor/ComposeError';
import { describeContent } from '@/lib/chat/chatText';
import { toContentPreview } from '@/lib/chat/message';
import type { MentionDraft } from '@/lib/mentions/mentionDraft';
import { findPlainTextError } from '@/lib/richText/contentSchemas';
import { useMessageEditing } from '@/services/chat/messages';

import { IconButton } from '../IconButton';
import { ComposerInput } from '../mentions/ComposerInput';
import { MentionSuggestions } from '../mentions/MentionSuggestions';
import { useMentionInput } from '../mentions/useMentionInput';
import { useHardwareBack } from '../useHardwareBack';
import { ComposerNotice } from './ComposerNotice';

type Props = { message: MessageView; memberIds: string[]; onClose: () => void };

/** Replaces the composer while a sent message is edited. The room's draft stays as it is. */
export function MessageEditor({ message, memberIds, onClose }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { editMessage, isEditPending } = useMessageEditing();
  const [draft, setDraft] = useState<MentionDraft>({ text: message.text, mentions: message.mentionLabels });
  const input = useMentionInput({ draft, onChange: setDraft, memberIds });
  const lengthError = findPlainTextError(draft.text);
  const isEmpty = draft.text.trim() === '' && message.attachments.length === 0 && !message.link;

  useHardwareBack(true, onClose);

  return (
    <>
      <MentionSuggestions input={input} />
      <ComposerNotice
        icon={Pencil}
        title={t('composer.editing')}
        text={describeContent(toContentPreview(message))}
        cancelLabel={t('composer.cancelEdit')}
        onCancel={onClose}
      />
      <View className="flex-row items-end gap-1.5 py-2 pe-2 ps-4">
        <ComposerInput autoFocus placeholder={t('composer.placeholder')} {...input.inputProps} />
        <IconButton
          icon={Check}
          variant="primary"
          label={t('common:actions.save')}
          isDisabled={isEmpty || isEditPending || lengthError !== undefined}
          onPress={() => editMessage(message, draft, onClose)}
        />
      </View>
      <ComposeError message={lengthError} className="px-4" />
    </>
  );
}

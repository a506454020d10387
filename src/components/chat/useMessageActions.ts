import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageView } from '@/api/generated';
import { useCopyText } from '@/components/useCopyText';
import { describeContent } from '@/lib/chat/chatText';
import { type ShownMessage, toContentPreview } from '@/lib/chat/message';
import { formatDateTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { playHaptic } from '@/lib/haptics';
import { showReaders } from '@/modals/chat/showReaders';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { useAccount } from '@/services/account';
import { useDeleteMessage } from '@/services/chat/messages';

export type MessageActions = {
  showMenu: (message: ShownMessage) => void;
  showMessage: (messageId: string) => void;
  showReaders: (message: MessageView) => void;
  retryMessage: (messageId: string) => void;
  confirmDeletion: (message: ShownMessage) => void;
};

type Options = {
  isReadOnly: boolean;
  onReply: (message: MessageView) => void;
  onEdit: (message: MessageView) => void;
  onShowMessage: (messageId: string) => void;
};

/** Every row receives the result, so the callbacks in `options` must be stable. */
export function useMessageActions({ isReadOnly, onReply, onEdit, onShowMessage }: Options): MessageActions {
  const { t } = useTranslation(['chat', 'common']);
  const { chat, memberId } = useAccount();
  const copyText = useCopyText();
  const deleteMessage = useDeleteMessage();

  return useMemo(() => {
    const { retryMessage, discardMessage } = chat.outbox;

    async function confirmDeletion(message: ShownMessage): Promise<void> {
      const isConfirmed = await confirmAction({
        title: t('message.deleteTitle'),
        message: t(message.state === 'sent' ? 'message.deleteMessage' : 'message.discardMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      if (message.state === 'sent') deleteMessage(message);
      else discardMessage(message.id);
    }

    function showMenu(message: ShownMessage): void {
      const isSent = message.state === 'sent';
      const isOwn = message.senderId === memberId;
      playHaptic('selection');
      showActionSheet({
        title: describeContent(toContentPreview(message)),
        subtitle: joinDetails(isSent && message.sender.name, formatDateTime(message.createdAt)),
        actions: [
          message.state === 'failed' && {
            label: t('common:actions.retry'),
            icon: RotateCw,
            onPress: () => retryMessage(message.id),
          },
          isSent && !isReadOnly && { label: t('message.reply'), icon: Reply, onPress: () => onReply(message) },
          message.text !== '' && { label: t('common:actions.copy'), icon: Copy, onPress: () => copyText(message.text) },
          isSent &&
            isOwn &&
            !isReadOnly &&
            message.kind !== 'voice' && {
              label: t('common:actions.edit'),
              icon: Pencil,
              onPress: () => onEdit(message),
            },
          isSent && { label: t('message.showReaders'), icon: CheckCheck, onPress: () => showReaders(message) },
          isOwn &&
            !(isSent && isReadOnly) && {
              label: t('common:actions.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => confirmDeletion(message),
            },
        ],
      });
    }

    return { showMenu, showMessage: onShowMessage, showReaders, retryMessage, confirmDeletion };
  }, [t, chat, memberId, copyText, deleteMessage, isReadOnly, onReply, onEdit, onShowMessage]);
}

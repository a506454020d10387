import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';

import type { TargetType } from '@/api/generated';
import type { SectionAction } from '@/components/SectionHeader';
import { useCopyText } from '@/components/useCopyText';
import { i18n } from '@/i18n';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { openItem } from '@/navigation/openItem';
import { findRefusedFormRoute } from '@/navigation/refusedFormRoute';
import { useAccount } from '@/services/account';
import { useStorageErrorHandler } from '@/services/useStorageErrorHandler';
import { showErrorToast, showToast } from '@/stores/toast';
import type { UnsentItem } from '@/sync/unsentItems';
import type { OwnerGroup } from '@/sync/uploads/unsentGroups';
import type { Upload } from '@/sync/uploads/upload';

import { getUnsentCategory } from './unsentCategories';

const DRAFT_SOURCE_TYPES: TargetType[] = ['report', 'approval', 'mail', 'post'];

type UnsentActions = {
  retryItem(item: UnsentItem): void;
  showItemActions(item: UnsentItem): void;
  getOwnerAction(group: OwnerGroup): SectionAction;
};

/** A refused draft has to be edited first: sending it unchanged would be refused again. */
export function canRetryItem({ failure, isRefused, draftKindName }: UnsentItem): boolean {
  return failure !== null && !(isRefused && draftKindName !== null);
}

function confirmDiscard(title: string): Promise<boolean> {
  return confirmAction({
    title,
    message: i18n.t('uploads:discard.message'),
    confirmLabel: i18n.t('actions.discard'),
    isDestructive: true,
  });
}

export function useUnsentActions(): UnsentActions {
  const account = useAccount();
  const { chat, drafts, uploads, writeQueue } = account;
  const navigation = useNavigation();
  const copyText = useCopyText();
  const handleStorageError = useStorageErrorHandler();

  function retryItem(item: UnsentItem): void {
    if (item.roomId) chat.outbox.retryMessage(item.id);
    else if (item.draftKindName === null) writeQueue.retryWrite(item.id);
    else account.flush().catch(handleStorageError);
  }

  async function reopenDraft(id: string): Promise<void> {
    if (await drafts.reopenDraft(id)) showToast(i18n.t('uploads:actions.movedToDrafts'));
    else showErrorToast(i18n.t('uploads:actions.alreadyAttempted'));
  }

  async function discardItem({ id, roomId }: UnsentItem): Promise<void> {
    if (!(await confirmDiscard(i18n.t('uploads:discard.itemTitle')))) return;
    if (roomId) chat.outbox.discardMessage(id);
    else writeQueue.discardWrite(id);
  }

  async function discardUploads(selectedUploads: Upload[]): Promise<void> {
    if (!(await confirmDiscard(i18n.t('uploads:discard.uploadsTitle', { count: selectedUploads.length })))) return;
    await uploads.removeUploads(selectedUploads.map(({ file }) => file.id)).catch(handleStorageError);
  }

  function showItemActions(item: UnsentItem): void {
    const { id, roomId, typedText = '' } = item;
    const draftType = DRAFT_SOURCE_TYPES.find((type) => type === item.draftKindName);
    const sourceType = roomId ? 'room' : draftType;
    const isWaitingForUploads = !item.isRefused && uploads.getStatus(item.fileIds) !== 'ready';
    const draft = drafts.getDraft(id);
    // Mail and approvals cannot take attachments once they are sent.
    const canSendEarly =
      sourceType === 'report' && isWaitingForUploads && !draft?.isSubmitted && !draft?.skipsPendingFiles;
    const formRoute = findRefusedFormRoute(writeQueue.store.getState().writes.find((write) => write.id === id));
    showActionSheet({
      title: item.label,
      subtitle: getUnsentCategory(item.tag).name,
      actions: [
        formRoute && {
          label: i18n.t('uploads:actions.editAndResend'),
          icon: Pencil,
          onPress: () => navigation.dispatch(StackActions.push(formRoute.name, formRoute.params)),
        },
        canRetryItem(item) && { label: i18n.t('actions.retry'), icon: RotateCw, onPress: () => retryItem(item) },
        sourceType && {
          label: i18n.t('uploads:actions.open'),
          icon: ArrowUpRight,
          onPress: () => openItem({ sourceType, sourceId: roomId ?? id }),
        },
        canSendEarly && {
          label: i18n.t('uploads:actions.sendNow'),
          description: i18n.t('uploads:actions.sendNowHint'),
          icon: Send,
          onPress: () => drafts.sendWithoutPendingFiles(id).catch(handleStorageError),
        },
        draftType &&
          !item.isRefused && {
            label: i18n.t('uploads:actions.moveToDrafts'),
            icon: Undo,
            onPress: () => reopenDraft(id).catch(handleStorageError),
          },
        typedText !== '' && {
          label: i18n.t('uploads:actions.copyText'),
          icon: Copy,
          onPress: () => copyText(typedText),
        },
        item.draftKindName === null && {
          label: i18n.t('actions.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => discardItem(item),
        },
      ],
    });
  }

  function getOwnerAction({ owner: { type, id }, uploads: ownerUploads }: OwnerGroup): SectionAction {
    // A file that a draft or a message refers to is removed there, together with the reference.
    if (type !== 'folder' && type !== 'member') {
      return { label: i18n.t('uploads:actions.open'), onPress: () => openItem({ sourceType: type, sourceId: id }) };
    }
    const stoppedUploads = ownerUploads.filter((upload) => upload.state === 'failed');
    return stoppedUploads.length > 0
      ? { label: i18n.t('uploads:actions.discardStopped'), onPress: () => discardUploads(stoppedUploads) }
      : { label: i18n.t('actions.discard'), onPress: () => discardUploads(ownerUploads) };
  }

  return { retryItem, showItemActions, getOwnerAction };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ApprovalAction, ApprovalView } from '@/api/generated/types.gen';
import { findMembers } from '@/lib/directory/directoryIndex';
import { playHaptic } from '@/lib/haptics';
import { findPlainTextError } from '@/lib/richText/contentSchemas';
import { pickMember } from '@/modals/members/pickMembers';
import { promptText } from '@/modals/promptText';
import { type ApprovalCommand, useApprovalCommand, useCopyToDraft } from '@/services/approvals/documents';
import { useDirectory } from '@/services/directory';
import { useIsOnline } from '@/services/network';
import { useStorageErrorHandler } from '@/services/useStorageErrorHandler';
import { showOfflineToast, showToast } from '@/stores/toast';

export type ApprovalActions = {
  /** The action that is being sent. */
  pendingAction: ApprovalCommand['action'] | undefined;
  startAction(action: ApprovalAction['action']): Promise<void>;
  passStep(approval: ApprovalView): Promise<void>;
  editCopy(approval: ApprovalView): void;
};

export function useApprovalActions(approvalId: string): ApprovalActions {
  const { t } = useTranslation('approvals');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const directory = useDirectory().data;
  const mutation = useApprovalCommand(approvalId);
  const copyToDraft = useCopyToDraft();
  const handleStorageError = useStorageErrorHandler();

  async function confirmCommand(command: ApprovalCommand, name?: string): Promise<void> {
    const { action } = command;
    const isRejection = action === 'reject';
    const unsentComment = mutation.isError && mutation.variables.action === action ? mutation.variables.comment : null;
    const comment = await promptText({
      title: t(`actions.${action}.title`, { name }),
      message: t(`actions.${action}.message`),
      confirmLabel: t(`actions.${action}.confirm`),
      label: t(isRejection ? 'actions.reason' : 'actions.optionalComment'),
      initialValue: unsentComment ?? '',
      multiline: true,
      autoFocus: isRejection,
      isOptional: !isRejection,
      isDestructive: isRejection || action === 'withdraw',
      validate: (text) => (isRejection && text === '' ? t('actions.reasonRequired') : findPlainTextError(text)),
    });
    if (comment === undefined) return;
    const confirmSuccess = (): void => {
      playHaptic('success');
      showToast(t(`actions.${action}.done`, { name }));
    };
    mutation.mutate({ ...command, comment }, { onSuccess: confirmSuccess });
  }

  return {
    pendingAction: mutation.isPending ? mutation.variables.action : undefined,
    async startAction(action) {
      if (!isOnline) return showOfflineToast();
      await confirmCommand({ action });
    },
    async passStep({ drafterId, steps }) {
      if (!isOnline) return showOfflineToast();
      const excludedIds = [drafterId, ...steps.map((step) => step.approverId)];
      const approverId = await pickMember({ title: t('actions.passStep'), excludedIds });
      if (!approverId) return;
      await confirmCommand({ action: 'pass', approverId }, findMembers(directory, [approverId])[0]?.name);
    },
    editCopy(approval) {
      copyToDraft(approval).then((id) => navigation.navigate('ApprovalEditor', { approvalId: id }), handleStorageError);
    },
  };
}

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Forward from 'lucide-react-native/icons/forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { getAllowedActions } from '@/lib/approvals/approvalLine';
import { showActionSheet } from '@/modals/showActionSheet';
import { useCurrentMember } from '@/stores/session';

import type { ApprovalActions } from './useApprovalActions';

type Props = { approval: ApprovalView; actions: ApprovalActions };

export function ApprovalMenuButton({ approval, actions }: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const { canPass, canWithdraw } = getAllowedActions(approval, useCurrentMember().id);
  if (!canPass && !canWithdraw) return null;

  function showMenu(): void {
    showActionSheet({
      title: approval.title,
      subtitle: t('detail.number', { number: approval.number }),
      actions: [
        canPass && { label: t('actions.passStep'), icon: Forward, onPress: () => actions.passStep(approval) },
        canWithdraw && {
          label: t('actions.withdraw.confirm'),
          icon: Undo2,
          isDestructive: true,
          onPress: () => actions.startAction('withdraw'),
        },
      ],
    });
  }

  return (
    <IconButton
      icon={Ellipsis}
      label={t('common:actions.more')}
      isDisabled={actions.pendingAction !== undefined}
      onPress={showMenu}
    />
  );
}

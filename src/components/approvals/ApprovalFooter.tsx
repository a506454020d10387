import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { NextButton } from '@/components/comments/NextButton';
import { IconButton } from '@/components/IconButton';
import { FooterBar } from '@/layout/FooterBar';
import { getAllowedActions } from '@/lib/approvals/approvalLine';
import { useCurrentMember } from '@/stores/session';

import type { ApprovalActions } from './useApprovalActions';

const DECISIONS = [
  { action: 'reject', variant: 'destructive' },
  { action: 'approve', variant: 'primary' },
] as const;

type Props = {
  approval: ApprovalView;
  actions: ApprovalActions;
  /** Set when another document is waiting for this member's decision. */
  onShowNext: (() => void) | undefined;
  onCommentSent: () => void;
};

/** The member's main action on the document, or the comment composer when there is none. */
export function ApprovalFooter({ approval, actions, onShowNext, onCommentSent }: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const [isCommenting, setIsCommenting] = useState(false);
  const currentMemberId = useCurrentMember().id;
  const { canDecide, canCopy } = getAllowedActions(approval, currentMemberId);
  const hasMainAction = canDecide || canCopy;

  if (isCommenting || !hasMainAction) {
    const closeButton = (
      <IconButton icon={X} variant="filled" label={t('common:actions.close')} onPress={() => setIsCommenting(false)} />
    );
    const nextButton = onShowNext && approval.drafterId !== currentMemberId && (
      <NextButton label={t('common:actions.next')} onPress={onShowNext} />
    );
    return (
      <CommentComposer
        target={{ targetType: 'approval', targetId: approval.id }}
        memberIds={approval.readerIds}
        autoFocus={isCommenting}
        idleAction={hasMainAction ? closeButton : nextButton}
        onSent={() => {
          setIsCommenting(false);
          onCommentSent();
        }}
      />
    );
  }

  return (
    <FooterBar>
      <IconButton
        icon={MessageSquare}
        iconSize={20}
        variant="outlined"
        label={t('actions.comment')}
        onPress={() => setIsCommenting(true)}
      />
      {canCopy && (
        <View className="flex-1">
          <Button icon={Copy} label={t('actions.copy')} onPress={() => actions.editCopy(approval)} />
        </View>
      )}
      {canDecide &&
        DECISIONS.map(({ action, variant }) => (
          <Button
            key={action}
            variant={variant}
            label={t(`actions.${action}.confirm`)}
            isLoading={actions.pendingAction === action}
            isDisabled={actions.pendingAction !== undefined && actions.pendingAction !== action}
            onPress={() => actions.startAction(action)}
            className="flex-1"
          />
        ))}
    </FooterBar>
  );
}

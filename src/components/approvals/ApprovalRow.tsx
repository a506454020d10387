import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { LocalDraftBadge } from '@/components/LocalDraftBadge';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatFormDetails } from '@/lib/approvals/approvalContent';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { ApprovalListItem } from '@/services/approvals/boxes';
import { useCurrentMember } from '@/stores/session';
import { useLineLimit } from '@/theme/useLineLimit';

import { FORM_TYPE_TILES } from './formTypeTiles';

type Props = { approval: ApprovalListItem };

function getSegmentClassName(order: number, currentStep: number): string {
  if (order === currentStep) return 'bg-primary';
  return order < currentStep ? 'bg-green' : 'bg-border';
}

function StepProgress({ approval: { approverIds, currentStep, currentApprover } }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const lineLimit = useLineLimit(1);
  const isOwnTurn = useCurrentMember().id === currentApprover?.id;
  return (
    <View className="flex-row items-center gap-2 pt-1">
      <View className="w-14 flex-row gap-0.5">
        {approverIds.map((id, index) => (
          <View key={id} className={`h-1 flex-1 rounded-full ${getSegmentClassName(index + 1, currentStep)}`} />
        ))}
      </View>
      <Text
        variant="caption"
        color={isOwnTurn ? 'link' : 'foreground-muted'}
        numberOfLines={lineLimit}
        className="flex-1"
      >
        {joinDetails(
          t('list.progress', { order: currentStep, stepCount: approverIds.length }),
          isOwnTurn ? t('list.ownTurn') : currentApprover?.name,
        )}
      </Text>
    </View>
  );
}

/** Compared by value, because an open editor rebuilds the items of local drafts. */
export const ApprovalRow = memo(
  function ApprovalRow({ approval }: Props): ReactNode {
    const { t } = useTranslation(['approvals', 'sync']);
    const navigation = useNavigation();
    const currentMemberId = useCurrentMember().id;
    const { id, formType, title, drafter, state, localStatus, currentStep, updatedAt } = approval;
    const badge = localStatus ? <LocalDraftBadge status={localStatus} /> : <StatusBadge status={state} />;
    const byline = drafter && drafter.id !== currentMemberId ? drafter.name : t(`formTypes.${formType}`);
    return (
      <ListRow
        leading={<IconTile {...FORM_TYPE_TILES[formType]} />}
        title={title || t('sync:untitled')}
        titleLines={2}
        subtitle={joinDetails(byline, formatFormDetails(approval))}
        subtitleLines={2}
        meta={formatListTime(updatedAt)}
        status={state !== 'inProgress' && badge}
        onPress={() => navigation.navigate(currentStep === 0 ? 'ApprovalEditor' : 'ApprovalDetail', { approvalId: id })}
      >
        {state === 'inProgress' && <StepProgress approval={approval} />}
      </ListRow>
    );
  },
  (previous, next) => shallow(previous.approval, next.approval),
);

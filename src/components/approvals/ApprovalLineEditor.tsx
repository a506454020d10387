import CirclePlus from 'lucide-react-native/icons/circle-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ComposeRow } from '@/components/editor/ComposeRow';
import { IconButton } from '@/components/IconButton';
import { ReorderButtons } from '@/components/ReorderButtons';
import { Text } from '@/components/Text';
import { MAX_STEP_COUNT } from '@/lib/approvals/approvalLine';
import { formatShortNames } from '@/lib/directory/formatNames';
import { moveId } from '@/lib/idLists';
import { pickMembers } from '@/modals/members/pickMembers';
import { useMembers } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { useLineLimit } from '@/theme/useLineLimit';

const MAX_SUGGESTED_NAME_COUNT = 3;

type LineProps = { approverIds: string[]; onChange: (approverIds: string[]) => void };

function ApproverRow({ approverId, approverIds, onChange }: LineProps & { approverId: string }): ReactNode {
  const { t } = useTranslation('approvals');
  const [member] = useMembers([approverId]);
  const isLargeText = useIsLargeText();
  const lineLimit = useLineLimit(1);
  const index = approverIds.indexOf(approverId);
  const name = member?.name ?? t('line.approver');
  const isDisabled = member?.status === 'disabled';
  const subtitle = isDisabled ? t('line.disabled') : member?.title;
  return (
    <View
      className={`flex-row items-center justify-end rounded-control bg-background py-1 ps-3 ${isLargeText ? 'flex-wrap' : ''}`}
    >
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-blue-tint">
        <Text variant="caption" weight="semibold" color="blue" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {index + 1}
        </Text>
      </View>
      <View className={`ps-2.5 ${isLargeText ? 'w-5/6 grow' : 'flex-1'}`}>
        <Text variant="secondary" weight="semibold" numberOfLines={lineLimit}>
          {name}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={isDisabled ? 'red' : 'foreground-muted'} numberOfLines={lineLimit}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <ReorderButtons
        name={name}
        index={index}
        itemCount={approverIds.length}
        onMove={(newIndex) => onChange(moveId(approverIds, approverId, newIndex))}
      />
      <IconButton
        icon={X}
        iconSize={18}
        color="foreground-muted"
        label={t('line.remove', { name })}
        onPress={() => onChange(approverIds.filter((id) => id !== approverId))}
      />
    </View>
  );
}

type Props = LineProps & {
  /** Offered while the line is empty, without the members who have since been disabled. */
  lastApproverIds: string[];
  error: string | undefined;
};

export function ApprovalLineEditor({ approverIds, lastApproverIds, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const currentMemberId = useCurrentMember().id;
  const lastApprovers = useMembers(lastApproverIds).filter(({ status }) => status === 'active');
  const isEmpty = approverIds.length === 0;
  const summary = isEmpty ? t('line.add') : t('line.stepCount', { count: approverIds.length });

  async function pickApprovers(): Promise<void> {
    const memberIds = await pickMembers({
      title: t('line.pickerTitle'),
      selectedIds: approverIds,
      excludedIds: [currentMemberId],
      limit: MAX_STEP_COUNT,
      isOrdered: true,
    });
    if (memberIds) onChange(memberIds);
  }

  return (
    <View className="gap-1.5">
      <ComposeRow
        label={t('line.title')}
        value={summary}
        icon={CirclePlus}
        iconColor="link"
        error={error}
        onPress={pickApprovers}
      >
        <View className="flex-1 items-end ps-2">
          <Text variant="secondary" weight="semibold" color="link">
            {summary}
          </Text>
        </View>
      </ComposeRow>
      {approverIds.map((id) => (
        <ApproverRow key={id} approverId={id} approverIds={approverIds} onChange={onChange} />
      ))}
      {isEmpty && lastApprovers.length > 0 && (
        <Button
          variant="tinted"
          size="small"
          isPill
          icon={RotateCcw}
          label={t('line.useLast', { names: formatShortNames(lastApprovers, MAX_SUGGESTED_NAME_COUNT) })}
          onPress={() => onChange(lastApprovers.map(({ id }) => id))}
          className="max-w-full self-start"
        />
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/home/SummaryCard';
import { SelectRow } from '@/components/SelectRow';
import { WorkTile } from '@/components/work/WorkTile';
import { useQueryState } from '@/layout/queryState';
import { useApprovalOverview } from '@/services/approvals/boxes';
import { useApproverWorkloads } from '@/services/approvals/reassignment';

export function ToApproveCard(): ReactNode {
  const { t } = useTranslation('approvals');
  const navigation = useNavigation();
  const query = useApprovalOverview();
  const isLoading = useQueryState(query) === 'loading';
  return (
    <SummaryCard
      icon={Stamp}
      tone="amber"
      label={t('boxes.toApprove.name')}
      value={isLoading ? undefined : (query.data?.counts.toApprove ?? '–')}
      onPress={() => navigation.navigate('Approvals')}
    />
  );
}

export function ApprovalsTile(): ReactNode {
  const { t } = useTranslation('approvals');
  const navigation = useNavigation();
  const query = useApprovalOverview();
  const isLoading = useQueryState(query) === 'loading';
  const counts = query.data?.counts;
  const box = counts?.toApprove === 0 && counts.inProgress > 0 ? 'inProgress' : 'toApprove';
  const count = counts?.[box];
  const summary = count ? t(`tile.${box}`, { count }) : t('tile.idle');
  return (
    <WorkTile
      icon={Stamp}
      tone="amber"
      title={t('title')}
      summary={isLoading ? undefined : summary}
      onPress={() => navigation.navigate('Approvals', { box })}
    />
  );
}

/** Its badge counts the disabled members who still have steps. */
export function ReassignmentRow(): ReactNode {
  const { t } = useTranslation('approvals');
  const navigation = useNavigation();
  const workloads = useApproverWorkloads().data;
  return (
    <SelectRow
      icon={Stamp}
      tone="amber"
      label={t('reassignment.title')}
      badgeCount={workloads?.filter(({ status }) => status === 'disabled').length}
      onPress={() => navigation.navigate('ApprovalReassignment')}
    />
  );
}

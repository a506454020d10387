import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTile } from '@/components/work/WorkTile';
import { useQueryState } from '@/layout/queryState';
import { useApprovalOverview } from '@/services/approvals/boxes';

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

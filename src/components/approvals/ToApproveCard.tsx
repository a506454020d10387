import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/home/SummaryCard';
import { useQueryState } from '@/layout/queryState';
import { useApprovalOverview } from '@/services/approvals/boxes';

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

import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/SelectRow';
import { useApproverWorkloads } from '@/services/approvals/reassignment';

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

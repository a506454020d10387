import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentGroups } from '@/services/unsentGroups';
import { countUnsentGroups } from '@/sync/uploads/unsentGroups';

import { SelectRow } from '../SelectRow';

export function WaitingToSendRow(): ReactNode {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const { totalCount } = countUnsentGroups(useUnsentGroups());
  return (
    <SelectRow
      label={t('title')}
      icon={CloudUpload}
      tone="blue"
      badgeCount={totalCount}
      onPress={() => navigation.navigate('WaitingToSend')}
    />
  );
}

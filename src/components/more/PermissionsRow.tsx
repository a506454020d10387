import { useIsFocused, useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/SelectRow';
import { useDeniedPermissionCount } from '@/services/permissions';

export function PermissionsRow(): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const deniedCount = useDeniedPermissionCount(useIsFocused());
  return (
    <SelectRow
      icon={Shield}
      tone="teal"
      label={t('permissions.title')}
      value={deniedCount > 0 ? t('permissions.deniedCount', { total: deniedCount }) : undefined}
      onPress={() => navigation.navigate('PermissionStatus')}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatFileSize } from '@/lib/formatNumber';
import { confirmAction } from '@/modals/confirmAction';
import { useClearCache, useStorageUsage } from '@/services/storageUsage';
import { showToast } from '@/stores/toast';

export function StorageRow(): ReactNode {
  const { t } = useTranslation(['more', 'common']);
  const usedBytes = useStorageUsage(useIsFocused());
  const clearing = useClearCache();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('storage.clearTitle'),
      message: t('storage.clearMessage'),
      confirmLabel: t('storage.clear'),
    });
    if (isConfirmed) clearing.mutate(undefined, { onSuccess: () => showToast(t('storage.cleared')) });
  }

  return (
    <ListRow
      leading={<IconTile icon={HardDrive} tone="gray" size={32} />}
      title={t('storage.title')}
      subtitle={usedBytes === undefined ? t('common:loading') : t('storage.used', { size: formatFileSize(usedBytes) })}
      badge={
        <Button
          variant="tinted"
          size="small"
          label={t('storage.clear')}
          isLoading={clearing.isPending}
          onPress={confirmClearing}
        />
      }
    />
  );
}

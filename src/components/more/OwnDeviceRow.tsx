import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceView } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatRelativeTime } from '@/lib/formatDate';
import { confirmAction } from '@/modals/confirmAction';
import { useDeviceWrite } from '@/services/devices';
import { showToast } from '@/stores/toast';

type Props = { device: DeviceView };

export const OwnDeviceRow = memo(function OwnDeviceRow({ device }: Props): ReactNode {
  const { t } = useTranslation(['more', 'admin']);
  const revocation = useDeviceWrite('revokeOwn', device.id, () => showToast(t('admin:devices.revoked')));

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('admin:devices.revokeTitle', { device: device.deviceName }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('admin:devices.revokeAccess'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.send();
  }

  return (
    <ListRow
      leading={<IconTile icon={Smartphone} tone={device.isCurrent ? 'blue' : 'gray'} />}
      title={device.deviceName}
      subtitle={
        device.isCurrent ? t('devices.activeNow') : t('devices.lastSeen', { time: formatRelativeTime(device.lastSeen) })
      }
      subtitleLines={2}
      badge={
        device.isCurrent ? (
          <Badge tone="blue" label={t('devices.current')} />
        ) : (
          device.state !== 'revoked' && (
            <Button
              variant="destructive"
              size="small"
              label={t('admin:devices.revoke')}
              aria-label={t('devices.revoke', { device: device.deviceName })}
              isLoading={revocation.isPending}
              onPress={confirmRevocation}
            />
          )
        )
      }
    />
  );
});

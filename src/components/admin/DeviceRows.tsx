import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeviceView } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { formatRelativeTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { playHaptic } from '@/lib/haptics';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { useDeviceWrite } from '@/services/devices';
import { showToast } from '@/stores/toast';

type Props = { device: DeviceView };

export const PendingDeviceCard = memo(function PendingDeviceCard({ device }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const names = { name: device.member.name, device: device.deviceName };
  const decline = useDeviceWrite('revoke', device.id, () => showToast(t('devices.declined')));
  const approve = useDeviceWrite('approve', device.id, () => {
    playHaptic('success');
    showToast(t('devices.approved'));
  });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('devices.declineTitle', names),
      message: t('devices.declineMessage', names),
      confirmLabel: t('devices.decline'),
      isDestructive: true,
    });
    if (isConfirmed) decline.send();
  }

  return (
    <Card padding="none">
      <ListRow
        leading={<Avatar member={device.member} />}
        title={device.member.name}
        subtitle={joinDetails(device.deviceName, formatRelativeTime(device.lastSeen))}
        subtitleLines={2}
        badge={<StatusBadge status="pending" />}
      />
      <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
        <Button
          variant="secondary"
          label={t('devices.decline')}
          isLoading={decline.isPending}
          isDisabled={approve.isPending}
          onPress={confirmDecline}
          className="flex-1"
        />
        <Button
          label={t('devices.approve')}
          isLoading={approve.isPending}
          isDisabled={decline.isPending}
          onPress={approve.send}
          className="flex-1"
        />
      </View>
    </Card>
  );
});

export const DeviceRow = memo(function DeviceRow({ device }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const names = { name: device.member.name, device: device.deviceName };
  const revoke = useDeviceWrite('revoke', device.id, () => showToast(t('devices.revoked')));
  const heading = {
    leading: <Avatar member={device.member} />,
    title: device.member.name,
    subtitle: joinDetails(
      device.deviceName,
      device.isCurrent ? t('devices.current') : formatRelativeTime(device.lastSeen),
    ),
  };

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('devices.revokeTitle', names),
      message: t(device.isCurrent ? 'devices.revokeCurrentMessage' : 'devices.revokeMessage', names),
      confirmLabel: t('devices.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revoke.send();
  }

  function showActions(): void {
    showActionSheet({
      ...heading,
      actions: [{ label: t('devices.revokeAccess'), icon: ShieldOff, isDestructive: true, onPress: confirmRevoke }],
    });
  }

  return (
    <ListRow
      {...heading}
      action={
        device.state === 'approved' && (
          <IconButton
            icon={EllipsisVertical}
            label={t('devices.options', names)}
            color="foreground-muted"
            iconSize={20}
            isDisabled={revoke.isPending}
            onPress={showActions}
          />
        )
      }
    />
  );
});

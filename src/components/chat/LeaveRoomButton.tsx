import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomView } from '@/api/generated';
import { confirmAction } from '@/modals/confirmAction';
import { useLeaveRoom } from '@/services/chat/roomWrites';

import { Button } from '../Button';

type Props = { room: RoomView };

export function LeaveRoomButton({ room }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const leaveRoom = useLeaveRoom(room);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('details.leaveTitle'),
      message: t('details.leaveMessage'),
      confirmLabel: t('details.leave'),
      isDestructive: true,
    });
    if (isConfirmed) leaveRoom.mutate(undefined, { onSuccess: () => navigation.dispatch(StackActions.popToTop()) });
  }

  return (
    <Button
      variant="destructive"
      icon={LogOut}
      label={t('details.leave')}
      isLoading={leaveRoom.isPending}
      onPress={confirmLeaving}
    />
  );
}

import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveRoomButton } from '@/components/chat/LeaveRoomButton';
import { RoomMemberRow } from '@/components/chat/RoomMemberRow';
import { RoomSettings } from '@/components/chat/RoomSettings';
import { RowsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { getAvailableData } from '@/layout/queryState';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { openMemberCard } from '@/navigation/openItem';
import type { ScreenProps } from '@/navigation/types';
import { useRoom } from '@/services/chat/rooms';

export function RoomDetailsScreen({ route }: ScreenProps<'RoomDetails'>): ReactNode {
  const { t } = useTranslation('chat');
  const query = useRoom(route.params.roomId);
  const room = getAvailableData(query);
  // The placeholder, which comes from the room list, has no members.
  const members = query.isPlaceholderData ? undefined : room?.members;
  return (
    <ListScaffold
      header={<ScreenHeader title={t('details.title')} />}
      query={{ ...query, data: members }}
      listHeader={room && <RoomSettings room={room} />}
      sections={members && [{ key: 'members', title: t('details.members'), items: members }]}
      getKey={(member) => member.id}
      renderItem={(member) => <RoomMemberRow member={member} onPress={() => openMemberCard(member.id)} />}
      listFooter={room?.kind === 'group' && <LeaveRoomButton room={room} />}
      skeleton={<RowsSkeleton leading="avatar" rowCount={3} />}
      empty={{ icon: Users, title: t('room.onlyYou') }}
      errorTitle={t('room.loadError')}
      unavailableTitle={t('room.unavailable')}
    />
  );
}

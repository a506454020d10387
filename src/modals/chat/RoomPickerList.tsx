import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomFilter, RoomView } from '@/api/generated';
import type { ButtonProps } from '@/components/Button';
import { RoomAvatar } from '@/components/chat/RoomAvatar';
import { RowsSkeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { QueryFallback } from '@/layout/QueryFallback';
import { describeRoom, getRoomTitle } from '@/lib/chat/chatText';
import { isRoomListed } from '@/lib/chat/roomUpdates';
import { useRooms } from '@/services/chat/rooms';
import { useCurrentMember } from '@/stores/session';

import { SheetList } from '../SheetList';
import { SheetRow } from '../SheetRow';

type Props = { filter: RoomFilter; selectedId?: string; emptyAction?: ButtonProps; onSelect: (room: RoomView) => void };

/** The rooms that accept messages, for a tall sheet. */
export function RoomPickerList({ filter, selectedId, emptyAction, onSelect }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const memberId = useCurrentMember().id;
  const query = useRooms(filter);
  return (
    <SheetList
      data={query.data?.filter((room) => !room.isReadOnly && !room.isLocalOnly && isRoomListed(room, memberId))}
      keyExtractor={({ id }) => id}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item: room }) => (
        <SheetRow
          role="radio"
          label={getRoomTitle(room)}
          description={describeRoom(room)}
          leading={<RoomAvatar room={room} size={40} />}
          isChecked={room.id === selectedId}
          onPress={() => onSelect(room)}
        />
      )}
      ListEmptyComponent={
        <View className="px-5">
          {query.data && (
            <StateView
              icon={MessageCircle}
              title={t(`empty.${filter}.title`)}
              message={t(`empty.${filter}.message`)}
              action={emptyAction}
            />
          )}
          <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={4} />} errorTitle={t('list.loadError')} />
        </View>
      }
    />
  );
}

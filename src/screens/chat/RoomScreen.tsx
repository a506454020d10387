import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '@/components/chat/Conversation';
import { IconButton } from '@/components/IconButton';
import { SearchButton } from '@/components/search/SearchButton';
import { getAvailableData } from '@/layout/queryState';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { describeRoom, findDirectPeer, getRoomTitle } from '@/lib/chat/chatText';
import type { ScreenProps } from '@/navigation/types';
import { useRoom } from '@/services/chat/rooms';

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { roomId, messageId } = route.params;
  const query = useRoom(roomId);
  const room = getAvailableData(query);
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={room ? getRoomTitle(room) : t('common:tabs.Chat')}
          subtitle={room && (findDirectPeer(room)?.title || describeRoom(room))}
          actions={
            room && (
              <>
                <SearchButton scope="chat" roomId={roomId} />

                <IconButton
                  icon={Ellipsis}
                  label={t('details.title')}
                  onPress={() => navigation.navigate('RoomDetails', { roomId })}
                />
              </>
            )
          }
        />
      }
      offlineMessage={t('room.offline')}
    >
      <Conversation roomId={roomId} messageId={messageId} />
    </ScreenFrame>
  );
}

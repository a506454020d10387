import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomFilter } from '@/api/generated';
import { RoomRow } from '@/components/chat/RoomRow';
import { ChipRow } from '@/components/ChipRow';
import { SearchButton } from '@/components/search/SearchButton';
import { RowsSkeleton } from '@/components/Skeleton';
import { HeaderButton } from '@/layout/HeaderButton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { isRoomListed } from '@/lib/chat/roomUpdates';
import { useNewChatMenu } from '@/modals/chat/useNewChatMenu';
import { useRooms } from '@/services/chat/rooms';
import { useCurrentMember } from '@/stores/session';

const FILTERS: RoomFilter[] = ['all', 'unread', 'direct', 'project', 'group'];

export function RoomListScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const memberId = useCurrentMember().id;
  const [filter, setFilter] = useState<RoomFilter>('all');
  const query = useRooms(filter);
  const { showNewChatMenu, isCreating } = useNewChatMenu();

  return (
    <ListScaffold
      header={
        <ScreenHeader
          variant="tab"
          title={t('list.title')}
          actions={
            <>
              <SearchButton scope="chat" />
              <HeaderButton icon={Plus} label={t('list.new')} isLoading={isCreating} onPress={showNewChatMenu} />
            </>
          }
        />
      }
      toolbar={
        <ChipRow
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      items={query.data?.filter((room) => isRoomListed(room, memberId))}
      getKey={(room) => room.id}
      renderItem={(room) => <RoomRow room={room} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      errorTitle={t('list.loadError')}
      empty={{
        icon: filter === 'unread' ? CheckCheck : MessageCircle,
        title: t(`empty.${filter}.title`),
        message: t(`empty.${filter}.message`),
        action:
          filter === 'unread' || filter === 'project'
            ? undefined
            : { label: t('create.title'), onPress: showNewChatMenu },
      }}
    />
  );
}

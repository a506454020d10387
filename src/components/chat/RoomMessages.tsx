import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomDetail } from '@/api/generated';
import { QueryFallback } from '@/layout/QueryFallback';
import { RetryBanner } from '@/layout/RetryBanner';
import { ScrollBody } from '@/layout/ScrollBody';
import { buildMessageRows } from '@/lib/chat/messageRows';
import type { Timeline } from '@/lib/chat/timeline';
import { useAccount } from '@/services/account';
import { useOutgoingMessages, usePatchedTimeline } from '@/services/chat/messages';
import type { TimelineNavigation } from '@/services/chat/timeline';

import { Button } from '../Button';
import { StateView } from '../StateView';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import type { MessageActions } from './useMessageActions';
import { useReadTracking } from './useReadTracking';

/** Lets outgoing messages show in a room whose history has not loaded. */
const EMPTY_TIMELINE: Timeline = { messages: [], changeSequence: 0, lastSequence: 0 };

type Props = { room: RoomDetail; isRoomCurrent: boolean; navigation: TimelineNavigation; actions: MessageActions };

/** The area above the composer: the messages, or the reason that there are none. */
export function RoomMessages({ room, isRoomCurrent, navigation, actions }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const { memberId } = useAccount();
  const { query, location, jumpTo } = navigation;
  const { members } = room;
  const timeline = usePatchedTimeline(query.data ?? EMPTY_TIMELINE, query.dataUpdatedAt);
  const outgoingMessages = useOutgoingMessages(room.id);
  const { firstUnreadSequence, skippedUnreadCount, reportVisibleRange } = useReadTracking(room, isRoomCurrent);
  const rows = useMemo(
    () => buildMessageRows({ timeline, outgoingMessages, members, memberId, firstUnreadSequence }),
    [timeline, outgoingMessages, members, memberId, firstUnreadSequence],
  );

  if (rows.length === 0 || query.isLoading) {
    return (
      <ScrollBody>
        {query.data && (
          <StateView
            icon={MessageCircle}
            title={t(room.isReadOnly ? 'room.readOnlyEmptyTitle' : 'room.emptyTitle')}
            message={room.isReadOnly ? undefined : t('room.emptyMessage')}
          />
        )}
        <QueryFallback query={query} skeleton={<MessagesSkeleton />} errorTitle={t('room.loadError')} />
      </ScrollBody>
    );
  }
  return (
    <View className="flex-1">
      {query.isError && (
        <View className="px-4">
          <RetryBanner onRetry={query.refetch} />
        </View>
      )}
      <MessageList
        key={JSON.stringify(location)}
        timeline={timeline}
        rows={rows}
        navigation={navigation}
        isDirect={room.kind === 'direct'}
        actions={actions}
        onVisibleRangeChange={reportVisibleRange}
      />
      {skippedUnreadCount > 0 && firstUnreadSequence !== null && (
        <Button
          isPill
          size="small"
          icon={ArrowUp}
          label={t('list.unreadCount', { count: skippedUnreadCount })}
          onPress={() => jumpTo({ sequence: firstUnreadSequence })}
          className="absolute top-1 self-center"
        />
      )}
    </View>
  );
}

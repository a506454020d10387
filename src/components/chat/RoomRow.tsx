import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomView } from '@/api/generated';
import { describeContent, describeLastMessage, describeRoom, getRoomTitle } from '@/lib/chat/chatText';
import { buildMessageContent, isDraftEmpty, toContentPreview } from '@/lib/chat/message';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { Patched } from '@/lib/recordPatches';
import { showActionSheet } from '@/modals/showActionSheet';
import { useAccount } from '@/services/account';
import { useOutgoingMessages, useRoomDraft } from '@/services/chat/messages';
import { useRoomMute } from '@/services/chat/roomWrites';
import { showLocalOnlyToast } from '@/stores/toast';
import type { Tone } from '@/theme/colors';

import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Span } from '../Text';
import { UnsentBadge } from '../uploads/UnsentBadge';
import { RoomAvatar } from './RoomAvatar';

type RoomPreview = { prefix?: { label: string; tone: Tone }; text: string };

function useRoomPreview(room: RoomView): RoomPreview {
  const { t } = useTranslation('chat');
  const { memberId } = useAccount();
  const { draft } = useRoomDraft(room.id);
  const failedMessage = useOutgoingMessages(room.id).find(({ state }) => state === 'failed');
  if (failedMessage) {
    return {
      prefix: { label: t('list.notSent'), tone: 'red' },
      text: describeContent(toContentPreview(failedMessage)),
    };
  }
  if (!isDraftEmpty(draft) && !room.isReadOnly) {
    const content = buildMessageContent({ text: draft.text.trim(), attachments: draft.attachments });
    return { prefix: { label: t('list.draft'), tone: 'amber' }, text: describeContent(toContentPreview(content)) };
  }
  return { text: describeLastMessage(room, memberId) };
}

type Props = { room: Patched<RoomView> };

export const RoomRow = memo(function RoomRow({ room }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'sync']);
  const navigation = useNavigation();
  const { chat } = useAccount();
  const { isMuted, setMuted } = useRoomMute(room);
  const { prefix, text } = useRoomPreview(room);
  const { id: roomId, unreadCount } = room;
  const title = getRoomTitle(room);
  const time = formatListTime(room.lastMessageAt);

  function showActions(): void {
    showActionSheet({
      title,
      subtitle: describeRoom(room),
      leading: <RoomAvatar room={room} size={40} />,
      actions: [
        unreadCount > 0 && {
          label: t('list.markRead'),
          icon: CheckCheck,
          onPress: () => chat.markRoomRead(roomId, room.lastSequence),
        },
        {
          label: t(isMuted ? 'list.unmute' : 'list.mute'),
          icon: isMuted ? Bell : BellOff,
          onPress: () => setMuted(!isMuted),
        },
        { label: t('details.title'), icon: Info, onPress: () => navigation.navigate('RoomDetails', { roomId }) },
      ],
    });
  }

  return (
    <ListRow
      aria-label={joinDetails(
        title,
        unreadCount > 0 && t('list.unreadCount', { count: unreadCount }),
        isMuted && t('list.muted'),
        room.isUnsent && t('sync:unsent.badge'),
        prefix?.label,
        text,
        time,
      )}
      title={title}
      subtitle={
        <>
          {prefix && <Span color={prefix.tone}>{`${prefix.label} `}</Span>}
          {text}
        </>
      }
      leading={<RoomAvatar room={room} />}
      meta={time}
      status={
        <View className="flex-row items-center gap-1.5">
          {room.isUnsent && <UnsentBadge />}
          {isMuted && <Icon icon={BellOff} size={16} />}
          <CountBadge count={unreadCount} variant={isMuted ? 'muted' : 'primary'} />
        </View>
      }
      onPress={room.isLocalOnly ? showLocalOnlyToast : () => navigation.navigate('Room', { roomId })}
      onLongPress={room.isLocalOnly ? undefined : showActions}
    />
  );
});

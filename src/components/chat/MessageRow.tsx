import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MemberSummary } from '@/api/generated';
import { describeRoomChange } from '@/lib/chat/chatText';
import type { MessageRowData } from '@/lib/chat/messageRows';
import { formatDayLabel, formatTime } from '@/lib/formatDate';
import { openMemberCard } from '@/navigation/openItem';

import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { MessageBody } from './MessageBody';
import { MessageStatus } from './MessageStatus';
import type { MessageActions } from './useMessageActions';

function DaySeparator({ instant }: { instant: string }): ReactNode {
  return (
    <View className="mt-4 self-center rounded-full bg-fill px-2.5 py-[3px]">
      <Text role="heading" variant="caption" weight="semibold" color="foreground-secondary">
        {formatDayLabel(instant)}
      </Text>
    </View>
  );
}

function UnreadDivider(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View className="mt-3 flex-row items-center gap-2.5 px-4">
      <View className="h-px flex-1 bg-link/30" />
      <Text role="heading" variant="caption" weight="semibold" color="link">
        {t('room.unreadDivider')}
      </Text>
      <View className="h-px flex-1 bg-link/30" />
    </View>
  );
}

function SenderAvatar({ sender }: { sender: MemberSummary }): ReactNode {
  return (
    <Pressable
      role="link"
      aria-label={sender.name}
      onPress={() => openMemberCard(sender.id)}
      className="-m-1.5 p-1.5 active:opacity-70"
    >
      <Avatar member={sender} size={32} />
    </Pressable>
  );
}

type Props = MessageRowData & { isDirect: boolean; isHighlighted: boolean; actions: MessageActions };

function MessageLayout({ message, isOwn, startsGroup, showsStatus, readCount, isDirect, actions }: Props): ReactNode {
  if (message.state === 'sent' && message.roomChange) {
    return (
      <Text variant="caption" color="foreground-muted" className="px-4 text-center">
        {describeRoomChange(message.sender, message.roomChange)}
      </Text>
    );
  }
  const body = (
    <MessageBody
      message={message}
      isOwn={isOwn}
      onLongPress={() => actions.showMenu(message)}
      onQuotePress={actions.showMessage}
    />
  );
  if (isOwn || message.state !== 'sent') {
    return (
      <View className="items-end gap-1 ps-12">
        {body}
        {showsStatus && <MessageStatus message={message} readCount={readCount} isDirect={isDirect} actions={actions} />}
      </View>
    );
  }
  return (
    <View className="flex-row gap-2 pe-7">
      <View className="w-8">{startsGroup && <SenderAvatar sender={message.sender} />}</View>
      <View className="flex-1 items-start gap-1">
        {startsGroup && (
          <View className="max-w-full flex-row gap-1.5">
            <Text variant="caption" weight="semibold" color="foreground-secondary" numberOfLines={1} className="shrink">
              {message.sender.name}
            </Text>
            <Text variant="caption" color="foreground-muted" className="shrink-0">
              {formatTime(message.createdAt)}
            </Text>
          </View>
        )}
        {body}
      </View>
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const { message, startsDay, startsUnread, startsGroup, isHighlighted } = props;
  return (
    <View>
      {startsDay && <DaySeparator instant={message.createdAt} />}
      {startsUnread && <UnreadDivider />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        className={`px-4 ${startsGroup ? 'mt-2' : ''} ${isHighlighted ? 'bg-amber-tint py-2' : 'py-0.5'}`}
      >
        <MessageLayout {...props} />
      </View>
    </View>
  );
});

import { useFocusEffect } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageView } from '@/api/generated';
import { QueryFallback } from '@/layout/QueryFallback';
import { getAvailableData } from '@/layout/queryState';
import { ScrollBody } from '@/layout/ScrollBody';
import { findReadOnlyReason } from '@/lib/chat/chatText';
import { trackEmbeddedItem } from '@/navigation/openItem';
import { useRoom } from '@/services/chat/rooms';
import { useTimelineNavigation } from '@/services/chat/timeline';
import { useTypingReporter } from '@/services/chat/typing';

import { Banner } from '../Banner';
import { ComposerFrame } from './ComposerFrame';
import { MessageComposer, type MessageComposerHandle } from './MessageComposer';
import { MessageEditor } from './MessageEditor';
import { MessagesSkeleton } from './MessagesSkeleton';
import { RoomMessages } from './RoomMessages';
import { TypingIndicator } from './TypingIndicator';
import { useMessageActions } from './useMessageActions';
import { VoicePlaybackProvider } from './VoicePlayback';

type Props = {
  roomId: string;
  /** Opens the room at this message, highlighted. */
  messageId?: string;
};

function RoomConversation({ roomId, messageId }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const roomQuery = useRoom(roomId);
  const room = getAvailableData(roomQuery);
  const readOnlyReason = room && findReadOnlyReason(room);
  const navigation = useTimelineNavigation(roomId, messageId);
  const { jumpTo } = navigation;
  const reportTyping = useTypingReporter(roomId);
  const composerRef = useRef<MessageComposerHandle>(null);
  const [editedMessage, setEditedMessage] = useState<MessageView | null>(null);
  const actions = useMessageActions({
    isReadOnly: readOnlyReason !== undefined,
    onEdit: setEditedMessage,
    onReply: useCallback((message) => {
      setEditedMessage(null);
      composerRef.current?.startReply(message);
    }, []),
    onShowMessage: useCallback((quotedId) => jumpTo({ messageId: quotedId }), [jumpTo]),
  });
  useFocusEffect(useCallback(() => trackEmbeddedItem(roomId), [roomId]));

  if (!room) {
    return (
      <ScrollBody>
        <QueryFallback
          query={roomQuery}
          skeleton={<MessagesSkeleton />}
          errorTitle={t('room.loadError')}
          unavailableTitle={t('room.unavailable')}
        />
      </ScrollBody>
    );
  }
  return (
    <View className="flex-1 border-t border-border">
      <RoomMessages room={room} isRoomCurrent={!roomQuery.isFetching} navigation={navigation} actions={actions} />
      <TypingIndicator roomId={roomId} />
      <ComposerFrame>
        {editedMessage && (
          <MessageEditor
            key={editedMessage.id}
            message={editedMessage}
            memberIds={room.memberIds}
            onClose={() => setEditedMessage(null)}
          />
        )}
        {readOnlyReason ? (
          <Banner tone="gray" icon={Lock} message={readOnlyReason} className="mx-4 my-2.5" />
        ) : (
          <View style={{ display: editedMessage ? 'none' : 'flex' }}>
            <MessageComposer ref={composerRef} room={room} onTyping={reportTyping} onSent={() => jumpTo(null)} />
          </View>
        )}
      </ComposerFrame>
    </View>
  );
}

/** The messages and composer of a room. It fills a `ScreenFrame` that has no footer. */
export function Conversation({ roomId, messageId }: Props): ReactNode {
  return (
    <VoicePlaybackProvider key={`${roomId}:${messageId}`}>
      <RoomConversation roomId={roomId} messageId={messageId} />
    </VoicePlaybackProvider>
  );
}

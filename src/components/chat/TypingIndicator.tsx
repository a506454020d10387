import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeTyping } from '@/lib/chat/chatText';
import { useTypingNames } from '@/services/chat/typing';

import { Text } from '../Text';

type Props = { roomId: string };

/** Keeps its height while empty, so that the messages do not move. */
export function TypingIndicator({ roomId }: Props): ReactNode {
  return (
    <View className="min-h-6 justify-center px-4">
      <Text variant="caption" color="foreground-muted" numberOfLines={1}>
        {describeTyping(useTypingNames(roomId))}
      </Text>
    </View>
  );
}

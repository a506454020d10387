import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '../useBottomInset';

type Props = { children: ReactNode };

/** The bar under the messages. Its home bar inset shrinks as the keyboard covers the home bar. */
export function ComposerFrame({ children }: Props): ReactNode {
  const bottomInset = useBottomInset();
  const { progress } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({ height: bottomInset * (1 - progress.value) }));
  return (
    <View className="border-t border-border bg-surface">
      {children}
      <Animated.View style={insetStyle} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { PageStep } from '@/lib/calendar/views';

const ACTIVATION_DISTANCE = 16;
const PAGE_DISTANCE = 60;
const PAGE_VELOCITY = 600;
const ENTRY_OFFSET = 90;
const FADE_DISTANCE = 240;
const ANIMATION_MS = 200;

type Props = { onPage: (step: PageStep) => void; fillsParent?: boolean; children: ReactNode };

/**
 * Follows a horizontal drag and then asks for the previous or next page, which enters from the opposite side.
 * `children` need keys that differ by page, so that a press that began on one page cannot complete on the next.
 */
export function SwipePager({ onPage, fillsParent = false, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
    opacity: interpolate(Math.abs(offset.get()), [0, FADE_DISTANCE], [1, 0.2], 'clamp'),
  }));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const returnToCenter = withTiming(0, { duration: ANIMATION_MS });
      const isSwipe = Math.abs(translationX) > PAGE_DISTANCE || Math.abs(velocityX) > PAGE_VELOCITY;
      if (!isCompleted || !isSwipe) return offset.set(returnToCenter);
      const step = translationX < 0 ? 1 : -1;
      onPage(step);
      offset.set(withSequence(withTiming(step * ENTRY_OFFSET, { duration: 0 }), returnToCenter));
    });

  const sizeStyle = fillsParent && { flex: 1 };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[sizeStyle, { overflow: 'hidden' }]}>
        <Animated.View style={[sizeStyle, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

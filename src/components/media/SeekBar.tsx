import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '@/lib/formatNumber';
import { clampFraction } from '@/lib/media/geometry';

const ACCESSIBILITY_STEP_SEC = 5;

type Props = { positionSec: number; durationSec: number; onSeek: (positionSec: number) => void };

export function SeekBar({ positionSec, durationSec, onSeek }: Props): ReactNode {
  const { t } = useTranslation('media');
  const [width, setWidth] = useState(1);
  const percent = durationSec > 0 ? clampFraction(positionSec / durationSec) * 100 : 0;

  const seekWithinVideo = (targetSec: number): void => onSeek(Math.min(durationSec, Math.max(0, targetSec)));
  const seekToTouch = ({ x }: { x: number }): void => seekWithinVideo((x / width) * durationSec);
  const dragGesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToTouch).onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekWithinVideo(positionSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 flex-1 justify-center"
      >
        <View className="h-1 flex-row items-center rounded-full bg-white/30">
          <View className="h-1 rounded-full bg-white" style={{ width: `${percent}%` }} />
          <View className="-mx-1.5 h-3 w-3 rounded-full bg-white" />
        </View>
      </View>
    </GestureDetector>
  );
}

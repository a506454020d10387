import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import type { CaptureItem } from '@/lib/media/captureItem';
import type { Point, Size } from '@/lib/media/geometry';
import { extendStroke, isStrokeVisible, normalizePoint, type MarkupTool, type Stroke } from '@/lib/media/markup';

import { EditedPicture } from './EditedPicture';
import { MarkupLayer } from './MarkupLayer';

type Props = { item: CaptureItem; size: Size; tool: MarkupTool; color: string; onStroke: (stroke: Stroke) => void };

export function MarkupCanvas({ item, size, tool, color, onStroke }: Props): ReactNode {
  const { t } = useTranslation('media');
  const [activeStroke, setActiveStroke] = useState<Stroke | null>(null);
  // `locationX` becomes relative to another view once the finger leaves this one, so moves use page coordinates.
  const pageOrigin = useRef<Point>({ x: 0, y: 0 });

  function startStroke({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent): void {
    pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    setActiveStroke({ tool, color, start: normalizePoint({ x: locationX, y: locationY }, size), points: [] });
  }

  function getTouchPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point {
    return normalizePoint({ x: pageX - pageOrigin.current.x, y: pageY - pageOrigin.current.y }, size);
  }

  function continueStroke(event: GestureResponderEvent): void {
    const point = getTouchPoint(event);
    setActiveStroke((stroke) => stroke && extendStroke(stroke, point));
  }

  function finishStroke(event: GestureResponderEvent): void {
    const stroke = activeStroke && extendStroke(activeStroke, getTouchPoint(event));
    if (stroke && isStrokeVisible(stroke)) onStroke(stroke);
    setActiveStroke(null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('markup.canvas')}
      style={size}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={continueStroke}
      onResponderRelease={finishStroke}
      onResponderTerminate={() => setActiveStroke(null)}
    >
      <EditedPicture item={item} size={size} />
      {activeStroke && <MarkupLayer strokes={[activeStroke]} size={size} />}
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/lib/media/geometry';
import { buildStrokePath, getStrokeWidth, type Stroke } from '@/lib/media/markup';

type Props = { strokes: Stroke[]; size: Size };

export function MarkupLayer({ strokes, size }: Props): ReactNode {
  if (strokes.length === 0) return null;
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {strokes.map((stroke, index) => (
        <Path
          key={index}
          d={buildStrokePath(stroke, size)}
          fill="none"
          stroke={stroke.color}
          strokeWidth={getStrokeWidth(size)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

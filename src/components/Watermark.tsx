import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const ROW_COUNT = 9;

type Props = { text: string; opacity?: number };

/** Repeats `text` diagonally over its parent and lets touches through. */
export function Watermark({ text, opacity = 0.25 }: Props): ReactNode {
  const label = (
    <Text
      weight="semibold"
      color="foreground-muted"
      allowFontScaling={false}
      className="shrink -rotate-[24deg] text-center"
    >
      {text}
    </Text>
  );
  return (
    <View
      aria-hidden
      className="absolute inset-0 justify-around overflow-hidden"
      style={{ opacity, pointerEvents: 'none' }}
    >
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className={`flex-row justify-around ${rowIndex % 2 === 0 ? 'pe-16' : 'ps-16'}`}>
          {label}
          {label}
        </View>
      ))}
    </View>
  );
}

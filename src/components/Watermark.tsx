import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const ROW_COUNT = 9;
const OPACITY = 0.17;

type Props = { text: string };

/** Repeats `text` diagonally over its parent and lets touches through. */
export function Watermark({ text }: Props): ReactNode {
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
      testID="watermark"
      className="absolute inset-0 justify-around overflow-hidden"
      style={{ opacity: OPACITY, pointerEvents: 'none' }}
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

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { Text } from '../Text';

type Props = { text: string };

/** A duration or a caption in the bottom corner of a picture. */
export function MediaLabel({ text }: Props): ReactNode {
  return (
    <View className="absolute bottom-1 end-0.5 start-1 flex-row">
      <View className="shrink rounded-lg bg-black/70 px-[5px] py-px">
        <Text
          variant="caption"
          weight="semibold"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

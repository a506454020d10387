import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

type Props = { size?: number };

export function Logo({ size = 72 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={20} fill={colors.primary} />
        <Path d="M48 23a17.5 17.5 0 1 0 0 26" fill="none" stroke={colors.white} strokeWidth={8} strokeLinecap="round" />
        <Circle cx={50} cy={36} r={5.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}

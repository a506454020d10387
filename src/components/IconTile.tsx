import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Icon, type IconComponent } from './Icon';

export type TileAppearance = { icon: IconComponent; tone: Tone };

type Props = { icon: IconComponent; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'blue', size = 40 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[`${tone}-tint`] }}
    >
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}

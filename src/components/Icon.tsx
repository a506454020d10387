import type House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

/** The default export of any `lucide-react-native/icons/*` module. */
export type IconComponent = typeof House;

type Props = { icon: IconComponent; size?: number; color?: ColorName; strokeWidth?: number };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground-muted', strokeWidth = 2 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

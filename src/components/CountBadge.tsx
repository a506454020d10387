import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBadgeCount } from '@/lib/formatNumber';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'white' },
  alert: { className: 'bg-alert', color: 'white' },
  muted: { className: 'bg-fill', color: 'foreground-secondary' },
} as const;

type Props = { count: number; variant?: keyof typeof VARIANTS };

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, variant = 'primary' }: Props): ReactNode {
  if (count <= 0) return null;
  const { className, color } = VARIANTS[variant];
  return (
    <View className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${className}`}>
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

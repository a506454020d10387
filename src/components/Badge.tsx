import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useLineLimit } from '@/theme/useLineLimit';

type Props = { label: string; tone?: Tone; icon?: IconComponent; className?: string };

export function Badge({ label, tone = 'gray', icon, className = '' }: Props): ReactNode {
  const colors = useColors();
  const lineLimit = useLineLimit(1);
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-[20px] px-[9px] py-[3px] ${className}`}
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={lineLimit} className="shrink">
        {label}
      </Text>
    </View>
  );
}

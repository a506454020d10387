import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function Banner({ message, tone = 'amber', icon, action, className = '' }: Props): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-center justify-end gap-x-2 rounded-control px-3 ${isLargeText ? 'flex-wrap' : ''} ${className}`}
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      {icon && <Icon icon={icon} size={16} color={tone} />}
      <Text
        variant="secondary"
        weight="medium"
        color={tone}
        className={`py-[9px] ${isLargeText ? 'w-5/6 grow' : 'flex-1'}`}
      >
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className={`min-h-11 min-w-11 items-end justify-center active:opacity-60 ${isLargeText ? 'pb-[9px]' : ''}`}
        >
          <Text variant="secondary" weight="bold" color={tone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/colors';

import { ComposeError } from './ComposeError';
import { ComposeLabel } from './ComposeLabel';

type Props = {
  label: string;
  /** The current value as display text. With `children`, only screen readers get it. */
  value: string;
  placeholder?: string;
  icon: IconComponent;
  iconColor?: ColorName;
  error?: string;
  onPress: () => void;
  children?: ReactNode;
};

/** A field above the body of a compose screen that opens a picker. */
export function ComposeRow({
  label,
  value,
  placeholder = '',
  icon,
  iconColor,
  error,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <View className={`border-b ${error ? 'border-red' : 'border-border'}`}>
      <Pressable
        role="button"
        aria-label={`${label}, ${value || placeholder}`}
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-2 py-2.5 active:opacity-60"
      >
        <ComposeLabel label={label} />
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          {children || <Text color={value ? 'foreground' : 'foreground-muted'}>{value || placeholder}</Text>}
        </View>
        <Icon icon={icon} color={iconColor} />
      </Pressable>
      <ComposeError message={error} />
    </View>
  );
}

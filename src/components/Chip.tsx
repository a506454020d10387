import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatBadgeCount } from '@/lib/formatNumber';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => void;
  /** `tab` is one of several exclusive filters, `checkbox` an independent toggle and `button` an action. */
  role?: 'tab' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shown after the label unless it is 0. */
  count?: number;
  /** Shows selection as a solid or hollow dot of this color instead of filling the chip. */
  dotColor?: ColorName;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  count = 0,
  dotColor,
}: Props): ReactNode {
  const colors = useColors();
  const isFilled = isSelected && !dotColor;
  const color = isFilled ? 'white' : 'foreground-secondary';
  const outlineClassName = dotColor && !isSelected ? 'border-dashed border-border' : 'border-border bg-surface';
  return (
    <Pressable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-h-11 justify-center py-[5px] active:opacity-70"
    >
      <View
        className={`min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-[13px] py-1 ${isFilled ? 'border-primary bg-primary' : outlineClassName}`}
      >
        {dotColor && (
          <View
            className="h-2 w-2 rounded-full"
            style={{ borderColor: colors[dotColor], borderWidth: isSelected ? 4 : 1 }}
          />
        )}
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="secondary" weight="medium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {count > 0 && (
          <Text variant="secondary" weight="bold" color={isFilled ? 'white' : 'link'}>
            {formatBadgeCount(count)}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

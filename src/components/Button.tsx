import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'white' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  tinted: { className: 'bg-blue-tint', color: 'blue' },
  destructive: { className: 'bg-red-tint', color: 'red' },
  text: { className: '', color: 'link' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  regular: { className: 'min-h-12 gap-2 px-4 py-2', textVariant: 'row', iconSize: 18 },
  small: { className: 'min-h-9 gap-1.5 px-3.5 py-1', textVariant: 'secondary', iconSize: 16 },
} as const;

/** With large text a `flex-1` button is as wide as its label, so that a `flex-wrap` row moves it to the next line. */
const LARGE_TEXT_STYLE = { flexBasis: 'auto' } as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isPill?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of `icon` and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers when it is ambiguous on its own. */
  'aria-label'?: string;
  maxFontSizeMultiplier?: number;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isPill = false,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleName = label,
  maxFontSizeMultiplier,
  className = '',
}: ButtonProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { className: variantClassName, color } = VARIANTS[variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];
  const stateClassName = `${isPill ? 'rounded-full' : 'rounded-control'} ${isDisabled ? 'opacity-40' : ''}`;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-11 justify-center active:opacity-70 ${className}`}
      style={isLargeText ? LARGE_TEXT_STYLE : undefined}
    >
      <View className={`flex-row items-center justify-center ${variantClassName} ${sizeClassName} ${stateClassName}`}>
        {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} size={iconSize} color={color} />}
        <Text
          variant={textVariant}
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink text-center"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
      </View>
    </Pressable>
  );
}

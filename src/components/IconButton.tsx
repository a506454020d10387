import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconComponent } from './Icon';

const VARIANTS = {
  plain: { className: 'h-11 w-11 rounded-full', color: 'foreground' },
  filled: { className: 'h-11 w-11 rounded-full bg-fill', color: 'foreground' },
  primary: { className: 'h-11 w-11 rounded-full bg-primary', color: 'white' },
  outlined: { className: 'h-12 w-12 rounded-control border border-border bg-surface', color: 'foreground' },
} satisfies Record<string, { className: string; color: ColorName }>;

type Props = {
  icon: IconComponent;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  iconSize = 22,
  isDisabled = false,
  className = '',
}: Props): ReactNode {
  const stateClassName = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-60 ${VARIANTS[variant].className} ${stateClassName} ${className}`}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

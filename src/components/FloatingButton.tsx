import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { SHADOWS } from '@/theme/colors';

import { Icon, type IconComponent } from './Icon';
import { useBottomInset } from './useBottomInset';

/** The bottom padding that lets the last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export type FloatingButtonProps = { label: string; onPress: () => void; icon?: IconComponent };

export function FloatingButton({ label, onPress, icon = Plus }: FloatingButtonProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ end: 16, bottom: bottomInset + 16, boxShadow: SHADOWS.floatingButton }}
    >
      <Icon icon={icon} size={26} color="white" />
    </Pressable>
  );
}

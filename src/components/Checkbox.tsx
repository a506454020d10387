import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { Icon } from './Icon';

type MarkProps = { isChecked: boolean };

/** The circle alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: MarkProps): ReactNode {
  const stateClassName = isChecked ? 'border-primary bg-primary' : 'border-foreground-muted';
  return (
    <View className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${stateClassName}`}>
      {isChecked && <Icon icon={Check} size={14} color="white" strokeWidth={3} />}
    </View>
  );
}

type Props = MarkProps & {
  /** What a screen reader announces. */
  label: string;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({ label, isChecked, onChange, isDisabled = false }: Props): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}

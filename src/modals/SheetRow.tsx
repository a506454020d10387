import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckMark } from '@/components/Checkbox';
import { Icon, type IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLineLimit } from '@/theme/useLineLimit';

type Props = {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** An avatar or tile in place of `icon`. */
  leading?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** An action or a choice in a sheet. */
export function SheetRow({
  label,
  description,
  icon,
  leading,
  role = 'button',
  isChecked = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: Props): ReactNode {
  const lineLimit = useLineLimit(2);
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3.5 px-5 py-2 active:bg-fill ${isDisabled ? 'opacity-40' : ''}`}
    >
      {leading ?? (icon && <Icon icon={icon} size={22} color={isDestructive ? 'red' : 'foreground-secondary'} />)}
      <View className="flex-1">
        <Text variant="reading" color={isDestructive ? 'red' : 'foreground'} numberOfLines={lineLimit}>
          {label}
        </Text>
        {description ? (
          <Text variant="secondary" color="foreground-muted">
            {description}
          </Text>
        ) : null}
      </View>
      {role === 'radio' && isChecked && <Icon icon={Check} color="link" strokeWidth={2.5} />}
      {role === 'checkbox' && <CheckMark isChecked={isChecked} />}
    </Pressable>
  );
}

import AtSign from 'lucide-react-native/icons/at-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MemberView } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { MemberChip } from '@/components/members/MemberChip';
import { Text } from '@/components/Text';

const CHIP_STYLES = {
  regular: { color: undefined, className: 'bg-fill' },
  refused: { color: 'red', className: 'bg-red-tint' },
  selected: { color: 'white', className: 'bg-primary' },
} as const;

type Props = {
  address: string;
  member: MemberView | undefined;
  isRefused: boolean;
  isSelected: boolean;
  onRemove: () => void;
};

export function AddressChip({ address, member, isRefused, isSelected, onRemove }: Props): ReactNode {
  const { t } = useTranslation('editor');
  if (member && !isRefused) return <MemberChip member={member} isSelected={isSelected} onRemove={onRemove} />;
  const name = member?.name ?? address;
  const unselectedStyle = isRefused ? CHIP_STYLES.refused : CHIP_STYLES.regular;
  const { color, className } = isSelected ? CHIP_STYLES.selected : unselectedStyle;
  return (
    <Pressable
      role="button"
      aria-label={t('members.remove', { name })}
      onPress={() => onRemove()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View className={`my-0.5 min-h-[30px] flex-row items-center gap-1.5 rounded-[20px] px-2.5 py-1 ${className}`}>
        <Icon icon={isRefused ? CircleAlert : AtSign} size={14} color={color} />
        <Text variant="secondary" weight="medium" color={color} className="min-w-0 shrink">
          {name}
        </Text>
        <Icon icon={X} size={14} color={color} />
      </View>
    </Pressable>
  );
}

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, type AvatarMember } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { member: AvatarMember; isSelected?: boolean; onRemove?: () => void };

export function MemberChip({ member, isSelected, onRemove }: Props): ReactNode {
  const { t } = useTranslation('editor');
  const widthClassName = useIsLargeText() ? 'max-w-[280px]' : 'max-w-[200px]';
  const color = isSelected ? 'white' : undefined;
  const chip = (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full py-[3px] pe-2.5 ps-[3px] ${isSelected ? 'bg-primary' : 'bg-fill'} ${widthClassName}`}
    >
      <Avatar member={member} size={24} />
      <Text variant="secondary" weight="medium" color={color} numberOfLines={1} className="shrink">
        {member.name}
      </Text>
      {onRemove && <Icon icon={X} size={14} color={color} />}
    </View>
  );
  if (!onRemove) return chip;
  return (
    <Pressable
      role="button"
      aria-label={t('members.remove', { name: member.name })}
      onPress={() => onRemove()}
      className="min-h-11 shrink justify-center active:opacity-60"
    >
      {chip}
    </Pressable>
  );
}

import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarMember } from '@/components/Avatar';
import { Icon } from '@/components/Icon';

type Props = { member: AvatarMember | null | undefined };

/** A member's avatar, or the symbol of an outside address. */
export function RecipientAvatar({ member }: Props): ReactNode {
  if (member) return <Avatar member={member} />;
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-fill">
      <Icon icon={AtSign} size={18} />
    </View>
  );
}

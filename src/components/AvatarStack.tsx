import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarMember } from './Avatar';
import { Text } from './Text';

type Props = {
  members: readonly AvatarMember[];
  size?: number;
  maxVisible?: number;
  /** When given, the members that are not shown are counted as "+N". */
  totalCount?: number;
};

export function AvatarStack({ members, size = 28, maxVisible = 3, totalCount = 0 }: Props): ReactNode {
  const visibleMembers = members.slice(0, maxVisible);
  const hiddenCount = totalCount - visibleMembers.length;
  return (
    <View aria-hidden className="flex-row items-center ps-1.5">
      {visibleMembers.map((member) => (
        <View key={member.id} className="-ms-2 rounded-full bg-surface p-0.5">
          <Avatar member={member} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="semibold" color="foreground-muted" className="ms-0.5">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { MemberView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { formatDepartmentPath } from '@/lib/directory/directoryIndex';
import { useDirectory } from '@/services/directory';

export const HEADING_AVATAR_SIZE = 96;

type Props = {
  member: MemberView;
  /** Replaces the plain avatar. */
  avatar?: ReactNode;
};

export function MemberHeading({ member, avatar }: Props): ReactNode {
  const navigation = useNavigation();
  const directory = useDirectory().data;
  const departmentId = member.deptId;
  return (
    <View className="items-center">
      {avatar ?? <Avatar member={member} size={HEADING_AVATAR_SIZE} />}
      <Text selectable role="heading" variant="display" className="mt-3 text-center">
        {member.name}
      </Text>
      {member.title ? (
        <Text selectable color="foreground-secondary" className="mt-1 text-center">
          {member.title}
        </Text>
      ) : null}
      {directory && departmentId ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('DepartmentMembers', { departmentId })}
          className="-my-1 min-h-11 max-w-full justify-center py-[11px] active:opacity-60"
        >
          <Badge tone="blue" label={formatDepartmentPath(directory, departmentId)} />
        </Pressable>
      ) : null}
      {member.status === 'disabled' && <StatusBadge status="disabled" className="mt-1" />}
    </View>
  );
}

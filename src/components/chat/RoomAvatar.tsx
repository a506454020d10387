import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { RoomView } from '@/api/generated';

import { Avatar } from '../Avatar';
import { IconTile } from '../IconTile';

type Props = { room: RoomView; size?: number };

export function RoomAvatar({ room, size = 48 }: Props): ReactNode {
  const [otherMember] = room.titleMembers;
  if (room.kind === 'direct' && otherMember) return <Avatar member={otherMember} size={size} />;
  if (room.kind !== 'project') return <IconTile icon={Users} tone="violet" size={size} />;
  return <IconTile icon={FolderKanban} tone={room.isReadOnly ? 'gray' : 'green'} size={size} />;
}

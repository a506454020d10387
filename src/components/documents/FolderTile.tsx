import Building from 'lucide-react-native/icons/building-2';
import Folder from 'lucide-react-native/icons/folder';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { FolderScope } from '@/api/generated';
import { IconTile, type TileAppearance } from '@/components/IconTile';

const ROOT_APPEARANCES: Record<FolderScope, TileAppearance> = {
  company: { icon: Building, tone: 'blue' },
  department: { icon: Users, tone: 'amber' },
  project: { icon: FolderKanban, tone: 'green' },
  personal: { icon: FolderLock, tone: 'pink' },
};

type Props = { /** Given only for a root folder. */ rootScope?: FolderScope };

export function FolderTile({ rootScope }: Props): ReactNode {
  return rootScope ? <IconTile {...ROOT_APPEARANCES[rootScope]} /> : <IconTile icon={Folder} tone="amber" />;
}

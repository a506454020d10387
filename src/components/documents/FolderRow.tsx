import { memo, type ReactNode } from 'react';

import type { FolderEntryView } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { UnsentBadge } from '@/components/uploads/UnsentBadge';
import type { Patched } from '@/lib/recordPatches';
import { showActionSheet } from '@/modals/showActionSheet';
import { showLocalOnlyToast } from '@/stores/toast';

import { FolderTile } from './FolderTile';
import { useEntryActions } from './useEntryActions';
import { useOpenFolder } from './useOpenFolder';

type Props = { entry: Patched<FolderEntryView>; subtitle: string };

export const FolderRow = memo(function FolderRow({ entry, subtitle }: Props): ReactNode {
  const openFolder = useOpenFolder();
  const actions = useEntryActions(entry);
  const summary = { title: entry.name, subtitle, leading: <FolderTile /> };
  return (
    <ListRow
      {...summary}
      titleLines={2}
      status={entry.isUnsent && <UnsentBadge />}
      hasChevron={!entry.isLocalOnly}
      onPress={entry.isLocalOnly ? showLocalOnlyToast : () => openFolder(entry.id)}
      onLongPress={entry.canManage ? () => showActionSheet({ ...summary, actions }) : undefined}
    />
  );
});

import { memo, type ReactNode } from 'react';

import type { FolderEntryView } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { showActionSheet } from '@/modals/showActionSheet';

import { FolderTile } from './FolderTile';
import { useEntryActions } from './useEntryActions';
import { useOpenFolder } from './useOpenFolder';

type Props = { entry: FolderEntryView; subtitle: string };

export const FolderRow = memo(function FolderRow({ entry, subtitle }: Props): ReactNode {
  const openFolder = useOpenFolder();
  const actions = useEntryActions(entry);
  const summary = { title: entry.name, subtitle, leading: <FolderTile /> };
  return (
    <ListRow
      {...summary}
      titleLines={2}
      hasChevron
      onPress={() => openFolder(entry.id)}
      onLongPress={entry.canManage ? () => showActionSheet({ ...summary, actions }) : undefined}
    />
  );
});

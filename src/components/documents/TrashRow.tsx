import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrashedEntryView } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { UnsentBadge } from '@/components/uploads/UnsentBadge';
import { getRootName } from '@/lib/documents/documentText';
import { addLineBreakOpportunities } from '@/lib/documents/entryNames';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { Patched } from '@/lib/recordPatches';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { useDeleteEntry, useRestoreEntry } from '@/services/documentWrites';

import { FolderTile } from './FolderTile';
import { RowMenuButton } from './RowMenuButton';

type Props = { entry: Patched<TrashedEntryView> };

export const TrashRow = memo(function TrashRow({ entry }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const restoreEntry = useRestoreEntry();
  const deleteEntry = useDeleteEntry();
  const { id, name, file } = entry;
  // The server refuses the thumbnail of a trashed document, like its content.
  const tile = file ? <FileTypeTile file={file} /> : <FolderTile />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('trash.deleteTitle', { name }),
      message: t(file ? 'trash.deleteFileMessage' : 'trash.deleteFolderMessage'),
      confirmLabel: t('trash.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteEntry.mutate(id);
  }

  function showMenu(): void {
    showActionSheet({
      title: addLineBreakOpportunities(name),
      subtitle: t('trash.deletedBy', { name: entry.trashedBy.name }),
      leading: tile,
      actions: [
        { label: t('trash.restore'), icon: RotateCcw, onPress: () => restoreEntry.mutate(entry) },
        !entry.isUnsent && { label: t('trash.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <ListRow
      title={addLineBreakOpportunities(name)}
      titleLines={2}
      subtitle={joinDetails(
        getRootName(entry.scope, entry.rootName),
        t('trash.deletedAt', { time: formatListTime(entry.trashedAt) }),
      )}
      status={entry.isUnsent && <UnsentBadge />}
      leading={tile}
      action={<RowMenuButton name={name} onPress={showMenu} />}
      onPress={showMenu}
    />
  );
});

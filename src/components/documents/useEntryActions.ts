import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { FolderEntryView, FolderView } from '@/api/generated';
import { appendExtension, MAX_ENTRY_NAME_LENGTH, splitEntryName } from '@/lib/documents/entryNames';
import { pickDestinationFolder } from '@/modals/documents/pickDestinationFolder';
import { promptEntryName } from '@/modals/documents/promptEntryName';
import type { SheetAction } from '@/modals/showActionSheet';
import { useMoveEntry, useRenameEntry, useTrashEntry } from '@/services/documentWrites';

/** Returns Rename, Move and Move to trash, or nothing if the member may not manage `entry`. */
export function useEntryActions(entry: FolderEntryView | FolderView, onTrashed?: () => void): SheetAction[] {
  const { t } = useTranslation(['documents', 'common']);
  const renameEntry = useRenameEntry();
  const moveEntry = useMoveEntry();
  const trashEntry = useTrashEntry();
  const { id } = entry;

  function promptNewName(): Promise<void> {
    const { stem, extension } = splitEntryName(entry);
    return promptEntryName({
      title: t('common:actions.rename'),
      initialValue: stem,
      maxLength: MAX_ENTRY_NAME_LENGTH - extension.length,
      saveName: (newStem) => renameEntry.mutateAsync({ id, name: appendExtension(newStem, extension) }),
    });
  }

  async function pickDestination(): Promise<void> {
    const destination = await pickDestinationFolder(entry);
    if (destination) moveEntry.mutate({ entry, destination });
  }

  if (!entry.canManage) return [];
  return [
    { label: t('common:actions.rename'), icon: Pencil, onPress: promptNewName },
    { label: t('move.action'), icon: FolderInput, onPress: pickDestination },
    {
      label: t('trash.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => trashEntry.mutate({ entry, onTrashed }),
    },
  ];
}

import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import type { FolderView } from '@/api/generated';
import { getFolderName } from '@/lib/documents/documentText';
import { MAX_ENTRY_NAME_LENGTH } from '@/lib/documents/entryNames';
import { promptEntryName } from '@/modals/documents/promptEntryName';
import { useAttachmentPicker } from '@/modals/useAttachmentPicker';
import { useCreateFolder } from '@/services/documentWrites';

import type { IconAction } from './iconAction';

type FolderAdditions = { upload: IconAction; newFolder: IconAction };

/** Returns the actions that add to `folder`, or undefined while it is loading or read-only. */
export function useFolderAdditions(folderId: string, folder: FolderView | undefined): FolderAdditions | undefined {
  const { t } = useTranslation(['documents', 'common']);
  const createFolder = useCreateFolder();
  const picker = useAttachmentPicker({
    owner: { type: 'folder', id: folderId, title: folder && getFolderName(folder) },
  });
  if (!folder || folder.isReadOnly) return undefined;

  const promptFolderName = (): Promise<void> =>
    promptEntryName({
      title: t('folder.new'),
      confirmLabel: t('common:actions.create'),
      maxLength: MAX_ENTRY_NAME_LENGTH,
      saveName: (name) => createFolder.mutateAsync({ parent: folder, name }),
    });

  return {
    upload: { label: t('upload.action'), icon: Upload, onPress: picker.openSheet },
    newFolder: { label: t('folder.new'), icon: FolderPlus, onPress: promptFolderName },
  };
}

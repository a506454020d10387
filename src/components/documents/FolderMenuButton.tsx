import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FolderSort, FolderView } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { getFolderName } from '@/lib/documents/documentText';
import { pickOption } from '@/modals/pickOption';
import { type SheetAction, showActionSheet } from '@/modals/showActionSheet';
import { useCloseScreen } from '@/navigation/useCloseScreen';

import { FolderTile } from './FolderTile';
import { useEntryActions } from './useEntryActions';

const SORTS: FolderSort[] = ['name', 'newest', 'largest'];

type Props = {
  folder: FolderView;
  newFolderAction?: SheetAction;
  sort: FolderSort;
  onSortChange: (sort: FolderSort) => void;
};

export function FolderMenuButton({ folder, newFolderAction, sort, onSortChange }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const closeScreen = useCloseScreen();
  const entryActions = useEntryActions(folder, closeScreen);

  async function pickSort(): Promise<void> {
    const options = SORTS.map((value) => ({ value, label: t(`sort.${value}`) }));
    const newSort = await pickOption({ title: t('sort.title'), options, value: sort });
    if (newSort) onSortChange(newSort);
  }

  function showMenu(): void {
    showActionSheet({
      title: getFolderName(folder),
      leading: <FolderTile rootScope={folder.parentId === null ? folder.scope : undefined} />,
      actions: [
        newFolderAction,
        { label: t('sort.title'), description: t(`sort.${sort}`), icon: ArrowUpDown, onPress: pickSort },
        ...entryActions,
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={showMenu} />;
}

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/lib/formatText';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { useToggleBoardArchived } from '@/services/boards/boards';

import { getBoardAppearance } from './boardAppearances';

type Props = {
  board: BoardView;
  /** Replaces the menu button while the list is being reordered. */
  moveButtons?: ReactNode;
};

export function AdminBoardRow({ board, moveButtons }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const toggleArchived = useToggleBoardArchived();
  const details = joinDetails(t(`types.${board.type}.name`), t(`writerRoles.${board.writerRole}`));
  const tile = <IconTile {...getBoardAppearance(board)} />;
  const openForm = (): void => navigation.navigate('BoardEdit', { boardId: board.id });

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('admin.archiveTitle', { name: board.name }),
      message: t('admin.archiveMessage'),
      confirmLabel: t('admin.archive'),
    });
    if (isConfirmed) toggleArchived.mutate(board);
  }

  function showMenu(): void {
    showActionSheet({
      title: board.name,
      subtitle: details,
      leading: tile,
      actions: [
        { label: t('admin.edit'), icon: Pencil, onPress: openForm },
        board.isArchived
          ? { label: t('admin.restore'), icon: ArchiveRestore, onPress: () => toggleArchived.mutate(board) }
          : { label: t('admin.archive'), icon: Archive, onPress: confirmArchive },
      ],
    });
  }

  return (
    <ListRow
      leading={tile}
      title={board.name}
      subtitle={details}
      onPress={openForm}
      action={
        moveButtons || (
          <IconButton
            icon={EllipsisVertical}
            iconSize={20}
            color="foreground-muted"
            label={t('admin.menu', { name: board.name })}
            isDisabled={toggleArchived.isPending}
            onPress={showMenu}
          />
        )
      }
    />
  );
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/api/generated/types.gen';
import { AdminBoardRow } from '@/components/boards/AdminBoardRow';
import { useNoBoardsState } from '@/components/boards/useNoBoardsState';
import { IconButton } from '@/components/IconButton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { moveBoard } from '@/lib/boards/boardRules';
import type { ScreenProps } from '@/navigation/types';
import { useBoards, useReorderBoards } from '@/services/boards/boards';

export function AdminBoardsScreen({ navigation }: ScreenProps<'AdminBoards'>): ReactNode {
  const { t } = useTranslation(['boards', 'common']);
  const { query, boards } = useBoards();
  const reorderBoards = useReorderBoards();
  const emptyState = useNoBoardsState();
  const [isReordering, setIsReordering] = useState(false);
  const activeBoards = boards.filter(({ isArchived }) => !isArchived);
  const canReorder = activeBoards.length > 1;
  const reorderAction = {
    label: t(isReordering ? 'common:actions.done' : 'admin.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  function renderMoveButtons(board: BoardView): ReactNode {
    const index = activeBoards.indexOf(board);
    return (
      <>
        <IconButton
          icon={ArrowUp}
          iconSize={20}
          label={t('admin.moveUp', { name: board.name })}
          isDisabled={index === 0 || reorderBoards.isPending}
          onPress={() => reorderBoards.mutate(moveBoard(activeBoards, board.id, -1))}
        />
        <IconButton
          icon={ArrowDown}
          iconSize={20}
          label={t('admin.moveDown', { name: board.name })}
          isDisabled={index === activeBoards.length - 1 || reorderBoards.isPending}
          onPress={() => reorderBoards.mutate(moveBoard(activeBoards, board.id, 1))}
        />
      </>
    );
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('admin.title')} />}
      floatingButton={
        boards.length > 0 ? { label: t('admin.new'), onPress: () => navigation.navigate('BoardNew') } : undefined
      }
      query={query}
      sections={[
        {
          key: 'active',
          title: t('admin.active'),
          action: canReorder ? reorderAction : undefined,
          items: activeBoards,
        },
        { key: 'archived', title: t('list.archived'), items: boards.filter(({ isArchived }) => isArchived) },
      ]}
      getKey={({ id }) => id}
      renderItem={(board) => (
        <AdminBoardRow
          board={board}
          moveButtons={canReorder && isReordering && !board.isArchived && renderMoveButtons(board)}
        />
      )}
      empty={emptyState}
      errorTitle={t('list.loadError')}
    />
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/api/generated/types.gen';
import { AdminBoardRow } from '@/components/boards/AdminBoardRow';
import { useNoBoardsState } from '@/components/boards/useNoBoardsState';
import { ReorderButtons } from '@/components/ReorderButtons';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { moveId } from '@/lib/idLists';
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
    const boardIds = activeBoards.map(({ id }) => id);
    return (
      <ReorderButtons
        name={board.name}
        index={boardIds.indexOf(board.id)}
        itemCount={boardIds.length}
        isDisabled={reorderBoards.isPending}
        onMove={(newIndex) => reorderBoards.mutate(moveId(boardIds, board.id, newIndex))}
      />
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

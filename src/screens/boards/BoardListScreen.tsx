import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardRow } from '@/components/boards/BoardRow';
import { useNoBoardsState } from '@/components/boards/useNoBoardsState';
import { IconButton } from '@/components/IconButton';
import { SearchButton } from '@/components/search/SearchButton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useBoards } from '@/services/boards/boards';
import { useIsAdmin } from '@/stores/session';

export function BoardListScreen({ navigation }: ScreenProps<'Boards'>): ReactNode {
  const { t } = useTranslation('boards');
  const isAdmin = useIsAdmin();
  const { query, boards } = useBoards();
  const emptyState = useNoBoardsState();
  const actions = (
    <>
      <SearchButton scope="board" />
      {isAdmin && (
        <IconButton icon={Settings} label={t('admin.title')} onPress={() => navigation.navigate('AdminBoards')} />
      )}
    </>
  );
  return (
    <ListScaffold
      header={<ScreenHeader title={t('title')} actions={actions} />}
      query={query}
      sections={[
        { key: 'active', items: boards.filter(({ isArchived }) => !isArchived) },
        { key: 'archived', title: t('list.archived'), items: boards.filter(({ isArchived }) => isArchived) },
      ]}
      getKey={({ id }) => id}
      renderItem={(board) => <BoardRow board={board} />}
      empty={emptyState}
      errorTitle={t('list.loadError')}
    />
  );
}

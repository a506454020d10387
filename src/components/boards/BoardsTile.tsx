import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTile } from '@/components/work/WorkTile';
import { describeNewPosts } from '@/lib/boards/boardRules';
import { useBoards } from '@/services/boards/boards';

import { BOARD_APPEARANCES } from './boardAppearances';

export function BoardsTile(): ReactNode {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const { query, boards } = useBoards();
  const fallbackSummary = query.isLoading ? undefined : t('list.tileHint');
  return (
    <WorkTile
      {...BOARD_APPEARANCES.notice}
      title={t('title')}
      summary={query.data ? describeNewPosts(boards) : fallbackSummary}
      onPress={() => navigation.navigate('Boards')}
    />
  );
}

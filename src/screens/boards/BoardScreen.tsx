import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostList, QUESTION_FILTERS, type QuestionFilter } from '@/components/boards/PostList';
import { SearchButton } from '@/components/search/SearchButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CardsSkeleton } from '@/components/Skeleton';
import { QueryFallback } from '@/layout/QueryFallback';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import type { ScreenProps } from '@/navigation/types';
import { useBoard } from '@/services/boards/boards';

export function BoardScreen({ route, navigation }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation('boards');
  const { boardId } = route.params;
  const query = useBoard(boardId);
  const board = query.data;
  const [filter, setFilter] = useState<QuestionFilter>('all');
  const hasFilters = board?.type === 'qa';
  const startPost = (): void => navigation.navigate('PostEditor', { boardId });

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={board?.name ?? t('board.title')}
          subtitle={board?.description}
          actions={<SearchButton scope="board" />}
        />
      }
      toolbar={
        hasFilters && (
          <SegmentedControl
            options={QUESTION_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      floatingButton={board?.canWrite ? { label: t(`types.${board.type}.write`), onPress: startPost } : undefined}
    >
      {board ? (
        <PostList board={board} filter={hasFilters ? filter : 'all'} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<CardsSkeleton />} errorTitle={t('board.loadError')} />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}

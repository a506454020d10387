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
import { usePostDrafts } from '@/services/boards/drafts';
import { usePosts } from '@/services/boards/posts';

export function BoardScreen({ route, navigation }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation('boards');
  const { boardId } = route.params;
  const query = useBoard(boardId);
  const board = query.data;
  const [questionFilter, setQuestionFilter] = useState<QuestionFilter>('all');
  const hasFilters = board?.type === 'qa';
  const filter = hasFilters ? questionFilter : 'all';
  // Called here, so that the posts load together with the board.
  const postList = usePosts(boardId, filter);
  const drafts = usePostDrafts(boardId);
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
            onChange={setQuestionFilter}
          />
        )
      }
      floatingButton={board?.canWrite ? { label: t(`types.${board.type}.write`), onPress: startPost } : undefined}
    >
      {board ? (
        <PostList board={board} filter={filter} drafts={drafts} {...postList} />
      ) : (
        <ScrollBody>
          <QueryFallback
            query={query}
            skeleton={<CardsSkeleton />}
            errorTitle={t('board.loadError')}
            unavailableTitle={t('board.unavailable')}
          />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}

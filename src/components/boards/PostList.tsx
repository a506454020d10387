import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardType, BoardView, PostSummary } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { CardsSkeleton, RowsSkeleton } from '@/components/Skeleton';
import type { ListSection } from '@/layout/listCells';
import { QueryList } from '@/layout/QueryList';
import type { PostDraftRow } from '@/services/boards/drafts';
import { useMarkBoardRead } from '@/services/boards/readMarks';

import { BOARD_APPEARANCES } from './boardAppearances';
import { GalleryPostCard } from './GalleryPostCard';
import { GeneralPostCard } from './GeneralPostCard';
import { NoticeRow } from './NoticeRow';
import { PostDraftList } from './PostDraftList';
import { QuestionCard } from './QuestionCard';

export const QUESTION_FILTERS = ['all', 'open', 'answered'] as const;
export type QuestionFilter = (typeof QUESTION_FILTERS)[number];

const ROW_COMPONENTS: Record<BoardType, ComponentType<{ post: PostSummary }>> = {
  notice: NoticeRow,
  general: GeneralPostCard,
  gallery: GalleryPostCard,
  qa: QuestionCard,
};

type Props = {
  board: BoardView;
  filter: QuestionFilter;
  query: UseInfiniteQueryResult;
  posts: PostSummary[];
  drafts: PostDraftRow[];
};

export function PostList({ board, filter, query, posts, drafts }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const markBoardRead = useMarkBoardRead(board);
  const isNoticeBoard = board.type === 'notice';
  const PostRow = ROW_COMPONENTS[board.type];
  const sections: ListSection<PostSummary>[] = [
    { key: 'pinned', title: t('post.pinned'), items: posts.filter(({ pinned }) => pinned) },
    {
      key: 'latest',
      title: t('board.latest'),
      items: posts.filter(({ pinned }) => !pinned),
      action:
        !isNoticeBoard && board.newPostCount > 0 ? { label: t('board.markRead'), onPress: markBoardRead } : undefined,
    },
  ];
  const emptyKey = filter === 'all' ? (`types.${board.type}` as const) : (`emptyFilters.${filter}` as const);

  return (
    <QueryList
      query={query}
      sections={sections}
      getKey={({ id }) => id}
      renderItem={(post) => <PostRow post={post} />}
      rowStyle={isNoticeBoard ? 'grouped' : 'cards'}
      skeleton={isNoticeBoard ? <RowsSkeleton /> : <CardsSkeleton />}
      listHeader={
        <>
          {board.isArchived && <Banner tone="gray" icon={Archive} message={t('board.archived')} />}
          <PostDraftList boardId={board.id} drafts={drafts} />
        </>
      }
      errorTitle={t('board.loadError')}
      empty={{
        ...BOARD_APPEARANCES[board.type],
        title: t(`${emptyKey}.emptyTitle`),
        message: t(`${emptyKey}.emptyMessage`),
      }}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Banner } from '@/components/Banner';
import { AnswerThread } from '@/components/boards/AnswerThread';
import { PostArticle } from '@/components/boards/PostArticle';
import { PostComments } from '@/components/boards/PostComments';
import { PostMenuButton } from '@/components/boards/PostMenuButton';
import { ReadStatisticsCard } from '@/components/boards/ReadStatisticsCard';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { getSettledData } from '@/layout/queryState';
import type { ScreenProps } from '@/navigation/types';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useLocalDraftBoardId } from '@/services/boards/drafts';
import { useDeletePost, usePost } from '@/services/boards/posts';
import { useMarkPostRead } from '@/services/boards/readMarks';
import { useComments } from '@/services/comments';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactNode {
  const { t } = useTranslation('boards');
  const { postId } = route.params;
  const scrollRef = useRef<ScrollView>(null);
  const query = usePost(postId);
  const target = { targetType: 'post', targetId: postId } as const;
  const thread = useComments(target);
  const closeScreen = useCloseScreen();
  const deletePost = useDeletePost();

  const markPostRead = useMarkPostRead();
  const shouldMarkRead = useIsFocused() && query.data?.isUnread;
  useEffect(() => {
    if (shouldMarkRead) markPostRead(postId);
  }, [shouldMarkRead, markPostRead, postId]);

  // "Waiting to send" and search also link to posts that are not published yet.
  const settledPost = getSettledData(query);
  const draftBoardId = useLocalDraftBoardId(postId) ?? (settledPost?.isDraft ? settledPost.boardId : undefined);
  useEffect(() => {
    if (draftBoardId) navigation.replace('PostEditor', { boardId: draftBoardId, postId });
  }, [draftBoardId, navigation, postId]);

  return (
    <DetailScaffold
      title={query.data?.board.name ?? t('post.title')}
      query={query}
      scrollRef={scrollRef}
      errorTitle={t('post.loadError')}
      unavailableTitle={t('post.unavailable')}
      renderActions={(post) => <PostMenuButton post={post} onDelete={() => deletePost(post, closeScreen)} />}
      renderFooter={({ board }) =>
        !board.isArchived && (
          <CommentComposer
            target={target}
            placeholder={board.type === 'qa' ? t('answers.placeholder') : undefined}
            onSent={() => scrollRef.current?.scrollToEnd()}
          />
        )
      }
    >
      {(post) => (
        <>
          {post.board.isArchived && <Banner tone="gray" icon={Archive} message={t('board.archived')} />}
          {post.isUnsent && <UnsentChangeBanner />}
          <PostArticle post={post} />
          {post.readStatistics && (
            <ReadStatisticsCard
              {...post.readStatistics}
              onPress={() => navigation.navigate('PostReaders', { postId })}
            />
          )}
          {post.board.type === 'qa' ? (
            <AnswerThread post={post} thread={thread} />
          ) : (
            <PostComments post={post} thread={thread} />
          )}
        </>
      )}
    </DetailScaffold>
  );
}

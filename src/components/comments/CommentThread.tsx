import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Skeleton, SkeletonLine } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useQueryState } from '@/layout/queryState';
import { RetryBanner } from '@/layout/RetryBanner';
import type { CommentThreadData, ThreadComment } from '@/services/comments';

import { CommentRow } from './CommentRow';
import { type CommentMenuOptions, useCommentMenu } from './useCommentMenu';

type Props = CommentMenuOptions & {
  /** From `useComments`. Call it in the screen, so that the comments load together with their record. */
  thread: CommentThreadData;
  emptyText?: string;
  /** Replaces the default row, for example with an answer card. */
  renderComment?: (comment: ThreadComment) => ReactNode;
};

export function CommentThread({
  thread: { comments, query },
  emptyText,
  renderComment,
  ...menuOptions
}: Props): ReactNode {
  const { t } = useTranslation('comments');
  const state = useQueryState(query);
  const showMenu = useCommentMenu(menuOptions);
  const isEmpty = state === 'ready' && comments.length === 0;

  return (
    <View className={renderComment ? 'gap-3' : 'gap-0.5'}>
      {state === 'loading' && comments.length === 0 && (
        <Skeleton>
          <View className="gap-2 py-3">
            <SkeletonLine widthPercent={36} />
            <SkeletonLine widthPercent={82} />
          </View>
        </Skeleton>
      )}
      {state === 'error' && <RetryBanner message={t('loadError')} onRetry={query.refetch} />}
      {(isEmpty || state === 'offline') && (
        <Text variant="secondary" color="foreground-muted" className="py-3">
          {isEmpty ? (emptyText ?? t('empty')) : t('offline')}
        </Text>
      )}
      {query.hasNextPage && (
        <Button
          label={t(query.isFetchNextPageError ? 'retryEarlier' : 'showEarlier')}
          variant="text"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {comments.map((comment) => (
        <Fragment key={comment.id}>
          {renderComment ? (
            renderComment(comment)
          ) : (
            <CommentRow comment={comment} onShowMenu={() => showMenu(comment)} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

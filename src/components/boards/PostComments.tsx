import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostView } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { CommentThread } from '@/components/comments/CommentThread';
import { TitledSection } from '@/components/TitledSection';
import type { CommentThreadData } from '@/services/comments';
import { useIsAdmin } from '@/stores/session';

type Props = { post: PostView; thread: CommentThreadData };

export function PostComments({ post, thread }: Props): ReactNode {
  const { t } = useTranslation(['boards', 'common']);
  const isAdmin = useIsAdmin();
  const commentCount = Math.max(post.commentCount, thread.comments.length);
  return (
    <TitledSection title={commentCount > 0 ? t('common:counts.comments', { count: commentCount }) : t('post.comments')}>
      <Card padding="none" className={`px-3.5 ${thread.comments.length > 0 ? 'pb-3.5' : ''}`}>
        <CommentThread thread={thread} canModerate={isAdmin} isReadOnly={post.board.isArchived} />
      </Card>
    </TitledSection>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostSummary } from '@/api/generated/types.gen';
import { FeedCard } from '@/components/FeedCard';
import { formatDateTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

type Props = { post: PostSummary };

export const GeneralPostCard = memo(function GeneralPostCard({ post }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  return (
    <FeedCard
      item={post}
      details={joinDetails(formatDateTime(post.publishedAt ?? post.createdAt), post.editedAt && t('post.edited'))}
      isUnread={post.isNew}
      mediaCount={post.mediaCount}
      fileCount={post.attachmentCount - post.mediaCount}
      commentCount={post.commentCount}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    />
  );
});

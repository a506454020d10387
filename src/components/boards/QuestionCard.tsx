import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CountLabel } from '@/components/CountLabel';
import { Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { useLineLimit } from '@/theme/useLineLimit';

import { QuestionBadge } from './QuestionBadge';

type Props = { post: PostSummary };

export const QuestionCard = memo(function QuestionCard({ post }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const titleLineLimit = useLineLimit(3);
  const lineLimit = useLineLimit(1);
  return (
    <Card padding="row" className="gap-2" onPress={() => navigation.navigate('PostDetail', { postId: post.id })}>
      <View className="flex-row items-center justify-between">
        <QuestionBadge isAnswered={post.acceptedCommentId !== null} />
        {post.isNew && <UnreadDot />}
      </View>
      <View>
        <Text variant="reading" weight="semibold" numberOfLines={titleLineLimit}>
          {post.title}
        </Text>
        {post.preview ? (
          <Text variant="secondary" color="foreground-secondary" numberOfLines={lineLimit}>
            {post.preview}
          </Text>
        ) : null}
      </View>
      <View className={`flex-row items-center gap-2 ${isLargeText ? 'flex-wrap' : ''}`}>
        <Avatar member={post.author} size={24} />
        <Text
          variant="caption"
          color="foreground-muted"
          numberOfLines={lineLimit}
          className={isLargeText ? 'w-3/4 grow' : 'flex-1'}
        >
          {joinDetails(post.author.name, formatListTime(post.publishedAt ?? post.createdAt))}
        </Text>
        <CountLabel icon={MessageSquare} label={t('counts.answers', { count: post.commentCount })} />
      </View>
    </Card>
  );
});

import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PostView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { RichTextReader } from '@/components/editor/RichTextReader';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { isRichTextEmpty } from '@/lib/richText/html';
import { openMemberCard } from '@/navigation/openItem';

import { QuestionBadge } from './QuestionBadge';

type Props = { post: PostView };

export function PostArticle({ post }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const isQuestion = post.board.type === 'qa';
  return (
    <Card className="gap-2">
      {(isQuestion || post.pinned) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isQuestion && <QuestionBadge isAnswered={post.acceptedCommentId !== null} />}
          {post.pinned && <Badge label={t('post.pinned')} tone="amber" icon={Pin} />}
        </View>
      )}
      <Text role="heading" variant="title" selectable>
        {post.title}
      </Text>
      <Pressable
        role="button"
        onPress={() => openMemberCard(post.authorId)}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Avatar member={post.author} size={36} />
        <View className="flex-1">
          <Text variant="secondary" weight="semibold">
            {post.author.name}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {joinDetails(
              post.departmentName,
              formatDateTime(post.publishedAt ?? post.createdAt),
              post.editedAt && t('post.edited'),
            )}
          </Text>
        </View>
      </Pressable>
      {!isRichTextEmpty(post.body) && (
        // The reader's last block has its own bottom margin.
        <View className="-mb-1.5">
          <RichTextReader html={post.body} />
        </View>
      )}
      <AttachmentGrid attachments={post.attachments} />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostSummary } from '@/api/generated/types.gen';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

import { BOARD_APPEARANCES } from './boardAppearances';

type Props = { post: PostSummary };

export const NoticeRow = memo(function NoticeRow({ post }: Props): ReactNode {
  const { t } = useTranslation(['boards', 'common']);
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <View className="self-start">
          {post.pinned ? <IconTile icon={Pin} tone="amber" /> : <IconTile {...BOARD_APPEARANCES.notice} />}
        </View>
      }
      title={post.title}
      titleLines={2}
      subtitle={post.preview}
      subtitleLines={2}
      trailing={post.isNew && <UnreadDot />}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    >
      <Text variant="caption" color="foreground-muted" className="pt-1">
        {joinDetails(
          post.author.name,
          formatListTime(post.publishedAt ?? post.createdAt),
          post.attachmentCount > 0 && t('common:counts.files', { count: post.attachmentCount }),
          post.commentCount > 0 && t('common:counts.comments', { count: post.commentCount }),
        )}
      </Text>
    </ListRow>
  );
});

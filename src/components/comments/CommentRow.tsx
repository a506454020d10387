import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { MentionText } from '@/components/mentions/MentionText';
import { Text } from '@/components/Text';
import { formatCommentStatus } from '@/lib/comments/commentText';
import type { ThreadComment } from '@/services/comments';

type Props = { comment: ThreadComment; onShowMenu: () => void };

export function CommentRow({ comment, onShowMenu }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const { author, text, mentionLabels } = comment;
  return (
    <View className="flex-row gap-3">
      <View className="pt-3">
        <Avatar member={author} size={32} />
      </View>
      <View className="flex-1">
        <View className="flex-row items-start">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 pb-0.5 pt-3">
            <Text variant="secondary" weight="semibold" className="min-w-0 shrink">
              {author.name}
            </Text>
            <Text variant="caption" color="foreground-muted" className="shrink">
              {formatCommentStatus(comment)}
            </Text>
          </View>
          <IconButton
            icon={Ellipsis}
            iconSize={18}
            color="foreground-muted"
            label={t('menu', { name: author.name })}
            onPress={onShowMenu}
            className="-mb-2.5 -me-3"
          />
        </View>
        <MentionText text={text} mentionLabels={mentionLabels} />
      </View>
    </View>
  );
}

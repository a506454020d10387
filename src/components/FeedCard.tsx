import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachmentView, MemberSummary } from '@/api/generated/types.gen';

import { Avatar } from './Avatar';
import { Card } from './Card';
import { CountLabel } from './CountLabel';
import { ThumbnailRow } from './media/ThumbnailRow';
import { Text } from './Text';
import { UnreadDot } from './UnreadDot';
import { useLineLimit } from '@/theme/useLineLimit';

type Props = {
  item: { author: MemberSummary; title: string; preview: string; thumbnails: AttachmentView[] };
  /** The line under the author's name. */
  details: string;
  isUnread: boolean;
  mediaCount: number;
  fileCount: number;
  commentCount: number;
  onPress: () => void;
};

/** A report or a post in a feed. */
export function FeedCard({ item, details, isUnread, mediaCount, fileCount, commentCount, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const bylineLineLimit = useLineLimit(1);
  const textLineLimit = useLineLimit(2);
  return (
    <Card padding="row" className="gap-2" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar member={item.author} size={36} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={bylineLineLimit}>
            {item.author.name}
          </Text>
          <Text variant="secondary" color="foreground-muted" numberOfLines={bylineLineLimit}>
            {details}
          </Text>
        </View>
        {isUnread && <UnreadDot />}
      </View>
      <View>
        <Text weight="semibold" numberOfLines={textLineLimit}>
          {item.title}
        </Text>
        {item.preview ? (
          <Text variant="secondary" color="foreground-secondary" numberOfLines={textLineLimit}>
            {item.preview}
          </Text>
        ) : null}
      </View>
      <ThumbnailRow attachments={item.thumbnails} mediaCount={mediaCount} />
      {(fileCount > 0 || commentCount > 0) && (
        <View className="flex-row flex-wrap gap-x-3">
          {fileCount > 0 && <CountLabel icon={Paperclip} label={t('counts.files', { count: fileCount })} />}
          {commentCount > 0 && (
            <CountLabel icon={MessageSquare} label={t('counts.comments', { count: commentCount })} />
          )}
        </View>
      )}
    </Card>
  );
}

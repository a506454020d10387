import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachmentView, MemberSummary } from '@/api/generated/types.gen';

import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ThumbnailRow } from './media/ThumbnailRow';
import { Text } from './Text';
import { UnreadDot } from './UnreadDot';

export function CountLabel({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={14} />
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
    </View>
  );
}

type Props = {
  item: { author: MemberSummary; title: string; preview: string; thumbnails: AttachmentView[] };
  /** The line under the author's name. */
  details: string;
  isUnread: boolean;
  mediaCount: number;
  fileLabel: string | false;
  commentLabel: string | false;
  onPress: () => void;
};

/** A report or a post in a feed. */
export function FeedCard({ item, details, isUnread, mediaCount, fileLabel, commentLabel, onPress }: Props): ReactNode {
  return (
    <Card padding="row" className="gap-2" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar member={item.author} size={36} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {item.author.name}
          </Text>
          <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
            {details}
          </Text>
        </View>
        {isUnread && <UnreadDot />}
      </View>
      <View>
        <Text weight="semibold" numberOfLines={2}>
          {item.title}
        </Text>
        {item.preview ? (
          <Text variant="secondary" color="foreground-secondary" numberOfLines={2}>
            {item.preview}
          </Text>
        ) : null}
      </View>
      <ThumbnailRow attachments={item.thumbnails} mediaCount={mediaCount} />
      {fileLabel || commentLabel ? (
        <View className="flex-row gap-3">
          {fileLabel ? <CountLabel icon={Paperclip} label={fileLabel} /> : null}
          {commentLabel ? <CountLabel icon={MessageSquare} label={commentLabel} /> : null}
        </View>
      ) : null}
    </Card>
  );
}

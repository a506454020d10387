import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { AttachmentTile } from '@/components/media/AttachmentTile';
import { useOpenViewer } from '@/components/media/useOpenViewer';
import { UnreadDot } from '@/components/UnreadDot';
import { splitIntoGridRows } from '@/lib/boards/galleryGrid';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useMarkPostRead } from '@/services/boards/readMarks';

/** By the number of tiles in the row. */
const TILE_ASPECT_RATIOS: Record<number, number> = { 1: 16 / 9, 2: 4 / 3, 3: 1 };

type Props = { post: PostSummary };

export const GalleryPostCard = memo(function GalleryPostCard({ post }: Props): ReactNode {
  const { t } = useTranslation(['boards', 'common']);
  const navigation = useNavigation();
  const openViewer = useOpenViewer();
  const markPostRead = useMarkPostRead();
  const rows = splitIntoGridRows(post.thumbnails);
  const tileCount = rows.flat().length;
  const lastTile = post.thumbnails[tileCount - 1];

  function viewFile(fileId: string): void {
    if (post.isNew) markPostRead(post.id);
    openViewer(post.thumbnails, fileId);
  }

  return (
    <Card padding="none">
      <ListRow
        leading={<Avatar member={post.author} size={36} />}
        title={post.title}
        titleLines={2}
        subtitle={joinDetails(
          post.author.name,
          formatListTime(post.publishedAt ?? post.createdAt),
          post.commentCount > 0 && t('common:counts.comments', { count: post.commentCount }),
        )}
        subtitleLines={2}
        trailing={post.isNew && <UnreadDot />}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      />
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1 px-1 pb-1">
          {row.map((file) => (
            <View key={file.id} className="flex-1" style={{ aspectRatio: TILE_ASPECT_RATIOS[row.length] }}>
              <AttachmentTile
                attachment={file}
                isLarge={row.length === 1}
                overflowCount={file === lastTile ? post.thumbnails.length - tileCount : 0}
                onPress={() => viewFile(file.id)}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
});

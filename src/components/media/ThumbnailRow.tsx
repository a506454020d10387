import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachmentView } from '@/api/generated';

import { AttachmentTile } from './AttachmentTile';

const COLUMN_COUNT = 3;

type Props = {
  attachments: AttachmentView[];
  /** The number of photos and videos, when `attachments` holds only the first few. */
  mediaCount?: number;
};

/** The first photos and videos of a list card. It takes no presses of its own. */
export function ThumbnailRow({ attachments, mediaCount }: Props): ReactNode {
  const media = attachments.filter(({ hasPreview }) => hasPreview);
  if (media.length === 0) return null;
  const overflowCount = (mediaCount ?? media.length) - COLUMN_COUNT;
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} className="flex-1" style={{ aspectRatio: 1.45 }}>
          {media[index] && (
            <AttachmentTile attachment={media[index]} overflowCount={index === COLUMN_COUNT - 1 ? overflowCount : 0} />
          )}
        </View>
      ))}
    </View>
  );
}

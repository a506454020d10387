import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { getMediaSize } from '@/lib/media/captureItem';

import { AttachmentTile } from './AttachmentTile';

const MAX_TILE_COUNT = 6;
const MIN_SINGLE_ASPECT_RATIO = 0.8;
const MAX_SINGLE_ASPECT_RATIO = 1.9;

type Props = { media: AttachmentView[]; onPress: (fileId: string) => void; onLongPress?: () => void };

function MosaicRow({ aspectRatio, children }: { aspectRatio: number; children: ReactNode }): ReactNode {
  return (
    <View className="w-full flex-row gap-1.5" style={{ aspectRatio }}>
      {children}
    </View>
  );
}

/** Every row has a fixed aspect ratio, so nothing moves when the pictures load. */
export function MediaMosaic({ media, onPress, onLongPress }: Props): ReactNode {
  const [first] = media;
  if (!first) return null;

  const renderTiles = (startIndex: number, endIndex: number, isLarge = false): ReactNode =>
    media
      .slice(startIndex, endIndex)
      .map((attachment, offset) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          isLarge={isLarge}
          showsCaption
          overflowCount={startIndex + offset === MAX_TILE_COUNT - 1 ? media.length - MAX_TILE_COUNT : 0}
          onPress={() => onPress(attachment.id)}
          onLongPress={onLongPress}
        />
      ));

  if (media.length === 1) {
    const { width, height } = getMediaSize(first);
    const aspectRatio = Math.min(MAX_SINGLE_ASPECT_RATIO, Math.max(MIN_SINGLE_ASPECT_RATIO, width / height));
    return <MosaicRow aspectRatio={aspectRatio}>{renderTiles(0, 1, true)}</MosaicRow>;
  }

  const hasFeaturedTile = media.length === 3 || media.length >= MAX_TILE_COUNT;
  const firstRowCount = hasFeaturedTile ? 3 : 2;
  const secondRowCount = Math.min(media.length, MAX_TILE_COUNT) - firstRowCount;
  return (
    <View className="gap-1.5">
      <MosaicRow aspectRatio={2}>
        {hasFeaturedTile ? (
          <>
            <View className="flex-[2.05]">{renderTiles(0, 1, true)}</View>
            <View className="flex-1 gap-1.5">{renderTiles(1, firstRowCount)}</View>
          </>
        ) : (
          renderTiles(0, firstRowCount)
        )}
      </MosaicRow>
      {secondRowCount > 0 && (
        <MosaicRow aspectRatio={secondRowCount}>{renderTiles(firstRowCount, MAX_TILE_COUNT)}</MosaicRow>
      )}
    </View>
  );
}

import { VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { getAttachmentLabel, type DescribedFile } from '@/lib/media/attachmentText';
import { fitSize, type Size } from '@/lib/media/geometry';

import { MeasuredArea } from './MeasuredArea';

const MAX_ZOOM_SCALE = 4;
const PAGE_GAP = 16;
const SWIPE_DOWN_DISTANCE = 120;

type Props<Item> = {
  items: Item[];
  index: number;
  onIndexChange: (index: number) => void;
  getSize: (item: Item) => Size;
  /** Fills a frame of `size` with the photo, or with the video's poster. */
  renderPicture: (item: Item, size: Size) => ReactNode;
  /** Plays over the current page. */
  player: VideoPlayer | null;
  pageClassName?: string;
  onTap?: () => void;
  onSwipeDown?: () => void;
};

/** Swipes between photos and videos, with pinch and double-tap zoom. It takes every touch, so controls go outside it. */
export function MediaPager<Item extends DescribedFile & { id: string }>({
  items,
  index,
  onIndexChange,
  getSize,
  renderPicture,
  player,
  pageClassName = '',
  onTap,
  onSwipeDown,
}: Props<Item>): ReactNode {
  const { t } = useTranslation('media');
  const galleryRef = useRef<GalleryRefType>(null);
  const currentItem = items[index];

  useEffect(() => galleryRef.current?.setIndex(index), [index]);

  function moveIndex(offset: number): void {
    if (items[index + offset]) onIndexChange(index + offset);
  }

  function handleSwipeDown(): void {
    const isZoomed = galleryRef.current?.getState().scale !== 1;
    if (!isZoomed) onSwipeDown?.();
  }

  return (
    <View
      accessible
      role="img"
      aria-label={currentItem && getAttachmentLabel(currentItem)}
      accessibilityActions={[
        { name: 'next', label: t('viewer.next') },
        { name: 'previous', label: t('viewer.previous') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => moveIndex(nativeEvent.actionName === 'next' ? 1 : -1)}
      className="flex-1"
    >
      <MeasuredArea>
        {(areaSize) => (
          <Gallery
            ref={galleryRef}
            data={items}
            keyExtractor={(item) => item.id}
            initialIndex={index}
            windowSize={3}
            gap={PAGE_GAP}
            maxScale={MAX_ZOOM_SCALE}
            tapOnEdgeToItem={false}
            onIndexChange={onIndexChange}
            onTap={onTap}
            onSwipe={(direction) => direction === 'down' && handleSwipeDown()}
            onPanEnd={({ translationX, translationY }) =>
              translationY > Math.max(SWIPE_DOWN_DISTANCE, Math.abs(translationX)) && handleSwipeDown()
            }
            renderItem={(item) => {
              const size = fitSize(getSize(item), areaSize);
              return (
                <View className={`items-center justify-center overflow-hidden ${pageClassName}`} style={size}>
                  {renderPicture(item, size)}
                  {player && item === currentItem && (
                    // A SurfaceView would not follow the pager's transforms on Android.
                    <VideoView
                      player={player}
                      nativeControls={false}
                      playsInline
                      surfaceType="textureView"
                      allowsVideoFrameAnalysis={false}
                      style={[StyleSheet.absoluteFill, size]}
                    />
                  )}
                </View>
              );
            }}
          />
        )}
      </MeasuredArea>
    </View>
  );
}

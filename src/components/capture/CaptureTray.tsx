import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { formatDuration } from '@/lib/formatNumber';
import { getAttachmentLabel } from '@/lib/media/attachmentText';
import { getRotatedSize, type CaptureItem } from '@/lib/media/captureItem';
import { coverSize } from '@/lib/media/geometry';

import { MediaLabel } from '../media/MediaLabel';
import { EditedPicture } from './EditedPicture';

const THUMBNAIL_SIZE = { width: 52, height: 52 };
const CELL_WIDTH = 60;
const LEADING_CELL_COUNT = 2;

type Props = { items: CaptureItem[]; selectedIndex?: number; isDisabled?: boolean; onSelect: (index: number) => void };

/** Keeps the selected item in view, or the newest one when none is selected. */
export function CaptureTray({ items, selectedIndex, isDisabled, onSelect }: Props): ReactNode {
  const { t } = useTranslation('media');
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = Math.max(0, (selectedIndex ?? items.length) - LEADING_CELL_COUNT) * CELL_WIDTH;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset })}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: 12 }}
    >
      {items.map((item, index) => (
        <Pressable
          key={item.id}
          role="button"
          aria-label={t('review.trayItem', { position: index + 1, label: getAttachmentLabel(item) })}
          disabled={isDisabled}
          onPress={() => onSelect(index)}
          className={`rounded-card border-2 p-0.5 active:opacity-70 ${index === selectedIndex ? 'border-white' : 'border-white/0'}`}
        >
          <View className="items-center justify-center overflow-hidden rounded-control bg-fill" style={THUMBNAIL_SIZE}>
            <EditedPicture item={item} size={coverSize(getRotatedSize(item), THUMBNAIL_SIZE)} />
            {item.kind === 'video' && (
              <MediaLabel text={item.durationSec ? formatDuration(item.durationSec) : t('kinds.video')} />
            )}
            {selectedIndex === undefined && <View className="absolute inset-0 rounded-control border-2 border-white" />}
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

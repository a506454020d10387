import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CaptureItem } from '@/lib/media/captureItem';
import { rotateSize, type Size } from '@/lib/media/geometry';

import { MarkupLayer } from './MarkupLayer';

type Props = { item: CaptureItem; size: Size };

/** A photo with its rotation and markup, or a video's poster. `size` is the size after the rotation. */
export function EditedPicture({ item, size }: Props): ReactNode {
  const { kind, uri, posterUri, rotationDegrees, strokes } = item;
  return (
    <View className="items-center justify-center" style={{ ...size, pointerEvents: 'none' }}>
      <Image
        alt=""
        source={kind === 'image' ? uri : posterUri}
        cachePolicy="none"
        style={{ ...rotateSize(size, rotationDegrees), transform: [{ rotate: `${rotationDegrees}deg` }] }}
      />
      <MarkupLayer strokes={strokes} size={size} />
    </View>
  );
}

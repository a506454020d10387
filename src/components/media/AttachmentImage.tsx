import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { useImageSource } from '@/services/fileSources';

type Props = {
  attachment: AttachmentView;
  /** Draws the display-size image over the thumbnail once it has loaded. */
  isLarge?: boolean;
};

/** Fills its parent with a photo or a video's poster. */
export const AttachmentImage = memo(function AttachmentImage({ attachment, isLarge }: Props): ReactNode {
  const thumbnailSource = useImageSource(attachment, 'thumbnail');
  const displaySource = useImageSource(isLarge ? attachment : null, 'display');
  const sharedProps = {
    alt: '',
    cachePolicy: 'memory-disk',
    recyclingKey: attachment.id,
    style: StyleSheet.absoluteFill,
    transition: 120,
  } as const;
  // The server's display image keeps its full size for zooming. A local original can be too large to draw.
  const isLocalFile = !displaySource?.cacheKey;
  return (
    <>
      <Image
        {...sharedProps}
        source={thumbnailSource}
        placeholder={attachment.blurhash ? { blurhash: attachment.blurhash } : null}
        placeholderContentFit="cover"
      />
      {displaySource && <Image {...sharedProps} source={displaySource} allowDownscaling={isLocalFile} />}
    </>
  );
});

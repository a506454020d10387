import { Image } from 'expo-image';
import type { ImageResult } from 'expo-image-manipulator';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Stroke } from '@/lib/media/markup';
import type { FlattenMarkup } from '@/services/capture/exportPhoto';

import { MarkupLayer } from './MarkupLayer';

const FLATTEN_TIMEOUT_MS = 30_000;

type FlattenJob = {
  photo: ImageResult;
  strokes: Stroke[];
  resolve: (uri: string) => void;
  reject: (error: unknown) => void;
};

/** Lays the photo out at one image pixel per device pixel, so that the snapshot loses no resolution. */
function SnapshotView({ photo, strokes, resolve, reject }: FlattenJob): ReactNode {
  const viewRef = useRef<View>(null);
  const size = { width: photo.width / PixelRatio.get(), height: photo.height / PixelRatio.get() };

  async function captureSnapshot(): Promise<string> {
    // The default iOS renderer returns a blank image for a view that is larger than the screen.
    const location = await captureRef(viewRef, { format: 'jpg', quality: 1, useRenderInContext: true });
    // iOS returns a path, not a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  }

  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={{ ...size, position: 'absolute' }}>
      <Image
        source={photo.uri}
        cachePolicy="none"
        allowDownscaling={false}
        loading="eager"
        style={size}
        onDisplay={() => requestAnimationFrame(() => captureSnapshot().then(resolve, reject))}
        onError={({ error }) => reject(new Error(`The photo to mark up failed to load: ${error}`))}
      />
      <MarkupLayer strokes={strokes} size={size} />
    </View>
  );
}

/** Render `snapshotView` behind an opaque view. */
export function useMarkupFlattener(): { flattenMarkup: FlattenMarkup; snapshotView: ReactNode } {
  const [job, setJob] = useState<FlattenJob | null>(null);

  const flattenMarkup: FlattenMarkup = async (photo, strokes) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        timer = setTimeout(
          () => reject(new Error(`No snapshot within timeoutMs=${FLATTEN_TIMEOUT_MS}`)),
          FLATTEN_TIMEOUT_MS,
        );
        setJob({ photo, strokes, resolve, reject });
      });
    } finally {
      clearTimeout(timer);
      setJob(null);
    }
  };

  return { flattenMarkup, snapshotView: job && <SnapshotView key={job.photo.uri} {...job} /> };
}

import { useEffect, useState } from 'react';

import type { AttachmentView } from '@/api/generated';
import { usePlatform } from '@/platform/PlatformContext';
import type { MediaSource } from '@/platform/transfer';
import { DownloadError, downloadToCache } from '@/sync/downloads';

import { useAccount } from './account';
import { usePlaybackSource } from './fileSources';
import { useUpload } from './uploads';

/** About a minute from the app's camera. It bounds the wait before the first frame. */
const MAX_DOWNLOAD_SIZE_BYTES = 20 * 1024 * 1024;

type DownloadState = { source: MediaSource | null; downloadProgress: number; hasFailed: boolean };

const NOT_DOWNLOADED: DownloadState = { source: null, downloadProgress: 0, hasFailed: false };

/** A small file is downloaded before it plays, and a large one is cached as it streams. Pass null while none plays. */
export function useMediaSource(file: AttachmentView | null): DownloadState & { retry: () => void } {
  const isLocal = useUpload(file?.id ?? '') !== undefined;
  const shouldDownload = file !== null && !isLocal && file.size <= MAX_DOWNLOAD_SIZE_BYTES;
  const download = useCachedCopy(shouldDownload ? file : null);
  const { source, error, retry } = usePlaybackSource(file && !shouldDownload ? file.id : null);
  return shouldDownload ? download : { source, downloadProgress: 0, hasFailed: error !== null, retry };
}

function useCachedCopy(file: AttachmentView | null): DownloadState & { retry: () => void } {
  const platform = usePlatform();
  const { serverUrl, getRequestHeaders } = useAccount();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<DownloadState & { attemptKey: string }>();
  const attemptKey = `${file?.id}:${attemptCount}`;

  useEffect(() => {
    if (!file) return;
    const controller = new AbortController();
    const publishState = (change: Partial<DownloadState>): void => {
      if (!controller.signal.aborted) setResult({ ...NOT_DOWNLOADED, ...change, attemptKey });
    };
    downloadToCache({ platform, serverUrl, getRequestHeaders }, file, {
      signal: controller.signal,
      onProgress: (downloadProgress) => publishState({ downloadProgress }),
    }).then(
      (uri) => publishState({ source: { uri } }),
      (error: unknown) => {
        if (!(error instanceof DownloadError)) platform.crashReporter.recordError(error);
        publishState({ hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [attemptKey, file, getRequestHeaders, platform, serverUrl]);

  return {
    ...(result?.attemptKey === attemptKey ? result : NOT_DOWNLOADED),
    retry: () => setAttemptCount(attemptCount + 1),
  };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AttachmentView } from '@/api/generated';
import { usePlatform } from '@/platform/PlatformContext';
import type { MediaSource } from '@/platform/transfer';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useAccount } from './account';

export type ImageVariant = 'thumbnail' | 'display';

type PlaybackSource = { source: MediaSource | null; error: Error | null; retry: () => void };

function getPreviewPath(file: AttachmentView | string, variant: ImageVariant): string | null {
  if (typeof file === 'string') return `/files/${file}/${variant}`;
  if (!file.hasPreview) return null;
  // The display image is a still.
  return variant === 'display' && file.mime === 'image/gif' ? `/files/${file.id}` : `/files/${file.id}/${variant}`;
}

/**
 * Returns the expo-image source of a photo or of a video's poster: the local file while the upload queue has it, and
 * the server's preview afterwards. `file` can be the id of a photo. Returns null for a file without a picture.
 */
export function useImageSource(
  file: AttachmentView | string | null | undefined,
  variant: ImageVariant,
): ImageSource | null {
  const account = useAccount();
  const { files } = usePlatform();
  const fileId = typeof file === 'string' ? file : file?.id;
  const localPath = useStore(account.uploads.state, (uploads) => {
    const upload = fileId ? uploads[fileId] : undefined;
    return upload?.file.kind === 'image' ? upload.path : upload?.posterPath;
  });
  const isOnServer = useStore(account.uploads.state, () => !!fileId && account.uploads.getStatus([fileId]) === 'ready');
  const remotePath = file && isOnServer ? getPreviewPath(file, variant) : null;

  const localSource = useMemo(() => (localPath ? { uri: files.getUri(localPath) } : null), [files, localPath]);
  const remoteSource = useMemo(() => {
    if (!remotePath) return null;
    // The key leaves out the headers, so that the cache outlives a session.
    return { uri: account.serverUrl + remotePath, headers: account.getRequestHeaders(), cacheKey: remotePath };
  }, [account, remotePath]);
  return localSource ?? remoteSource;
}

/** Resolves the queued file or the stream of `fileId`. Pass null until playback is needed. */
export function usePlaybackSource(fileId: string | null): PlaybackSource {
  const account = useAccount();
  const { files, transfer } = usePlatform();
  const localPath = useStore(account.uploads.state, (uploads) => (fileId ? uploads[fileId]?.path : undefined));
  const localSource = useMemo(() => (localPath ? { uri: files.getUri(localPath) } : null), [files, localPath]);

  const resolveRemoteSource = (): Promise<MediaSource> =>
    transfer.resolvePlaybackSource({
      // On iOS, expo-video reads its cache from the wrong file unless the URL has an extension.
      uri: `${account.serverUrl}/files/${fileId}/stream.mp4`,
      headers: account.getRequestHeaders(),
      useCaching: true,
    });
  const query = useQuery({
    queryKey: ['playbackSource', fileId],
    queryFn: fileId && !localSource ? resolveRemoteSource : skipToken,
    staleTime: 'static',
    meta: MEMORY_ONLY,
  });
  return { source: localSource ?? query.data ?? null, error: query.error, retry: () => void query.refetch() };
}

import { randomUUID } from 'expo-crypto';

import { sanitizeFileName } from '@/lib/media/fileNames';
import { DOWNLOAD_DIRECTORY, type LocalPath } from '@/platform/files';

import type { AccountContext } from './accountModule';
import { runWithStallTimeout } from './stallTimeout';

/** A stored file, or the API `path` of a file that the server generates for each request. */
export type RemoteFile = { name: string; mime: string } & ({ id: string } | { path: string });

type DownloadOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

export class DownloadError extends Error {
  override readonly name = 'DownloadError';

  /** `status` is null when the transfer did not finish. */
  constructor(
    readonly status: number | null,
    cause?: unknown,
  ) {
    super(`The download failed with status=${status}`, { cause });
  }
}

/** Returns the URI of a complete copy in the cache. A stored file never changes, so it is downloaded once. */
export async function downloadToCache(
  context: Pick<AccountContext, 'platform' | 'serverUrl' | 'getRequestHeaders'>,
  remoteFile: RemoteFile,
  { signal, onProgress }: DownloadOptions,
): Promise<string> {
  const { files, transfer } = context.platform;
  const isStoredFile = 'id' in remoteFile;
  const directoryName = isStoredFile ? remoteFile.id : randomUUID();
  const path: LocalPath = `${DOWNLOAD_DIRECTORY}/${directoryName}/${sanitizeFileName(remoteFile.name)}`;
  if ((await files.getSize(path)) !== null) return files.getUri(path);

  const partialPath: LocalPath = `${DOWNLOAD_DIRECTORY}/${randomUUID()}.partial`;
  try {
    const status = await runWithStallTimeout(signal, (transferSignal, markProgress) =>
      transfer.downloadFile({
        url: context.serverUrl + (isStoredFile ? `/files/${remoteFile.id}` : remoteFile.path),
        destination: partialPath,
        headers: context.getRequestHeaders(),
        signal: transferSignal,
        onProgress(receivedBytes, totalBytes) {
          markProgress();
          if (totalBytes > 0) onProgress(receivedBytes / totalBytes);
        },
      }),
    ).catch((error: unknown) => {
      throw new DownloadError(null, error);
    });
    if (status !== 200) throw new DownloadError(status);
    await files.moveFile(files.getUri(partialPath), path);
    return files.getUri(path);
  } finally {
    await files.deletePath(partialPath);
  }
}

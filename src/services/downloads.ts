import type { AxiosInstance } from 'axios';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, isRetryableStatus, parseErrorResponse } from '@/api/errors';
import { i18n } from '@/i18n';
import { usePlatform } from '@/platform/PlatformContext';
import type { NamedFile } from '@/platform/transfer';
import { showErrorToast, showToast } from '@/stores/toast';
import { DownloadError, downloadToCache, type RemoteFile } from '@/sync/downloads';

import { useAccount } from './account';

export type Download = {
  /** From 0 to 1 during a download, otherwise null. */
  progress: number | null;
  isDownloading: boolean;
  openFile(remoteFile: RemoteFile): Promise<void>;
  saveFile(remoteFile: RemoteFile): Promise<void>;
  shareFile(remoteFile: RemoteFile): Promise<void>;
  cancel(): void;
};

async function fetchErrorMessage(
  http: AxiosInstance,
  remoteFile: RemoteFile,
  { status }: DownloadError,
): Promise<string> {
  if (status === null) return i18n.t('uploads:download.interrupted');
  if (status === 403) return i18n.t('uploads:download.forbidden');
  if (status === 404) return i18n.t('uploads:download.unavailable');
  const statusMessage = parseErrorResponse(status, null).message;
  if ('id' in remoteFile || isRetryableStatus(status)) return statusMessage;
  // A native download discards the body of an error response, so a refused export is requested again for its reason.
  return http.get(remoteFile.path).then(() => statusMessage, getErrorMessage);
}

/** Downloads one file at a time and hands it to the system. Failures are shown as toasts; unmounting cancels. */
export function useDownload(): Download {
  const { serverUrl, getRequestHeaders, http, uploads } = useAccount();
  const platform = usePlatform();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function getLocalUri(remoteFile: RemoteFile, signal: AbortSignal): Promise<string> {
    const upload = 'id' in remoteFile ? uploads.state.getState()[remoteFile.id] : undefined;
    if (upload) return platform.files.getUri(upload.path);
    return downloadToCache({ platform, serverUrl, getRequestHeaders }, remoteFile, { signal, onProgress: setProgress });
  }

  async function downloadAndHandle(
    remoteFile: RemoteFile,
    handleFile: (file: NamedFile) => Promise<void>,
    failureMessage: string,
  ): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    try {
      const uri = await getLocalUri(remoteFile, controller.signal).finally(() => {
        controllerRef.current = null;
        setProgress(null);
      });
      await handleFile({ uri, name: remoteFile.name, mime: remoteFile.mime });
    } catch (error) {
      if (controller.signal.aborted) return;
      if (error instanceof DownloadError) return showErrorToast(await fetchErrorMessage(http, remoteFile, error));
      platform.crashReporter.recordError(error);
      showErrorToast(failureMessage);
    }
  }

  async function saveAndConfirm(file: NamedFile): Promise<void> {
    if ((await platform.transfer.saveFile(file)) === 'saved') showToast(i18n.t('uploads:download.saved'));
  }

  return {
    progress,
    isDownloading: progress !== null,
    openFile: (file) => downloadAndHandle(file, platform.transfer.openFile, i18n.t('uploads:download.openFailed')),
    saveFile: (file) => downloadAndHandle(file, saveAndConfirm, i18n.t('uploads:download.saveFailed')),
    shareFile: (file) => downloadAndHandle(file, platform.transfer.shareFile, i18n.t('uploads:download.shareFailed')),
    cancel: () => controllerRef.current?.abort(),
  };
}

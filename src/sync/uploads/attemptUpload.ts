import { isAxiosError } from 'axios';

import { type ApiFailure, isRetryableStatus, parseErrorText, toApiFailure } from '@/api/errors';
import { completeUpload, startUpload } from '@/api/generated';
import { i18n } from '@/i18n';
import type { LocalPath } from '@/platform/files';
import type { UploadRequest, UploadResponse } from '@/platform/transfer';

import type { AccountContext } from '../accountModule';
import { runWithStallTimeout } from '../stallTimeout';
import type { Upload, UploadError } from './upload';

export const CHUNK_DIRECTORY = 'cache/chunks';
const CHUNKED_UPLOAD_THRESHOLD_BYTES = 8 * 1024 * 1024;
// The server joins the chunks and processes the file before it responds.
const COMPLETION_TIMEOUT_MS = 120_000;

export type AttemptFailure = UploadError & { isRetryable: boolean };

type Attempt = {
  context: AccountContext;
  upload: Upload;
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
};

export function isChunkedUpload(upload: Upload): boolean {
  return upload.file.size > CHUNKED_UPLOAD_THRESHOLD_BYTES;
}

/** Makes one attempt to store the file on the server. Returns null on success. */
export async function attemptUpload(attempt: Attempt): Promise<AttemptFailure | null> {
  const { files, crashReporter } = attempt.context.platform;
  try {
    if ((await files.getSize(attempt.upload.path)) === null) {
      return { code: 'local_file_missing', message: i18n.t('uploads:errors.localFileMissing'), isRetryable: false };
    }
    return await (isChunkedUpload(attempt.upload) ? sendChunks(attempt) : sendWholeFile(attempt));
  } catch (error) {
    if (isAxiosError(error)) return error.response ? describeRefusal(toApiFailure(error)) : describeLostConnection();
    crashReporter.recordError(error);
    return { code: 'local_file_unreadable', message: i18n.t('uploads:errors.localFileUnreadable'), isRetryable: false };
  }
}

async function sendWholeFile(attempt: Attempt): Promise<AttemptFailure | null> {
  const { context, upload, onProgress } = attempt;
  const response = await sendRequest(
    attempt,
    { method: 'POST', url: `${context.serverUrl}/files`, source: upload.path, formFields: getFileFields(upload) },
    (fraction) => onProgress(fraction * upload.file.size),
  );
  return checkResponse(context, response, 201);
}

async function sendChunks(attempt: Attempt): Promise<AttemptFailure | null> {
  const { context, upload, signal, onProgress } = attempt;
  const { files } = context.platform;
  const { id, size } = upload.file;
  const requestOptions = { axios: context.http, signal, throwOnError: true } as const;
  const chunkPath: LocalPath = `${CHUNK_DIRECTORY}/${id}`;

  // The server's list is the only record of progress, so the same call starts and resumes an upload.
  const { data: progress } = await startUpload({ ...requestOptions, body: { ...getFileFields(upload), size } });
  const missingChunks = progress.missingChunkIndexes.map((index) => {
    const offset = index * progress.chunkSize;
    return { index, offset, length: Math.min(progress.chunkSize, size - offset) };
  });
  let storedBytes = size - missingChunks.reduce((total, chunk) => total + chunk.length, 0);
  onProgress(storedBytes);

  try {
    for (const chunk of missingChunks) {
      await files.copyRange(upload.path, chunk, chunkPath);
      const response = await sendRequest(
        attempt,
        { method: 'PUT', url: `${context.serverUrl}/uploads/${id}/chunks/${chunk.index}`, source: chunkPath },
        (fraction) => onProgress(storedBytes + fraction * chunk.length),
      );
      const failure = checkResponse(context, response, 204);
      if (failure) return failure;
      storedBytes += chunk.length;
    }
  } finally {
    await files.deletePath(chunkPath);
  }

  await completeUpload({ ...requestOptions, path: { id }, timeout: COMPLETION_TIMEOUT_MS });
  return null;
}

function getFileFields({ file, owner }: Upload): { id: string; name: string; folderId?: string; capturedAt?: string } {
  return {
    id: file.id,
    name: file.name,
    ...(owner.type === 'folder' ? { folderId: owner.id } : {}),
    ...(file.capturedAt ? { capturedAt: file.capturedAt } : {}),
  };
}

/** Returns null if no response arrived: the connection failed, stalled or was aborted. */
function sendRequest(
  { context, signal }: Attempt,
  request: Pick<UploadRequest, 'method' | 'url' | 'source' | 'formFields'>,
  onProgress: (fraction: number) => void,
): Promise<UploadResponse | null> {
  return runWithStallTimeout(signal, (transferSignal, markProgress) =>
    context.platform.transfer.sendFile({
      ...request,
      headers: context.getRequestHeaders(),
      signal: transferSignal,
      onProgress(sentBytes, totalBytes) {
        markProgress();
        if (totalBytes > 0) onProgress(sentBytes / totalBytes);
      },
    }),
  ).catch(() => null);
}

/** Only `expectedStatus` is a success: a captive portal answers every request with 200. */
function checkResponse(
  context: AccountContext,
  response: UploadResponse | null,
  expectedStatus: number,
): AttemptFailure | null {
  if (!response) return describeLostConnection();
  if (response.status === expectedStatus) return null;
  const failure = parseErrorText(response.status, response.body);
  if (response.status === 401) context.reportUnauthorized(failure.code);
  return describeRefusal(failure);
}

function describeRefusal({ status, code, message }: ApiFailure): AttemptFailure {
  // After a 401, the upload continues when the member has signed in again.
  return { code, message, isRetryable: isRetryableStatus(status) || status === 401 };
}

function describeLostConnection(): AttemptFailure {
  return { code: 'connection_lost', message: i18n.t('uploads:errors.connectionLost'), isRetryable: true };
}

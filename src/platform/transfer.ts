import { randomUUID } from 'expo-crypto';
import { Directory, File, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { findUnusedFileName, sanitizeFileName } from '@/lib/media/fileNames';

import { DOWNLOAD_DIRECTORY, getFile, prepareDestination, type LocalPath } from './files';

type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `totalBytes` is not positive when the length is unknown. For multipart, both counts include the framing. */
  onProgress: (transferredBytes: number, totalBytes: number) => void;
};

export type UploadRequest = TransferRequest & {
  method: 'POST' | 'PUT';
  source: LocalPath;
  /** If set, the body is multipart with these fields and a `file` part. Otherwise it is the file's bytes. */
  formFields?: Record<string, string>;
};

export type UploadResponse = { status: number; body: string };
type DownloadRequest = TransferRequest & { destination: LocalPath };
export type MediaSource = { uri: string; headers?: Record<string, string>; useCaching?: boolean };

/** A file on the phone, and the name under which other apps receive it. */
export type NamedFile = { uri: string; name: string; mime: string };

export interface TransferAdapter {
  /** Streams a file from disk. Resolves for every HTTP status; rejects if no response arrives. */
  sendFile(request: UploadRequest): Promise<UploadResponse>;
  /** Resolves with the HTTP status; rejects if the transfer fails, which can leave a partial file. */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Returns a source that expo-video and expo-audio can play. */
  resolvePlaybackSource(source: MediaSource): Promise<MediaSource>;
  /** `delegated` means that a system sheet handled the file and gave its own feedback. */
  saveFile(file: NamedFile): Promise<'saved' | 'cancelled' | 'delegated'>;
  shareFile(file: NamedFile): Promise<void>;
  /** Rejects if no installed app opens the file's type. */
  openFile(file: NamedFile): Promise<void>;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Other apps see the name on disk, so a file with a different name is copied first. */
async function getFileWithName(uri: string, name: string): Promise<File> {
  const file = new File(uri);
  const fileName = sanitizeFileName(name);
  if (file.name === fileName) return file;
  const copy = prepareDestination(`${DOWNLOAD_DIRECTORY}/${randomUUID()}/${fileName}`);
  await file.copy(copy);
  return copy;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

async function shareFile({ uri, name, mime }: NamedFile): Promise<void> {
  const file = await getFileWithName(uri, name);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** On Android a task has a read timeout of 60 seconds. `File.downloadFileAsync` has 10, which a large export exceeds. */
function runDownloadTask({ url, destination, headers, signal, onProgress }: DownloadRequest): Promise<unknown> {
  const task = File.createDownloadTask(url, prepareDestination(destination), {
    headers,
    signal,
    // A background session on iOS waits for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
  });
  return new Promise((resolve, reject) => {
    // Android never settles a task that is cancelled between two reads.
    signal.addEventListener('abort', () => reject(new Error(`The download of url=${url} was aborted`)));
    task.downloadAsync().then(resolve, reject);
  });
}

export function createTransferAdapter(): TransferAdapter {
  return {
    shareFile,

    async sendFile({ url, method, source, formFields, headers, signal, onProgress }) {
      const { status, body } = await getFile(source).upload(url, {
        httpMethod: method,
        uploadType: formFields ? UploadType.MULTIPART : UploadType.BINARY_CONTENT,
        fieldName: 'file',
        parameters: formFields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
      });
      return { status, body };
    },

    async downloadFile(request) {
      try {
        await runDownloadTask(request);
        return 200;
      } catch (error) {
        // expo-file-system reports an HTTP status only in its error message.
        const statusMatch = error instanceof Error ? /HTTP (\d{3})/.exec(error.message) : null;
        if (statusMatch) return Number(statusMatch[1]);
        throw error;
      }
    },

    async resolvePlaybackSource(source) {
      return source;
    },

    async saveFile(namedFile) {
      // The iOS share sheet offers Save Image, Save Video and Save to Files.
      if (Platform.OS === 'ios') {
        await shareFile(namedFile);
        return 'delegated';
      }
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      const existingNames = directory.list().map((entry) => entry.name);
      const unusedName = findUnusedFileName(sanitizeFileName(namedFile.name), existingNames);
      const file = await getFileWithName(namedFile.uri, unusedName);
      await file.copy(directory);
      return 'saved';
    },

    async openFile(namedFile) {
      // The iOS share sheet previews the file and lists the apps that open it.
      if (Platform.OS === 'ios') return shareFile(namedFile);
      const file = await getFileWithName(namedFile.uri, namedFile.name);
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: namedFile.mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    },
  };
}

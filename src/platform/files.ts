import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/**
 * A path relative to the app's container. It can be persisted, unlike a URI: iOS moves the container on every update.
 * The system may purge `cache/` at any time.
 */
export type LocalPath = `documents/${string}` | `cache/${string}`;

type ByteRange = { offset: number; length: number };

export interface FileAdapter {
  /** Moves a file that the camera, the recorder or a picker produced. */
  moveFile(sourceUri: string, destination: LocalPath): Promise<void>;
  copyRange(source: LocalPath, range: ByteRange, destination: LocalPath): Promise<void>;
  getUri(path: LocalPath): string;
  /** Returns the size in bytes of a file or a directory's contents, or null if `path` does not exist. */
  getSize(path: LocalPath): Promise<number | null>;
  /** Deletes a file or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: LocalPath): Promise<void>;
  /** Returns null if `path` does not exist. */
  readText(path: LocalPath): Promise<string | null>;
  writeText(path: LocalPath, text: string): Promise<void>;
  getCacheSize(): Promise<number>;
  /** Deletes downloads, cached images and videos, and the temporary files of the camera, recorder and pickers. */
  clearCache(): Promise<void>;
}

export const DOWNLOAD_DIRECTORY = 'cache/downloads';

// The rest of the cache directory is in use by other libraries: it holds the fonts and the WebView's data.
const MEDIA_CACHE_DIRECTORIES: LocalPath[] = [
  DOWNLOAD_DIRECTORY,
  'cache/Audio',
  'cache/Camera',
  'cache/DocumentPicker',
  'cache/ExpoAudio',
  // expo-video's cache on Android and on iOS. Its `clearVideoCacheAsync` throws while a player exists.
  'cache/ExpoVideoCache',
  'cache/expo-video-cache',
  'cache/ImageManipulator',
  'cache/ImagePicker',
  'cache/Print',
];

function getUri(path: LocalPath): string {
  const [root, ...segments] = path.split('/');
  const uri = Paths.join(root === 'documents' ? Paths.document : Paths.cache, ...segments);
  // `Paths.join` leaves these characters unescaped, and on Android `java.net.URI` rejects them.
  return uri.replace(/[[\]^|]/g, encodeURIComponent);
}

function findEntry(path: LocalPath): File | Directory | null {
  const uri = getUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return null;
  return isDirectory ? new Directory(uri) : new File(uri);
}

export function getFile(path: LocalPath): File {
  return new File(getUri(path));
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDestination(path: LocalPath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createFileAdapter(): FileAdapter {
  return {
    getUri,

    async moveFile(sourceUri, destination) {
      await new File(sourceUri).move(prepareDestination(destination), { overwrite: true });
    },

    // `File.slice` would read the whole file into memory.
    async copyRange(source, { offset, length }, destination) {
      const handle = getFile(source).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        prepareDestination(destination).write(handle.readBytes(length));
      } finally {
        handle.close();
      }
    },

    async getSize(path) {
      return findEntry(path)?.size ?? null;
    },

    async deletePath(path) {
      findEntry(path)?.delete();
    },

    async readText(path) {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },

    async writeText(path, text) {
      prepareDestination(path).write(text);
    },

    async getCacheSize() {
      return Paths.cache.size ?? 0;
    },

    async clearCache() {
      for (const directory of MEDIA_CACHE_DIRECTORIES) findEntry(directory)?.delete();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}

import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CapturedMedia, CaptureItem } from '@/lib/media/captureItem';
import { getFileExtension } from '@/lib/media/fileNames';
import { FileTooLargeError, MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';
import type { LocalPath } from '@/platform/files';

import type { AccountContext, AccountModule } from './accountModule';

const KEY_PREFIX = 'captures/';

/** The URIs in `item` are valid for one launch only, so `load` rebuilds them from the paths. */
type StoredCapture = { item: CaptureItem; path: LocalPath; createdAt: number };

/** Keeps each photo and video on the phone, with its edits, from its capture until it is attached or discarded. */
export interface CaptureStore extends Required<Pick<AccountModule, 'load' | 'countUnsent' | 'erase'>> {
  /** `recoveredItems` are in no open capture screen: the app or the session ended before they were attached. */
  state: StoreApi<{ recoveredItems: CaptureItem[] }>;
  /** Moves the file out of the cache. Rejects with FileTooLargeError. */
  addMedia(media: CapturedMedia): Promise<CaptureItem>;
  saveEdits(item: CaptureItem): void;
  deleteItems(items: CaptureItem[]): void;
  /** Takes the oldest `maxCount` items out of `recoveredItems`. They stay stored. */
  acquireItems(maxCount: number): CaptureItem[];
  /** Puts those of `items` that have not been deleted in `recoveredItems`. */
  releaseItems(items: CaptureItem[]): void;
}

export function createCaptureStore({ memberId, platform, storage }: AccountContext): CaptureStore {
  const { files, video, crashReporter } = platform;
  const rootDirectory: LocalPath = `documents/captures/${memberId}`;
  const state: CaptureStore['state'] = createStore(() => ({ recoveredItems: [] as CaptureItem[] }));
  const capturesById = new Map<string, StoredCapture>();
  let isErased = false;

  const getPosterPath = (id: string): LocalPath => `${rootDirectory}/${id}/poster.jpg`;

  function writeCapture(capture: StoredCapture): Promise<void> {
    capturesById.set(capture.item.id, capture);
    // After a failed write the item can still be attached from the open screen.
    return storage.write(KEY_PREFIX + capture.item.id, capture).catch(crashReporter.recordError);
  }

  async function deleteCapture(id: string): Promise<void> {
    capturesById.delete(id);
    await files.deletePath(`${rootDirectory}/${id}`);
    await storage.remove(KEY_PREFIX + id);
  }

  async function addVideoInfo(item: CaptureItem): Promise<CaptureItem> {
    const videoInfo = await video.readVideoInfo(item.uri);
    await files.moveFile(videoInfo.posterUri, getPosterPath(item.id));
    return { ...item, ...videoInfo, posterUri: files.getUri(getPosterPath(item.id)) };
  }

  async function storeMedia(id: string, media: CapturedMedia): Promise<CaptureItem> {
    const path: LocalPath = `${rootDirectory}/${id}/content${getFileExtension(media.uri)}`;
    await files.moveFile(media.uri, path);
    const sizeBytes = (await files.getSize(path)) ?? 0;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new FileTooLargeError(media.name, sizeBytes);

    const item = { ...media, id, uri: files.getUri(path), sizeBytes, caption: '', rotationDegrees: 0, strokes: [] };
    const capture = { item, path, createdAt: Date.now() };
    await writeCapture(capture);
    if (item.kind === 'image') return item;

    // A video that this phone cannot decode is kept without a poster.
    const videoItem = (await addVideoInfo(item).catch(crashReporter.recordError)) ?? item;
    await writeCapture({ ...capture, item: videoItem });
    return videoItem;
  }

  return {
    state,

    async load() {
      const captures = await storage.readAll<StoredCapture>(KEY_PREFIX);
      captures.sort((first, second) => first.createdAt - second.createdAt);
      for (const { item, path, createdAt } of captures) {
        if ((await files.getSize(path)) === null) {
          // The app ended just after the file had moved to the upload queue.
          await deleteCapture(item.id);
        } else {
          const uris = { uri: files.getUri(path), posterUri: item.posterUri && files.getUri(getPosterPath(item.id)) };
          capturesById.set(item.id, { item: { ...item, ...uris }, path, createdAt });
        }
      }
      state.setState({ recoveredItems: [...capturesById.values()].map(({ item }) => item) });
    },

    countUnsent: () => capturesById.size,

    erase() {
      isErased = true;
      return files.deletePath(rootDirectory);
    },

    async addMedia(media) {
      const id = randomUUID();
      try {
        return await storeMedia(id, media);
      } finally {
        // A recording that a revocation has stopped arrives after `erase`.
        if (isErased || !capturesById.has(id)) await deleteCapture(id);
      }
    },

    saveEdits(item) {
      const capture = capturesById.get(item.id);
      if (capture) void writeCapture({ ...capture, item });
    },

    deleteItems(items) {
      for (const { id } of items) deleteCapture(id).catch(crashReporter.recordError);
      state.setState({ recoveredItems: state.getState().recoveredItems.filter(({ id }) => capturesById.has(id)) });
    },

    acquireItems(maxCount) {
      const { recoveredItems } = state.getState();
      state.setState({ recoveredItems: recoveredItems.slice(maxCount) });
      return recoveredItems.slice(0, maxCount);
    },

    releaseItems(items) {
      const storedItems = items.filter(({ id }) => capturesById.has(id));
      state.setState({ recoveredItems: [...storedItems, ...state.getState().recoveredItems] });
    },
  };
}

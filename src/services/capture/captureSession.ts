import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { CapturedMedia, CaptureItem } from '@/lib/media/captureItem';
import { getFileExtension } from '@/lib/media/fileNames';
import { FileTooLargeError, MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';
import type { PlatformAdapters } from '@/platform/adapters';
import type { LocalPath } from '@/platform/files';
import type { UploadQueue } from '@/sync/uploads/uploadQueue';

import { limitSelection, processEachFile, reportPickerError, type AttachmentRequest } from './attachmentRequest';
import { exportPhoto, type FlattenMarkup } from './exportPhoto';
import { pickLibraryMedia } from './pickers';

type CaptureSessionState = {
  items: CaptureItem[];
  isOriginalQuality: boolean;
  status: 'editing' | 'importing' | 'attaching' | 'attached';
};

/** The photos and videos that have been captured or picked for one request and are not attached yet. */
export type CaptureSession = {
  id: string;
  request: AttachmentRequest;
  store: StoreApi<CaptureSessionState>;
  addMedia(media: CapturedMedia): Promise<void>;
  /** Resolves to the number of items that were added. */
  importFromLibrary(): Promise<number>;
  updateItem(item: CaptureItem): void;
  removeItem(itemId: string): void;
  setOriginalQuality(isOriginalQuality: boolean): void;
  /** Queues every item for upload and passes them to `request.onAttach`. An item that fails stays in the session. */
  attachItems(flattenMarkup: FlattenMarkup): Promise<void>;
  /** Deletes the files that were not attached. */
  closeSession(): void;
};

/** Route params must be serializable, so the capture screen receives only an id. */
const openSessions = new Map<string, CaptureSession>();

export function getCaptureSession(sessionId: string): CaptureSession {
  const session = openSessions.get(sessionId);
  if (!session) throw new Error(`No open capture session has sessionId=${sessionId}`);
  return session;
}

export function openCaptureSession(
  request: AttachmentRequest,
  { files, video, crashReporter }: PlatformAdapters,
  uploads: Pick<UploadQueue, 'addFile'>,
): CaptureSession {
  const sessionId = randomUUID();
  const directory: LocalPath = `cache/Camera/${sessionId}`;
  const store = createStore<CaptureSessionState>(() => ({
    items: [],
    // Documents stores a file unchanged unless the user asks for a smaller one.
    isOriginalQuality: request.owner.type === 'folder',
    status: 'editing',
  }));

  async function addMedia(media: CapturedMedia): Promise<void> {
    const id = randomUUID();
    const path: LocalPath = `${directory}/${id}${getFileExtension(media.uri)}`;
    await files.moveFile(media.uri, path);
    const sizeBytes = (await files.getSize(path)) ?? 0;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new FileTooLargeError(media.name, sizeBytes);

    const uri = files.getUri(path);
    // A video that this phone cannot decode is kept without a poster.
    const videoInfo = media.kind === 'video' && (await video.readVideoInfo(uri).catch(crashReporter.recordError));
    const item = { ...media, ...(videoInfo || {}), id, uri, sizeBytes, caption: '', rotationDegrees: 0, strokes: [] };
    store.setState(({ items }) => ({ items: [...items, item] }));
  }

  async function importFromLibrary(): Promise<number> {
    const freeCount = request.freeCount - store.getState().items.length;
    store.setState({ status: 'importing' });
    const selection = await pickLibraryMedia(freeCount, request.isPhotoOnly).catch((error: unknown) =>
      reportPickerError(error, crashReporter),
    );
    const added = await processEachFile(limitSelection(selection, freeCount), addMedia, crashReporter);
    store.setState({ status: 'editing' });
    return added.length;
  }

  function removeItem(itemId: string): void {
    store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
  }

  async function attachItems(flattenMarkup: FlattenMarkup): Promise<void> {
    const { items, isOriginalQuality, status } = store.getState();
    if (status !== 'editing') return;
    store.setState({ status: 'attaching' });

    const results = await processEachFile(
      items,
      async (item) => {
        const outputPath: LocalPath = `${directory}/${item.id}-export.jpg`;
        const file =
          item.kind === 'image'
            ? await exportPhoto(item, { isOriginalQuality, flattenMarkup, files, outputPath })
            : item;
        const attachment = await uploads.addFile({ ...file, caption: item.caption.trim() }, request.owner);
        return { itemId: item.id, attachment };
      },
      crashReporter,
    );

    if (results.length > 0) request.onAttach(results.map(({ attachment }) => attachment));
    const failedItems = items.filter(({ id }) => !results.some(({ itemId }) => itemId === id));
    store.setState(failedItems.length > 0 ? { status: 'editing', items: failedItems } : { status: 'attached' });
  }

  const session: CaptureSession = {
    id: sessionId,
    request,
    store,
    addMedia,
    importFromLibrary,
    removeItem,
    attachItems,
    updateItem: (item) =>
      store.setState(({ items }) => ({ items: items.map((current) => (current.id === item.id ? item : current)) })),
    setOriginalQuality: (isOriginalQuality) => store.setState({ isOriginalQuality }),
    closeSession() {
      openSessions.delete(sessionId);
      files.deletePath(directory).catch(crashReporter.recordError);
    },
  };
  openSessions.set(sessionId, session);
  return session;
}

import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { CapturedMedia, CaptureItem } from '@/lib/media/captureItem';
import type { LocalPath } from '@/platform/files';
import type { Account } from '@/sync/account';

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
  importRecoveredItems(): void;
  updateItem(item: CaptureItem): void;
  removeItem(itemId: string): void;
  setOriginalQuality(isOriginalQuality: boolean): void;
  /** Queues each item for upload and passes it to `request.onAttach`. An item that fails stays in the session. */
  attachItems(flattenMarkup: FlattenMarkup): Promise<void>;
  discardItems(): void;
  /** Items that were neither attached nor discarded stay on the phone as recovered items. */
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
  { platform, captures, uploads }: Pick<Account, 'platform' | 'captures' | 'uploads'>,
): CaptureSession {
  const { files, crashReporter } = platform;
  const sessionId = randomUUID();
  const exportDirectory: LocalPath = `cache/Camera/${sessionId}`;
  const store = createStore<CaptureSessionState>(() => ({
    items: [],
    // Documents stores a file unchanged unless the user asks for a smaller one.
    isOriginalQuality: request.owner.type === 'folder',
    status: 'editing',
  }));

  let isDiscarded = false;

  async function addMedia(media: CapturedMedia, { isInLibrary } = { isInLibrary: false }): Promise<void> {
    const item = await captures.addMedia(media);
    // An import or a recording can end after the screen has closed.
    const isOpen = openSessions.has(sessionId);
    if (isDiscarded || (isInLibrary && !isOpen)) captures.deleteItems([item]);
    else if (isOpen) store.setState(({ items }) => ({ items: [...items, item] }));
    else captures.releaseItems([item]);
  }

  async function importFromLibrary(): Promise<number> {
    const freeCount = request.freeCount - store.getState().items.length;
    store.setState({ status: 'importing' });
    const selection = await pickLibraryMedia(freeCount, request.isPhotoOnly).catch((error: unknown) =>
      reportPickerError(error, crashReporter),
    );
    const importMedia = (media: CapturedMedia): Promise<void> => addMedia(media, { isInLibrary: true });
    const added = await processEachFile(limitSelection(selection, freeCount), importMedia, crashReporter);
    store.setState({ status: 'editing' });
    return added.length;
  }

  function removeItem(itemId: string): void {
    captures.deleteItems(store.getState().items.filter(({ id }) => id === itemId));
    store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
  }

  async function attachItems(flattenMarkup: FlattenMarkup): Promise<void> {
    const { items, isOriginalQuality, status } = store.getState();
    if (status !== 'editing') return;
    store.setState({ status: 'attaching' });

    const attachedItems = await processEachFile(
      items,
      async (item) => {
        const outputPath: LocalPath = `${exportDirectory}/${item.id}.jpg`;
        const file =
          item.kind === 'image'
            ? await exportPhoto(item, { isOriginalQuality, flattenMarkup, files, outputPath })
            : item;
        const attachment = await uploads.addFile({ ...file, caption: item.caption.trim() }, request.owner);
        // If the app ends midway, each item is either in its owner or still in `captures`.
        request.onAttach?.([attachment]);
        captures.deleteItems([item]);
        return item;
      },
      crashReporter,
    );

    const failedItems = items.filter((item) => !attachedItems.includes(item));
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
    importRecoveredItems: () => store.setState({ items: captures.acquireItems(request.freeCount) }),
    updateItem(item) {
      store.setState(({ items }) => ({ items: items.map((current) => (current.id === item.id ? item : current)) }));
      captures.saveEdits(item);
    },
    setOriginalQuality: (isOriginalQuality) => store.setState({ isOriginalQuality }),
    discardItems() {
      isDiscarded = true;
      captures.deleteItems(store.getState().items);
    },
    closeSession() {
      openSessions.delete(sessionId);
      captures.releaseItems(store.getState().items);
      files.deletePath(exportDirectory).catch(crashReporter.recordError);
    },
  };
  openSessions.set(sessionId, session);
  return session;
}

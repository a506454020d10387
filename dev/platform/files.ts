import type { FileAdapter, LocalPath } from '@/platform/files';

const STORE_NAME = 'files';

type Entry = { blob: Blob; uri: string };

export type BrowserFileAdapter = FileAdapter & {
  readBlob(path: LocalPath): Promise<Blob>;
  writeBlob(path: LocalPath, blob: Blob): Promise<void>;
};

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Stores files in IndexedDB, so that they survive a reload as the phone's files survive a restart. */
export function createBrowserFileAdapter(): BrowserFileAdapter {
  // A Blob is a handle, not the bytes. Holding all of them lets `getUri` be synchronous, as on the phone.
  const entries = new Map<string, Entry>();
  const databasePromise = openDatabase();

  async function openDatabase(): Promise<IDBDatabase> {
    const request = indexedDB.open('crewday-files');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    const database = await awaitRequest(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    const rows = await awaitRequest<{ path: string; blob: Blob }[]>(store.getAll());
    for (const { path, blob } of rows) entries.set(path, { blob, uri: URL.createObjectURL(blob) });
    return database;
  }

  async function commitChange(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    const transaction = (await databasePromise).transaction(STORE_NAME, 'readwrite');
    applyChange(transaction.objectStore(STORE_NAME));
    await new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function findEntries(path: string): Promise<[string, Entry][]> {
    await databasePromise;
    return [...entries].filter(([entryPath]) => entryPath === path || entryPath.startsWith(`${path}/`));
  }

  async function getSize(path: string): Promise<number | null> {
    const matches = await findEntries(path);
    return matches.length === 0 ? null : matches.reduce((total, [, { blob }]) => total + blob.size, 0);
  }

  async function deletePath(path: string): Promise<void> {
    for (const [entryPath] of await findEntries(path)) {
      await commitChange((store) => store.delete(entryPath));
      entries.delete(entryPath);
    }
  }

  async function readBlob(path: LocalPath): Promise<Blob> {
    await databasePromise;
    const entry = entries.get(path);
    if (!entry) throw new Error(`No file at path=${path}`);
    return entry.blob;
  }

  async function writeBlob(path: LocalPath, blob: Blob): Promise<void> {
    await commitChange((store) => store.put({ path, blob }));
    entries.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  return {
    readBlob,
    writeBlob,
    getSize,
    deletePath,
    getUri: (path) => entries.get(path)?.uri ?? `blob:missing/${path}`,
    moveFile: async (sourceUri, destination) => writeBlob(destination, await (await fetch(sourceUri)).blob()),
    copyRange: async (source, { offset, length }, destination) =>
      writeBlob(destination, (await readBlob(source)).slice(offset, offset + length)),
    readText: async (path) => ((await getSize(path)) === null ? null : (await readBlob(path)).text()),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    getCacheSize: async () => (await getSize('cache')) ?? 0,
    clearCache: () => deletePath('cache'),
  };
}

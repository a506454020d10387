import type { FileAdapter } from '@/platform/files';
import type { TransferAdapter, UploadRequest } from '@/platform/transfer';

const DEFAULT_FILE_SIZE = 1000;

/** Keeps sizes and text in memory. `moveFile` takes the size from its source: `file:///clip.mp4?size=9000000`. */
export function createFakeFileAdapter(): FileAdapter {
  const entries = new Map<string, { size: number; text?: string }>();
  const findPaths = (path: string) => [...entries.keys()].filter((key) => `${key}/`.startsWith(`${path}/`));
  const sumSizes = (path: string) => findPaths(path).reduce((total, key) => total + entries.get(key)!.size, 0);
  const deletePath = async (path: string) => findPaths(path).forEach((key) => entries.delete(key));

  return {
    deletePath,
    async moveFile(sourceUri, destination) {
      entries.set(destination, { size: Number(/size=(\d+)/.exec(sourceUri)?.[1] ?? DEFAULT_FILE_SIZE) });
    },
    copyRange: async (_source, range, destination) => void entries.set(destination, { size: range.length }),
    getUri: (path) => `file:///${path}`,
    getSize: async (path) => (findPaths(path).length > 0 ? sumSizes(path) : null),
    readText: async (path) => entries.get(path)?.text ?? null,
    writeText: async (path, text) => void entries.set(path, { size: text.length, text }),
    getCacheSize: async () => sumSizes('cache'),
    clearCache: () => deletePath('cache'),
  };
}

type FakeUpload = UploadRequest & {
  respond(status: number, body?: string | object): void;
  dropConnection(): void;
};

export type FakeTransferAdapter = TransferAdapter & { uploads: FakeUpload[] };

/** Records each upload in `uploads`, where it stays in flight until the test ends it. */
export function createFakeTransferAdapter(): FakeTransferAdapter {
  const uploads: FakeUpload[] = [];
  return {
    uploads,
    sendFile: (request) =>
      new Promise((resolve, reject) => {
        const rejectAsAborted = () => reject(new Error('The upload was aborted'));
        if (request.signal.aborted) return rejectAsAborted();
        request.signal.addEventListener('abort', rejectAsAborted);
        uploads.push({
          ...request,
          respond: (status, body = '') =>
            resolve({ status, body: typeof body === 'string' ? body : JSON.stringify(body) }),
          dropConnection: () => reject(new Error('The connection was reset')),
        });
      }),
    downloadFile: jest.fn(async () => 200),
    resolvePlaybackSource: async (source) => source,
    saveFile: jest.fn(async () => 'saved' as const),
    shareFile: jest.fn(async () => {}),
    openFile: jest.fn(async () => {}),
  };
}

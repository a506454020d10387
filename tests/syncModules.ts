import { onlineManager, QueryClient } from '@tanstack/react-query';

import { buildRequestHeaders, createHttpClient } from '@/api/http';
import { type AccountContext, combineModules } from '@/sync/accountModule';
import type { DraftKind } from '@/sync/drafts/draft';
import { createDraftStore } from '@/sync/drafts/draftStore';
import { createSocketClient } from '@/sync/socket/socketClient';
import { createJsonStorage } from '@/sync/storage';
import { createWriteQueue } from '@/sync/writes/writeQueue';

import { createFakeAdapters } from './fakeAdapters';

/** An upload queue whose transfers finish when the test says so. */
export function createFakeUploads() {
  const stateById = new Map<string, 'pending' | 'ready'>();
  const listeners = new Set<() => void>();
  function setUploadState(fileId: string, state: 'pending' | 'ready'): void {
    stateById.set(fileId, state);
    for (const listener of listeners) listener();
  }
  return {
    startUpload: (fileId: string) => setUploadState(fileId, 'pending'),
    finishUpload: (fileId: string) => setUploadState(fileId, 'ready'),
    hasLocalFile: (fileId: string) => stateById.has(fileId),
    getStatus: (fileIds: string[]) =>
      fileIds.some((id) => stateById.get(id) === 'pending') ? ('pending' as const) : ('ready' as const),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    removeUploads: async (fileIds: string[]) => fileIds.forEach((id) => stateById.delete(id)),
    async reuploadFiles(fileIds: string[]) {
      const hasAllFiles = fileIds.every((id) => stateById.has(id));
      if (hasAllFiles) fileIds.forEach((id) => setUploadState(id, 'pending'));
      return hasAllFiles;
    },
  };
}

let stopModules: (() => void) | undefined;

afterEach(() => stopModules?.());
beforeEach(() => onlineManager.setOnline(true));

/** Starts the write queue, drafts and socket without a session. A second call is a kill and a relaunch. */
export async function startSyncModules(uploads = createFakeUploads(), kinds: DraftKind[] = []) {
  stopModules?.();
  const serverUrl = 'https://crewday.test';
  const context: AccountContext = {
    memberId: 'member-1',
    platform: createFakeAdapters(),
    storage: createJsonStorage('member/member-1'),
    queryClient: new QueryClient(),
    serverUrl,
    http: createHttpClient(serverUrl),
    getRequestHeaders: buildRequestHeaders,
    reportUnauthorized: jest.fn(),
  };
  const socket = createSocketClient(context, 'wss://crewday.test/ws');
  const writeQueue = createWriteQueue(context, uploads);
  const drafts = createDraftStore(context, { writeQueue, uploads, socket, kinds });
  const modules = combineModules(context.platform.crashReporter, [writeQueue, drafts, socket]);
  await modules.load();
  modules.start();
  const unsubscribe = onlineManager.subscribe(() => void modules.flush());
  stopModules = () => {
    unsubscribe();
    modules.stop();
    context.storage.close();
    context.queryClient.clear();
  };
  return { context, socket, writeQueue, drafts, uploads };
}

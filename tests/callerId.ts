import type { CallerIdAccess, CallerIdAdapter, StoredCallerDirectory } from '@/platform/callerId';

import storedDirectory from '../modules/caller-id/tests/storedDirectory.json';
import { startSignedInEngine } from './engine';
import { createFakeAdapters } from './fakeAdapters';
import { installFakeServer } from './fakeServer';

/** The document that the Kotlin tests parse. */
export const STORED_DIRECTORY: StoredCallerDirectory = storedDirectory;

const { callers, internationalPrefixPattern } = STORED_DIRECTORY;
export const CALLER_DIRECTORY = { callers, internationalPrefixPattern };

function createFakeCallerIdAdapter() {
  const state: { access: CallerIdAccess; directory: StoredCallerDirectory | null } = {
    access: { hasScreeningRole: false, canDrawOverlays: false },
    directory: null,
  };
  const adapter = {
    getAccess: async () => ({ ...state.access }),
    requestScreeningRole: jest.fn(async (): Promise<boolean> => {
      state.access.hasScreeningRole = true;
      return true;
    }),
    openRoleSettings: jest.fn(async () => {}),
    openOverlaySettings: jest.fn(async () => {
      state.access.canDrawOverlays = true;
    }),
    async writeDirectory(directory) {
      state.directory = directory;
    },
    async deleteDirectory() {
      state.directory = null;
    },
  } satisfies CallerIdAdapter;
  return { ...adapter, state };
}

export async function startEngineWithCallerId(adapters: Parameters<typeof createFakeAdapters>[0] = {}) {
  const callerId = createFakeCallerIdAdapter();
  const server = installFakeServer();
  server.on('GET /caller-directory', () => CALLER_DIRECTORY);
  const app = await startSignedInEngine({ server, platform: createFakeAdapters({ ...adapters, callerId }) });
  return { ...app, callerId };
}

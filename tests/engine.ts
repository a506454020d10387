import { focusManager, onlineManager } from '@tanstack/react-query';

import type { PlatformAdapters } from '@/platform/adapters';
import { type Profile, useSessionStore } from '@/stores/session';
import { dismissToast } from '@/stores/toast';
import type { Account } from '@/sync/account';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';

import { createFakeAdapters } from './fakeAdapters';
import { type FakeServer, installFakeServer } from './fakeServer';
import { buildProfile } from './profile';

export const SERVER_URL = 'https://crewday.test';
export const CREDENTIALS = { serverUrl: SERVER_URL, companyCode: 'HARBOR', loginId: 'jun', password: 'password-1' };

export type TestApp = { engine: SyncEngine; server: FakeServer; platform: PlatformAdapters };
export type SignedInApp = TestApp & { account: Account };

type Options = {
  server?: FakeServer;
  platform?: PlatformAdapters;
  /** The build's server address. An empty string is a build without one. */
  serverUrl?: string;
};

let runningEngine: SyncEngine | undefined;

export const setOnline = (isOnline: boolean) => onlineManager.setOnline(isOnline);
export const setForeground = (isForeground: boolean) => focusManager.setFocused(isForeground);

function stopEngine(): void {
  runningEngine?.stop();
  runningEngine = undefined;
}

afterEach(stopEngine);
beforeEach(() => {
  setOnline(true);
  dismissToast();
});

/** Launches the real engine on fake adapters and a fake server. An engine that is running is stopped first. */
export async function startEngine(options: Options = {}): Promise<TestApp> {
  const { server = installFakeServer(), platform = createFakeAdapters(), serverUrl = SERVER_URL } = options;
  stopEngine();
  useSessionStore.setState(useSessionStore.getInitialState());
  const engine = createSyncEngine(platform, serverUrl);
  runningEngine = engine;
  engine.start();
  await engine.restoreSession();
  return { engine, server, platform };
}

/** Makes `server` answer any sign-in with `profile` and `token`. */
export function acceptSignIn(server: FakeServer, profile: Profile = buildProfile(), token = 'token-1'): void {
  server.on('POST /auth/sign-in', () => ({ state: 'approved', token, ...profile }));
  server.on('GET /me', () => profile);
  server.on('POST /auth/sign-out', () => null);
}

export function requireAccount(app: TestApp): SignedInApp {
  const account = app.engine.getAccount();
  if (!account) throw new Error(`No account is open: status=${useSessionStore.getState().status}`);
  return { ...app, account };
}

export async function startSignedInEngine(options: Options & { profile?: Profile } = {}): Promise<SignedInApp> {
  const app = await startEngine(options);
  acceptSignIn(app.server, options.profile);
  await app.engine.signIn(CREDENTIALS);
  return requireAccount(app);
}

/** Kills the app and launches it again with the same storage and server. */
export async function restartEngine({ server, platform }: TestApp): Promise<SignedInApp> {
  return requireAccount(await startEngine({ server, platform }));
}

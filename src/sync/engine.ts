import { focusManager } from '@tanstack/react-query';

import { normalizeServerUrl } from '@/api/serverUrl';
import type { PlatformAdapters } from '@/platform/adapters';
import { loadPreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { observeDeviceState } from './deviceState';
import { createSessionManager, type SessionManager } from './session/sessionManager';

/** The app's data layer. It needs no React, so the background task uses the same instance as the screens. */
export interface SyncEngine extends SessionManager {
  platform: PlatformAdapters;
  /** The server address of this build. Without one, the sign-in screen asks for it. */
  serverUrl: string | null;
  /** Restores the session and registers the background task. The entry module calls it once. */
  start(): void;
  stop(): void;
}

export function createSyncEngine(platform: PlatformAdapters, serverUrl: string | undefined): SyncEngine {
  const { recordError } = platform.crashReporter;
  const sessionManager = createSessionManager(platform);
  let unsubscribers: (() => void)[] = [];

  function restoreSession(): void {
    sessionManager.restoreSession().catch((error) => {
      recordError(error);
      // Nothing is erased: the next launch, or the same member's next sign-in, finds the stored data.
      if (focusManager.isFocused()) useSessionStore.setState({ status: 'signedOut' });
    });
  }

  async function runBackgroundSync(): Promise<void> {
    await loadPreferences();
    await sessionManager.restoreSession();
    await sessionManager.getAccount()?.flush();
  }

  return {
    ...sessionManager,
    platform,
    serverUrl: serverUrl ? normalizeServerUrl(serverUrl) : null,
    start() {
      // A background launch on a locked phone cannot read the token, so the foreground tries again.
      unsubscribers = [observeDeviceState(), focusManager.subscribe(restoreSession)];
      restoreSession();
      platform.backgroundTask.registerTask(runBackgroundSync).catch(recordError);
    },
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      sessionManager.getAccount()?.close();
    },
  };
}

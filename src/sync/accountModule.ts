import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { PlatformAdapters } from '@/platform/adapters';
import type { CrashReporterAdapter } from '@/platform/crashReporter';

import type { JsonStorage } from './storage';

/** What a module may use. All of it belongs to one session of one member. */
export interface AccountContext {
  memberId: string;
  platform: PlatformAdapters;
  /** The member's values. They survive an expired session and are erased at sign-out. */
  storage: JsonStorage;
  queryClient: QueryClient;
  serverUrl: string;
  /** Pass it as the `axios` option of a generated call to bind the call to this session. */
  http: AxiosInstance;
  /** Authorization and Accept-Language, for a request that does not use `http`. */
  getRequestHeaders(): Record<string, string>;
  /** Reports the error code of a 401 response to a request that does not use `http`. */
  reportUnauthorized(code: string): void;
}

/** A part of the app that lives as long as a session. Each sign-in creates a new instance. */
export interface AccountModule {
  /** Reads stored state. Called once, before `start` and before any screen. */
  load?(): Promise<void>;
  /** Starts timers, subscriptions and network use. Called at most once. */
  start?(): void;
  /** Undoes `start` when the session expires or ends. */
  stop?(): void;
  /** Sends what can be sent now, and resolves when nothing is in flight. The background task calls it. */
  flush?(): Promise<void>;
  /** Counts the items that signing out would lose. */
  countUnsent?(): number;
  /** Deletes the member's data outside `AccountContext.storage`. */
  erase?(): Promise<void>;
}

/** Builds the `start` and `stop` of a module from a function that subscribes and returns the unsubscribe functions. */
export function manageSubscriptions(subscribe: () => (() => void)[]): Required<Pick<AccountModule, 'start' | 'stop'>> {
  let unsubscribers: (() => void)[] = [];
  return {
    start() {
      unsubscribers = subscribe();
    },
    stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
    },
  };
}

/** Drives `modules` as one. A module that fails to flush or erase is reported and does not block the others. */
export function combineModules(crashReporter: CrashReporterAdapter, modules: AccountModule[]): Required<AccountModule> {
  let state: 'created' | 'started' | 'stopped' = 'created';
  return {
    async load() {
      await Promise.all(modules.map((module) => module.load?.()));
    },
    start() {
      if (state !== 'created') return;
      state = 'started';
      for (const module of modules) module.start?.();
    },
    stop() {
      if (state === 'started') modules.forEach((module) => module.stop?.());
      state = 'stopped';
    },
    async flush() {
      if (state !== 'started') return;
      await Promise.all(modules.map((module) => module.flush?.().catch(crashReporter.recordError)));
    },
    countUnsent: () => modules.reduce((count, module) => count + (module.countUnsent?.() ?? 0), 0),
    async erase() {
      await Promise.all(modules.map((module) => module.erase?.().catch(crashReporter.recordError)));
    },
  };
}

import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { isNotFoundError, isRetryableError } from '@/api/errors';
import type { CrashReporterAdapter } from '@/platform/crashReporter';

import { createCacheStorage } from './cacheStorage';
import type { JsonStorage } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { shouldPersist?(data: unknown): boolean };
  }
}

/** The `meta` of a query whose data must never be written to storage. */
export const MEMORY_ONLY = { shouldPersist: (): boolean => false };

const KEY_PREFIX = 'query';
const STALE_TIME_MS = 30_000;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;
/** Restoring a list refetches each stored page in turn. */
const MAX_STORED_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

function serializeQuery(query: PersistedQuery): PersistedQuery {
  // An axios error holds the request's Authorization header.
  return {
    ...query,
    state: { ...query.state, data: limitPages(query.state.data), error: null, fetchFailureReason: null },
  };
}

export type PersistedQueryCache = { queryClient: QueryClient; clearQueryCache(): Promise<void> };

/** Creates a query client that stores each query under its own key and restores it on first use. */
export function createPersistedQueryCache(
  storage: JsonStorage,
  crashReporter: CrashReporterAdapter,
): PersistedQueryCache {
  const cacheStorage = createCacheStorage(storage);

  function shouldPersist({ queryHash, state }: PersistedQuery): boolean {
    const query = queryClient.getQueryCache().get(queryHash);
    // A query that only `setQueryData` created has no options yet, so its opt-out is unknown.
    if (!query?.options.queryFn) return false;
    return query.meta?.shouldPersist?.(state.data) ?? true;
  }

  function storeQuery(key: string, query: PersistedQuery): Promise<void> {
    const update = shouldPersist(query) ? cacheStorage.write(key, query) : cacheStorage.remove(key);
    return update.catch(crashReporter.recordError);
  }

  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage: { getItem: cacheStorage.read, setItem: storeQuery, removeItem: cacheStorage.remove },
    serialize: serializeQuery,
    deserialize: (query) => query,
    prefix: KEY_PREFIX,
    // Another release may expect other response fields.
    buster: Constants.expoConfig?.version,
    maxAge: MAX_AGE_MS,
    refetchOnRestore: 'always',
  });

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'offlineFirst',
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // A mutation fails at once when offline. Only the write queue sends later.
      mutations: { networkMode: 'always' },
    },
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'success' && action.manual) {
      persister.persistQuery(query).catch(crashReporter.recordError);
    } else if (action.type === 'error' && isNotFoundError(action.error)) {
      cacheStorage.remove(`${KEY_PREFIX}-${query.queryHash}`).catch(crashReporter.recordError);
    }
  });

  return {
    queryClient,
    async clearQueryCache() {
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      await cacheStorage.clear();
    },
  };
}

import type { FetchStatus } from '@tanstack/react-query';

import { isNotFoundError, toApiFailure } from '@/api/errors';
import { useIsOnline } from '@/services/network';

const HTTP_FORBIDDEN = 403;

/** The part of a TanStack query result that the scaffolds read. */
export type ScreenQuery<Data = unknown> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
};

export type QueryState = 'ready' | 'loading' | 'offline' | 'error' | 'unavailable';

function isUnavailableError(error: unknown): boolean {
  return Boolean(error) && (isNotFoundError(error) || toApiFailure(error).status === HTTP_FORBIDDEN);
}

/** Returns `data`, unless it is the cached copy of an item that has since been deleted or restricted. */
export function getAvailableData<Data>({ data, error }: ScreenQuery<Data>): Data | undefined {
  return isUnavailableError(error) ? undefined : data;
}

/** Returns `data` only while no refetch is running or has failed, so that it is not an outdated copy. */
export function getSettledData<Data>({ data, error, fetchStatus }: ScreenQuery<Data>): Data | undefined {
  return !error && fetchStatus === 'idle' ? data : undefined;
}

export function useQueryState({ data, error, fetchStatus }: ScreenQuery): QueryState {
  const isOnline = useIsOnline();
  if (isUnavailableError(error)) return 'unavailable';
  if (data !== undefined) return 'ready';
  if (fetchStatus === 'fetching') return 'loading';
  if (!isOnline) return 'offline';
  return error ? 'error' : 'loading';
}

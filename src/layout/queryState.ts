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

export function useQueryState({ data, error, fetchStatus }: ScreenQuery): QueryState {
  const isOnline = useIsOnline();
  // Checked before `data`, so that the cached copy of a deleted or restricted item is not shown.
  if (error && (isNotFoundError(error) || toApiFailure(error).status === HTTP_FORBIDDEN)) return 'unavailable';
  if (data !== undefined) return 'ready';
  if (fetchStatus === 'fetching') return 'loading';
  if (!isOnline) return 'offline';
  return error ? 'error' : 'loading';
}

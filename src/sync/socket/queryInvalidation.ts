import type { QueryClient } from '@tanstack/react-query';

import { invalidateTags } from '@/api/tags';

import { type AccountModule, manageSubscriptions } from '../accountModule';
import { createRefreshScheduler } from './refreshScheduler';
import type { SocketClient } from './socketClient';

/** Keeps open screens current by invalidating the queries that socket events name. */
export function createQueryInvalidation(queryClient: QueryClient, socket: SocketClient): AccountModule {
  const { scheduleRefresh, cancelRefreshes } = createRefreshScheduler((tag) => invalidateTags(queryClient, [tag]));
  return manageSubscriptions(() => [
    socket.subscribe('records.changed', ({ resource }) => scheduleRefresh(resource)),
    socket.subscribe('notification.new', () => scheduleRefresh('notifications')),
    socket.subscribe('resync', () => void queryClient.invalidateQueries()),
    cancelRefreshes,
  ]);
}

import type { QueryClient } from '@tanstack/react-query';

import { countUnreadNotificationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from '@/api/tags';

import { type AccountModule, manageSubscriptions } from '../accountModule';
import { createRefreshScheduler } from './refreshScheduler';
import type { SocketClient } from './socketClient';

/** Keeps open screens current by invalidating the queries that socket events name. */
export function createQueryInvalidation(queryClient: QueryClient, socket: SocketClient): AccountModule {
  const { scheduleRefresh, cancelRefreshes } = createRefreshScheduler((tag) => invalidateTags(queryClient, [tag]));

  /** A count that differs from the cached one means that an event was lost. */
  function checkUnreadCount(serverCount: number | undefined): void {
    const cachedCount = queryClient.getQueryData(countUnreadNotificationsOptions().queryKey)?.count;
    if (serverCount === undefined || cachedCount === undefined) return;
    if (serverCount !== cachedCount) scheduleRefresh('notifications');
  }

  return manageSubscriptions(() => [
    socket.subscribe('records.changed', ({ resource }) => scheduleRefresh(resource)),
    socket.subscribe('notification.new', () => scheduleRefresh('notifications')),
    socket.subscribe('pong', ({ versions }) => checkUnreadCount(versions.unreadNotifications)),
    socket.subscribe('resync', () => void queryClient.invalidateQueries()),
    cancelRefreshes,
  ]);
}

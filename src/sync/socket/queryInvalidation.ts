import type { QueryClient } from '@tanstack/react-query';

import { type ApiTag, invalidateTags } from '@/api/tags';

import { type AccountModule, manageSubscriptions } from '../accountModule';
import type { SocketClient } from './socketClient';

/** Events within this time cause one refetch. */
const BATCH_DELAY_MS = 150;

/** Keeps open screens current by invalidating the queries that socket events name. */
export function createQueryInvalidation(queryClient: QueryClient, socket: SocketClient): AccountModule {
  const changedTags = new Set<ApiTag>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function invalidateChangedTags(): void {
    void invalidateTags(queryClient, [...changedTags]);
    changedTags.clear();
  }

  function addChangedTag(tag: ApiTag): void {
    if (changedTags.size === 0) timer = setTimeout(invalidateChangedTags, BATCH_DELAY_MS);
    changedTags.add(tag);
  }

  return manageSubscriptions(() => [
    socket.subscribe('records.changed', ({ resource }) => addChangedTag(resource)),
    socket.subscribe('notification.new', () => addChangedTag('notifications')),
    socket.subscribe('resync', () => void queryClient.invalidateQueries()),
    () => clearTimeout(timer),
  ]);
}

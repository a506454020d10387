import { invalidateTags } from '@/api/tags';

import { type AccountContext, type AccountModule, manageSubscriptions } from '../accountModule';
import type { SocketClient } from '../socket/socketClient';

/** Counts chat events, and refetches when the version in a heartbeat shows that the server published others. */
export function createMissedEventDetector(
  { queryClient, memberId }: AccountContext,
  socket: SocketClient,
): AccountModule {
  let expectedVersion: number | undefined;

  function countEvent(): void {
    if (expectedVersion !== undefined) expectedVersion += 1;
  }

  return manageSubscriptions(() => [
    socket.subscribe('resync', () => {
      expectedVersion = undefined;
      socket.send('ping', {});
    }),
    socket.subscribe('message.new', countEvent),
    socket.subscribe('message.changed', countEvent),
    socket.subscribe('message.read', (read) => read.memberId === memberId && countEvent()),
    socket.subscribe('pong', ({ versions }) => {
      if (expectedVersion !== undefined && versions.chat !== expectedVersion)
        void invalidateTags(queryClient, ['chat']);
      expectedVersion = versions.chat;
    }),
  ]);
}

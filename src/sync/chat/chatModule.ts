import { type AccountContext, type AccountModule, combineModules, manageSubscriptions } from '../accountModule';
import type { SocketClient } from '../socket/socketClient';
import type { UploadQueue } from '../uploads/uploadQueue';
import type { WriteQueue } from '../writes/writeQueue';
import { type ChatCache, createChatCache } from './chatCache';
import { createMissedEventDetector } from './missedEventDetector';
import { createOutbox, type Outbox } from './outbox';

export interface ChatModule extends AccountModule {
  cache: ChatCache;
  outbox: Outbox;
  /** Marks the messages up to `sequence` as read: on this phone at once, and on the server when it is reachable. */
  markRoomRead(roomId: string, sequence: number): void;
}

type Dependencies = { socket: SocketClient; uploads: UploadQueue; writeQueue: WriteQueue };

export function createChatModule(context: AccountContext, { socket, uploads, writeQueue }: Dependencies): ChatModule {
  const { crashReporter } = context.platform;
  const cache = createChatCache(context);
  const outbox = createOutbox(context, { socket, uploads, cache });
  const cacheUpdates = manageSubscriptions(() => [
    socket.subscribe('message.new', cache.applyMessage),
    socket.subscribe('message.changed', cache.applyMessage),
    socket.subscribe('message.read', cache.applyRead),
  ]);

  return {
    ...combineModules(crashReporter, [cacheUpdates, outbox, createMissedEventDetector(context, socket)]),
    cache,
    outbox,
    markRoomRead(roomId, sequence) {
      cache.applyRead({ roomId, memberId: context.memberId, sequence });
      if (socket.send('message.read', { roomId, sequence })) return;
      const input = { path: { id: roomId }, body: { sequence } };
      writeQueue
        .enqueueWrite({ operation: 'markRoomRead', input, recordId: roomId, tags: ['chat'], label: null })
        .catch(crashReporter.recordError);
    },
  };
}

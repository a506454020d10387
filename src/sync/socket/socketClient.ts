import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ServerFrame } from '@/api/generated';

import { type AccountContext, type AccountModule, manageSubscriptions } from '../accountModule';
import { getRetryDelay } from '../backoff';
import { type Connection, openConnection } from './connection';
import type { ServerEventData, ServerEventType } from './events';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface SocketClient extends AccountModule {
  /** `resync` also fires after each connect, because events may have been missed before it. */
  subscribe<Type extends ServerEventType>(type: Type, handler: (data: ServerEventData<Type>) => void): () => void;
  send: Connection['send'];
}

/** Stays connected while the app is in the foreground and online. */
export function createSocketClient(context: AccountContext, url: string): SocketClient {
  const listeners = new Set<(event: ServerFrame) => void>();
  let connection: Connection | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function dispatchEvent(event: ServerFrame): void {
    // A pong, unlike a handshake, shows that the server keeps the connection.
    if (event.type === 'pong') failureCount = 0;
    if (event.type === 'device.revoked') context.reportUnauthorized(event.data.code);
    for (const listener of listeners) {
      try {
        listener(event);
      } catch (error) {
        context.platform.crashReporter.recordError(error);
      }
    }
  }

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = null;
    failureCount = 0;
  }

  function updateConnection(): void {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return closeConnection();
    clearTimeout(reconnectTimer);
    connection ??= openConnection(url, {
      onOpen: () => dispatchEvent({ type: 'resync', data: {} }),
      onEvent: dispatchEvent,
      onDisconnect({ code, reason }) {
        connection = null;
        if (code === UNAUTHORIZED_CLOSE_CODE) return context.reportUnauthorized(reason ?? '');
        failureCount += 1;
        reconnectTimer = setTimeout(updateConnection, getRetryDelay(failureCount));
      },
    });
  }

  return {
    subscribe<Type extends ServerEventType>(type: Type, handler: (data: ServerEventData<Type>) => void) {
      const listener = (event: ServerFrame): void => {
        if (event.type === type) handler(event.data as ServerEventData<Type>);
      };
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send: (type, data) => connection?.send(type, data) ?? false,
    ...manageSubscriptions(() => {
      updateConnection();
      return [onlineManager.subscribe(updateConnection), focusManager.subscribe(updateConnection), closeConnection];
    }),
  };
}

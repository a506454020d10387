import type { ServerFrame } from '@/api/generated';

import type { ClientEventData, ClientEventType } from './events';

export const HEARTBEAT_INTERVAL_MS = 25_000;
/** The time allowed for the handshake, and for the answer to a ping. */
export const RESPONSE_TIMEOUT_MS = 10_000;

type ConnectionListener = {
  onOpen(): void;
  onEvent(event: ServerFrame): void;
  /** Not called after `close`. A timeout has neither `code` nor `reason`. */
  onDisconnect(closeEvent: { code?: number; reason?: string }): void;
};

export interface Connection {
  /** Returns false when the socket is not open. */
  send<Type extends ClientEventType>(type: Type, data: ClientEventData<Type>): boolean;
  close(): void;
}

/** Opens one WebSocket with a heartbeat. A dropped connection can fire no event, so a timeout counts as a close. */
export function openConnection(url: string, listener: ConnectionListener): Connection {
  const socket = new WebSocket(url);
  let timer = setTimeout(handleTimeout, RESPONSE_TIMEOUT_MS);

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleTimeout(): void {
    closeSocket();
    listener.onDisconnect({});
  }

  const sendEvent: Connection['send'] = (type, data) => {
    if (socket.readyState !== WebSocket.OPEN) return false;
    socket.send(JSON.stringify({ type, data }));
    return true;
  };

  function sendPing(): void {
    restartTimer(handleTimeout, RESPONSE_TIMEOUT_MS);
    sendEvent('ping', {});
  }

  socket.onopen = () => {
    restartTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    listener.onOpen();
  };
  socket.onmessage = (message) => {
    const event = JSON.parse(message.data) as ServerFrame;
    if (event.type === 'pong') restartTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    listener.onEvent(event);
  };
  socket.onclose = (closeEvent) => {
    clearTimeout(timer);
    listener.onDisconnect(closeEvent);
  };

  return { send: sendEvent, close: closeSocket };
}

import { useEffect, useRef } from 'react';

import type { ServerEventData, ServerEventType } from '@/sync/socket/events';

import { useAccount } from './account';

export function useSocketEvent<Type extends ServerEventType>(
  type: Type,
  handler: (data: ServerEventData<Type>) => void,
): void {
  const { socket } = useAccount();
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(() => socket.subscribe(type, (data) => handlerRef.current(data)), [socket, type]);
}

import { useEffect, useEffectEvent } from 'react';

import type { ServerEventData, ServerEventType } from '@/sync/socket/events';

import { useAccount } from './account';

export function useSocketEvent<Type extends ServerEventType>(
  type: Type,
  handler: (data: ServerEventData<Type>) => void,
): void {
  const { socket } = useAccount();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => socket.subscribe(type, (data) => handleEvent(data)), [socket, type]);
}

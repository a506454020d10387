import type { ClientFrame, ServerFrame } from '@/api/generated';

export type ServerEventType = ServerFrame['type'];
export type ServerEventData<Type extends ServerEventType> = Extract<ServerFrame, { type: Type }>['data'];

export type ClientEventType = ClientFrame['type'];
export type ClientEventData<Type extends ClientEventType> = Extract<ClientFrame, { type: Type }>['data'];

import type { SharedFileFilter } from '@/api/generated';

import type { ItemRoutes } from '../types';

export type ChatParams = {
  Room: { roomId: string; messageId?: string };
  RoomDetails: { roomId: string };
  RoomFiles: { roomId: string; filter?: SharedFileFilter };
};

export const chatItemRoutes: ItemRoutes = {
  room: ({ sourceId }) => ({ name: 'Room', params: { roomId: sourceId } }),
  // Without its room, the message cannot be found, and the screen says so.
  message: ({ sourceId, parentId }) => ({
    name: 'Room',
    params: { roomId: parentId ?? sourceId, messageId: sourceId },
  }),
};

import { RoomDetailsScreen } from '@/screens/chat/RoomDetailsScreen';
import { RoomFilesScreen } from '@/screens/chat/RoomFilesScreen';
import { RoomListScreen } from '@/screens/chat/RoomListScreen';
import { RoomScreen } from '@/screens/chat/RoomScreen';
import { useUnreadMessageCount } from '@/services/chat/rooms';

import type { ChatParams } from '../params/chat';
import type { RouteTable, TabDefinition } from '../types';

export const chatRoutes: RouteTable<ChatParams> = {
  Room: { component: RoomScreen, path: 'rooms/:roomId' },
  RoomDetails: { component: RoomDetailsScreen, path: 'rooms/:roomId/details' },
  RoomFiles: { component: RoomFilesScreen, path: 'rooms/:roomId/files' },
};

export const chatTab: TabDefinition = { component: RoomListScreen, useBadgeCount: useUnreadMessageCount };

import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type {
  ListRoomsResponse,
  RoomDetail,
  RoomFilter,
  RoomView,
  SharedFile,
  SharedFileFilter,
} from '@/api/generated';
import {
  getRoomOptions,
  listRoomsInfiniteOptions,
  listSharedFilesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { matchesRoomFilter, sortRooms } from '@/lib/chat/roomUpdates';
import type { Patched } from '@/lib/recordPatches';

import { useAccount } from '../account';
import { usePatchedList, usePatchedRecord } from '../patchedQueries';

/** One page of unread rooms is enough for a badge that ends at "99+". */
const UNREAD_PAGE_SIZE = 100;

const selectRooms = (list: InfiniteData<ListRoomsResponse>): RoomView[] => sortRooms(flattenPages(list));

export function useRooms(filter: RoomFilter): UseInfiniteQueryResult<Patched<RoomView>[]> {
  const query = useInfiniteQuery({
    ...listRoomsInfiniteOptions({ query: filter === 'unread' ? { filter, limit: UNREAD_PAGE_SIZE } : { filter } }),
    ...CURSOR_PAGING,
    select: selectRooms,
    // Applying an event marks a query as fresh, even if it had been invalidated.
    staleTime: 0,
    // It compares arrays by index, so it would copy every room when one moves to the top.
    structuralSharing: false,
  });
  return usePatchedList('room', query, (rooms: RoomView[]) => rooms.filter((room) => matchesRoomFilter(room, filter)));
}

export function useUnreadMessageCount(): number {
  const rooms = useRooms('unread').data ?? [];
  return rooms.reduce((count, { isMuted, unreadCount }) => count + (isMuted ? 0 : unreadCount), 0);
}

export function useRoom(roomId: string): UseQueryResult<Patched<RoomDetail>> {
  const { cache } = useAccount().chat;
  const placeholderData = useMemo(() => {
    const listedRoom = cache.getListedRooms().find(({ id }) => id === roomId);
    return listedRoom && { ...listedRoom, members: [] };
  }, [cache, roomId]);
  const query = useQuery({ ...getRoomOptions({ path: { id: roomId } }), staleTime: 0, placeholderData });
  return usePatchedRecord('room', query);
}

export function useSharedFiles(roomId: string, filter: SharedFileFilter): UseInfiniteQueryResult<SharedFile[]> {
  return useInfiniteQuery({
    ...listSharedFilesInfiniteOptions({ path: { id: roomId }, query: { filter } }),
    ...CURSOR_PAGING,
    select: flattenPages,
    staleTime: 0,
  });
}

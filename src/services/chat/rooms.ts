import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import type {
  ListRoomsResponse,
  RoomCreate,
  RoomDetail,
  RoomFilter,
  RoomView,
  SharedFile,
  SharedFileFilter,
} from '@/api/generated';
import {
  addRoomMembersMutation,
  createRoomMutation,
  getRoomOptions,
  getRoomQueryKey,
  leaveRoomMutation,
  listRoomsInfiniteOptions,
  listSharedFilesInfiniteOptions,
  renameRoomMutation,
  setRoomMutedMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { sortRooms } from '@/lib/chat/roomUpdates';

import { useAccount } from '../account';
import { useOnlineMutation } from '../useOnlineMutation';

/** One page of unread rooms is enough for a badge that ends at "99+". */
const UNREAD_PAGE_SIZE = 100;

const selectRooms = (list: InfiniteData<ListRoomsResponse>): RoomView[] => sortRooms(flattenPages(list));

export function useRooms(filter: RoomFilter): UseInfiniteQueryResult<RoomView[]> {
  return useInfiniteQuery({
    ...listRoomsInfiniteOptions({ query: filter === 'unread' ? { filter, limit: UNREAD_PAGE_SIZE } : { filter } }),
    ...CURSOR_PAGING,
    select: selectRooms,
    // Applying an event marks a query as fresh, even if it had been invalidated.
    staleTime: 0,
    // It compares arrays by index, so it would copy every room when one moves to the top.
    structuralSharing: false,
  });
}

export function useUnreadMessageCount(): number {
  const rooms = useRooms('unread').data ?? [];
  return rooms.reduce((count, { isMuted, unreadCount }) => count + (isMuted ? 0 : unreadCount), 0);
}

export function useRoom(roomId: string): UseQueryResult<RoomDetail> {
  const { cache } = useAccount().chat;
  const placeholderData = useMemo(() => {
    const listedRoom = cache.getListedRooms().find(({ id }) => id === roomId);
    return listedRoom && { ...listedRoom, members: [] };
  }, [cache, roomId]);
  return useQuery({ ...getRoomOptions({ path: { id: roomId } }), staleTime: 0, placeholderData });
}

export function useSharedFiles(roomId: string, filter: SharedFileFilter): UseInfiniteQueryResult<SharedFile[]> {
  return useInfiniteQuery({
    ...listSharedFilesInfiniteOptions({ path: { id: roomId }, query: { filter } }),
    ...CURSOR_PAGING,
    select: flattenPages,
    staleTime: 0,
  });
}

function useRoomCacheWriter(): (room: RoomDetail) => void {
  const queryClient = useQueryClient();
  return (room) => void queryClient.setQueryData(getRoomQueryKey({ path: { id: room.id } }), room);
}

type RoomCreation = {
  /** A direct room that exists is returned as it is. */
  createRoom: (body: RoomCreate, onSuccess: (room: RoomDetail) => void) => void;
  isPending: boolean;
};

export function useRoomCreation(): RoomCreation {
  const { mutate, isPending } = useOnlineMutation({
    ...createRoomMutation(),
    invalidates: ['chat'],
    onSuccess: useRoomCacheWriter(),
  });
  return { createRoom: (body, onSuccess) => mutate({ body: { id: randomUUID(), ...body } }, { onSuccess }), isPending };
}

type RoomWrites = {
  /** Includes a change that the server has not confirmed yet. */
  isMuted: boolean;
  setMuted: (isMuted: boolean) => void;
  renameRoom: (name: string) => void;
  addMembers: (memberIds: string[]) => void;
  leaveRoom: (onSuccess: () => void) => void;
  isLeaving: boolean;
};

export function useRoomWrites(room: RoomView): RoomWrites {
  const path = { id: room.id };
  const onSuccess = useRoomCacheWriter();
  const mute = useOnlineMutation({ ...setRoomMutedMutation(), invalidates: ['chat'], onSuccess });
  const rename = useOnlineMutation({ ...renameRoomMutation(), invalidates: ['chat'], onSuccess });
  const add = useOnlineMutation({ ...addRoomMembersMutation(), invalidates: ['chat'], onSuccess });
  const leave = useOnlineMutation({ ...leaveRoomMutation(), invalidates: ['chat'] });
  return {
    // A recycled list row keeps this hook's state when it shows another room.
    isMuted: mute.isPending && mute.variables.path.id === room.id ? mute.variables.body.isMuted : room.isMuted,
    setMuted: (isMuted) => mute.mutate({ path, body: { isMuted } }),
    renameRoom: (name) => rename.mutate({ path, body: { name } }),
    addMembers: (memberIds) => add.mutate({ path, body: { memberIds } }),
    leaveRoom: (onLeft) => leave.mutate({ path }, { onSuccess: onLeft }),
    isLeaving: leave.isPending,
  };
}

import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';

import type {
  ListRoomsData,
  ListRoomsResponse,
  MessageReadData,
  MessageView,
  RoomDetail,
  RoomView,
} from '@/api/generated';
import { getRoomQueryKey, listRoomsInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/paging';
import { applyMessageToRoom, applyOwnRead, applyReadPosition, matchesRoomFilter } from '@/lib/chat/roomUpdates';
import { applyMessageToTimeline, type Timeline, trimTimeline } from '@/lib/chat/timeline';

import type { AccountContext } from '../accountModule';
import { getTimelineKey } from './timelineQuery';

type RoomList = InfiniteData<ListRoomsResponse>;

/** Applies chat events to the cached queries, so that a message causes no request. Applying one twice is harmless. */
export interface ChatCache {
  applyMessage(message: MessageView): void;
  applyRead(read: MessageReadData): void;
  /** Returns the rooms of the lists that are mounted, and therefore current. */
  getListedRooms(): RoomView[];
}

/** Lists are sorted when they are read, so `room` goes on the first page. */
function replaceRoom(list: RoomList, roomId: string, room: RoomView | undefined): RoomList {
  const pages = list.pages.map((page, pageIndex) => {
    const otherRooms = page.items.filter(({ id }) => id !== roomId);
    return { ...page, items: room && pageIndex === 0 ? [room, ...otherRooms] : otherRooms };
  });
  return { ...list, pages };
}

export function createChatCache({ queryClient, memberId }: AccountContext): ChatCache {
  /** `update` returns null when the data lacks an earlier event. That query is refetched instead. */
  function updateQueries<Data>(queryKey: QueryKey, update: (data: Data, query: Query) => Data | null): void {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      const applyUpdate = (): void => {
        const data = queryClient.getQueryData<Data>(query.queryKey);
        if (data === undefined) return;
        const updatedData = update(data, query);
        if (updatedData === null) {
          void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
        } else if (updatedData !== data) {
          queryClient.setQueryData(query.queryKey, updatedData);
        }
      };
      // A response in flight may predate the event, and would overwrite it.
      if (query.state.fetchStatus === 'fetching') void Promise.allSettled([query.promise]).then(applyUpdate);
      applyUpdate();
    }
  }

  function getListedRooms(): RoomView[] {
    return queryClient
      .getQueriesData<RoomList>({ queryKey: listRoomsInfiniteQueryKey(), type: 'active' })
      .flatMap(([, list]) => (list ? flattenPages(list) : []));
  }

  function updateRoomLists(
    roomId: string,
    updateRoom: (room: RoomView | undefined) => RoomView | undefined | null,
  ): void {
    updateQueries<RoomList>(listRoomsInfiniteQueryKey(), (list, { queryKey }) => {
      const [{ query }] = queryKey as [Pick<ListRoomsData, 'query'>];
      const listedRoom = flattenPages(list).find(({ id }) => id === roomId);
      const room = updateRoom(listedRoom ?? getListedRooms().find(({ id }) => id === roomId));
      if (room === null) return null;
      const matchingRoom = room && matchesRoomFilter(room, query?.filter ?? 'all') ? room : undefined;
      return matchingRoom === listedRoom ? list : replaceRoom(list, roomId, matchingRoom);
    });
  }

  function updateRoomDetail(roomId: string, update: (room: RoomDetail) => RoomDetail | null): void {
    updateQueries(getRoomQueryKey({ path: { id: roomId } }), update);
  }

  return {
    getListedRooms,
    applyMessage(message) {
      const { roomId, senderId, sequence } = message;
      updateQueries<Timeline>(getTimelineKey({ roomId }), (timeline, query) =>
        applyMessageToTimeline(query.isActive() ? timeline : trimTimeline(timeline), message),
      );
      updateRoomDetail(roomId, (room) =>
        applyMessageToRoom(applyReadPosition(room, senderId, sequence), message, memberId),
      );
      updateRoomLists(roomId, (room) => (room ? applyMessageToRoom(room, message, memberId) : null));
    },
    applyRead({ roomId, memberId: readerId, sequence }) {
      const isOwn = readerId === memberId;
      updateRoomDetail(roomId, (room) =>
        applyReadPosition(isOwn ? applyOwnRead(room, sequence) : room, readerId, sequence),
      );
      if (isOwn) updateRoomLists(roomId, (room) => room && applyOwnRead(room, sequence));
    },
  };
}

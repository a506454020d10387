import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { RoomView } from '@/api/generated';
import { useAccount } from '@/services/account';

export type SequenceRange = { first: number; last: number };

type ReadTracking = {
  /** Where the unread messages began when the room was opened. */
  firstUnreadSequence: number | null;
  /** Their number, while the first of them is above everything that has been on screen. */
  skippedUnreadCount: number;
  reportVisibleRange: (range: SequenceRange) => void;
};

const subscribeToForeground = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Marks messages as read once they are on screen. `isRoomCurrent` is false while `room` may be an outdated copy. */
export function useReadTracking(room: RoomView, isRoomCurrent: boolean): ReadTracking {
  const { chat } = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const [visibleRange, reportVisibleRange] = useState<SequenceRange | null>(null);

  const [openedRoom, setOpenedRoom] = useState<RoomView | null>(null);
  if (!openedRoom && isRoomCurrent) setOpenedRoom(room);
  const unreadCount = openedRoom?.unreadCount ?? 0;
  const firstUnreadSequence = openedRoom && unreadCount > 0 ? openedRoom.readSequence + 1 : null;

  const [oldestSeenSequence, setOldestSeenSequence] = useState(Infinity);
  if (visibleRange && visibleRange.first < oldestSeenSequence) setOldestSeenSequence(visibleRange.first);
  const hasSkippedUnread = visibleRange !== null && oldestSeenSequence > (firstUnreadSequence ?? Infinity);

  const seenSequence = openedRoom && isFocused && isForeground ? (visibleRange?.last ?? 0) : 0;
  useEffect(() => {
    if (seenSequence > room.readSequence) chat.markRoomRead(room.id, seenSequence);
  }, [chat, room.id, room.readSequence, seenSequence]);

  return { firstUnreadSequence, skippedUnreadCount: hasSkippedUnread ? unreadCount : 0, reportVisibleRange };
}

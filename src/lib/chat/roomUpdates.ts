import type { MessageView, RoomDetail, RoomFilter, RoomMemberView, RoomView } from '@/api/generated/types.gen';

import { toMessagePreview } from './message';

/** Applies one created, edited or deleted message for the member `memberId`. Returns null when an earlier change is missing. */
export function applyMessageToRoom<Room extends RoomView>(
  room: Room,
  message: MessageView,
  memberId: string,
): Room | null {
  const { sequence, changeSequence } = message;
  if (changeSequence <= room.changeSequence) return room;
  if (changeSequence > room.changeSequence + 1) return null;

  const lastMessage = sequence >= room.lastSequence ? toMessagePreview(message) : room.lastMessage;
  if (sequence <= room.lastSequence) {
    const isUnreadDeleted = message.deletedAt !== null && sequence > room.readSequence;
    return { ...room, changeSequence, lastMessage, unreadCount: room.unreadCount - (isUnreadDeleted ? 1 : 0) };
  }
  const updatedRoom = {
    ...room,
    changeSequence,
    lastMessage,
    lastMessageAt: message.createdAt,
    lastSequence: sequence,
    unreadCount: room.unreadCount + (message.kind !== 'system' && sequence > room.readSequence ? 1 : 0),
  };
  return message.senderId === memberId ? applyOwnRead(updatedRoom, sequence) : updatedRoom;
}

export function applyOwnRead<Room extends RoomView>(room: Room, sequence: number): Room {
  if (sequence <= room.readSequence) return room;
  const laterCount = Math.max(0, room.lastSequence - sequence);
  return { ...room, readSequence: sequence, unreadCount: Math.min(room.unreadCount, laterCount) };
}

export function applyReadPosition(room: RoomDetail, memberId: string, sequence: number): RoomDetail {
  const reader = room.members.find(({ id }) => id === memberId);
  if (!reader || sequence <= reader.readSequence) return room;
  return {
    ...room,
    members: room.members.map((member) => (member === reader ? { ...member, readSequence: sequence } : member)),
  };
}

export function matchesRoomFilter(room: RoomView, filter: RoomFilter): boolean {
  return filter === 'unread' ? room.unreadCount > 0 : filter === 'all' || room.kind === filter;
}

/** A member does not learn that a colleague opened a direct room with them until it has a message. */
export function isRoomListed(room: RoomView, memberId: string): boolean {
  return room.kind !== 'direct' || room.lastSequence > 0 || room.creatorId === memberId;
}

/** Orders rooms by their last message. A room that moved between two pages is kept once. */
export function sortRooms(rooms: RoomView[]): RoomView[] {
  const uniqueRooms = [...new Map(rooms.map((room) => [room.id, room])).values()];
  return uniqueRooms.sort((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt));
}

type Recipients = { readers: RoomMemberView[]; nonReaders: RoomMemberView[] };

/** Splits the members who were in the room when `message` was sent, without its sender. */
export function splitRecipients(members: RoomMemberView[], { senderId, sequence }: MessageView): Recipients {
  const recipients = members.filter(({ id, joinedSequence }) => id !== senderId && joinedSequence < sequence);
  return {
    readers: recipients.filter(({ readSequence }) => readSequence >= sequence),
    nonReaders: recipients.filter(({ readSequence, isActive }) => readSequence < sequence && isActive),
  };
}

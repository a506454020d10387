import type { MessagePage, MessageView, RoomMemberView, RoomView } from '@/api/generated';

export const ROOM_ID = 'room-1';
export const OWN_ID = 'member-1';
export const COLLEAGUE_ID = 'member-2';

export function buildMessage(sequence: number, fields: Partial<MessageView> = {}): MessageView {
  const senderId = fields.senderId ?? COLLEAGUE_ID;
  return {
    id: `message-${sequence}`,
    roomId: ROOM_ID,
    senderId,
    sender: { id: senderId, name: 'Mina Kim', photoFileId: null },
    sequence,
    changeSequence: sequence,
    kind: 'text',
    text: `Line ${sequence}`,
    mentions: [],
    mentionLabels: [],
    attachments: [],
    fileId: null,
    durationSec: null,
    replyTo: null,
    link: null,
    roomChange: null,
    readBy: [],
    state: 'sent',
    createdAt: '2027-01-08T12:00:00Z',
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}

/** Builds the page from `first` to `last` of a room in which nothing was edited. */
export function buildPage(first: number, last: number, lastSequence = last): MessagePage {
  const items = Array.from({ length: last - first + 1 }, (_, index) => buildMessage(last - index));
  return { items, nextCursor: null, lastSequence, changeSequence: lastSequence };
}

/** Builds a group with one message, which has been read. */
export function buildRoom(fields: Partial<RoomView> = {}): RoomView {
  return {
    id: ROOM_ID,
    kind: 'group',
    name: 'Shift leads',
    creatorId: OWN_ID,
    projectId: null,
    memberIds: [OWN_ID, COLLEAGUE_ID],
    titleMembers: [],
    lastMessage: null,
    lastMessageAt: '2027-01-08T11:00:00Z',
    lastSequence: 1,
    changeSequence: 1,
    readSequence: 1,
    unreadCount: 0,
    isMuted: false,
    isReadOnly: false,
    ...fields,
  };
}

export function buildRoomMember(id: string, readSequence: number, joinedSequence = 0): RoomMemberView {
  return { id, name: id, photoFileId: null, title: '', isActive: true, joinedSequence, readSequence };
}

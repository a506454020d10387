import { buildMessage, buildRoom, buildRoomMember, OWN_ID } from '@tests/chat';

import { applyMessageToRoom, applyOwnRead, splitRecipients } from './roomUpdates';

const roomWithTwoUnread = buildRoom({ lastSequence: 3, changeSequence: 3, unreadCount: 2 });
const deletedAt = '2027-01-08T13:00:00Z';

test.each([
  ['a colleague’s message', buildMessage(4), 3],
  ['a repeated event', buildMessage(3), 2],
  ['one’s own message', buildMessage(4, { senderId: OWN_ID }), 0],
  ['a system message', buildMessage(4, { kind: 'system' }), 2],
  ['an edit', buildMessage(3, { changeSequence: 4 }), 2],
  ['deleting an unread message', buildMessage(2, { changeSequence: 4, deletedAt }), 1],
  ['deleting a read message', buildMessage(1, { changeSequence: 4, deletedAt }), 2],
])('the unread count after %s', (_name, message, expectedCount) => {
  expect(applyMessageToRoom(roomWithTwoUnread, message, OWN_ID)?.unreadCount).toBe(expectedCount);
});

test('reading part of a room leaves the rest unread', () => {
  expect(applyOwnRead(roomWithTwoUnread, 2).unreadCount).toBe(1);
});

test('the sender and members who joined later are not recipients', () => {
  const [reader, nonReader] = [buildRoomMember('reader', 5), buildRoomMember('nonReader', 4)];
  const members = [buildRoomMember(OWN_ID, 5), reader, nonReader, buildRoomMember('newcomer', 5, 5)];

  expect(splitRecipients(members, buildMessage(5, { senderId: OWN_ID }))).toEqual({
    readers: [reader],
    nonReaders: [nonReader],
  });
});

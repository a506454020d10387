import { buildMessage, buildRoomMember, COLLEAGUE_ID, OWN_ID, ROOM_ID } from '@tests/chat';

import type { MessageView } from '@/api/generated';

import { buildMessageContent, type OutgoingMessage } from './message';
import { buildMessageRows } from './messageRows';

function buildRows(messages: MessageView[], options: Partial<Parameters<typeof buildMessageRows>[0]> = {}) {
  const timeline = { messages, changeSequence: messages.length, lastSequence: messages.length };
  return buildMessageRows({
    timeline,
    outgoingMessages: [],
    members: [],
    memberId: OWN_ID,
    firstUnreadSequence: null,
    ...options,
  });
}

function buildFailedMessage(id: string): OutgoingMessage {
  return {
    ...buildMessageContent({ text: id }),
    id,
    roomId: ROOM_ID,
    senderId: OWN_ID,
    createdAt: '2027-01-08T12:00:00Z',
    state: 'failed',
  };
}

test.each([
  ['the same sender a minute later', { createdAt: '2027-01-08T12:01:00Z' }, false],
  ['the same sender ten minutes later', { createdAt: '2027-01-08T12:10:00Z' }, true],
  ['another sender', { senderId: OWN_ID }, true],
])('grouping of a message from %s', (_name, fields, expected) => {
  expect(buildRows([buildMessage(1), buildMessage(2, fields)])[1]?.startsGroup).toBe(expected);
});

test('the first message of each day has a separator', () => {
  const rows = buildRows([buildMessage(1), buildMessage(2), buildMessage(3, { createdAt: '2027-01-09T12:00:00Z' })]);

  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test('a group shows a status wherever its read count changes', () => {
  const messages = [1, 2, 3].map((sequence) => buildMessage(sequence, { senderId: OWN_ID }));

  const rows = buildRows(messages, { members: [buildRoomMember(COLLEAGUE_ID, 2)] });

  expect(rows.map(({ showsStatus }) => showsStatus)).toEqual([false, true, true]);
});

test('each failed message has its own status', () => {
  const rows = buildRows([], { outgoingMessages: [buildFailedMessage('first'), buildFailedMessage('second')] });

  expect(rows.map(({ showsStatus }) => showsStatus)).toEqual([true, true]);
});

test('an outgoing message that the timeline has is shown once', () => {
  const rows = buildRows([buildMessage(1)], { outgoingMessages: [buildFailedMessage('message-1')] });

  expect(rows.map(({ message }) => message.state)).toEqual(['sent']);
});

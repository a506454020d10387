import { buildMessage, buildPage } from '@tests/chat';

import { toMessagePreview } from './message';
import {
  addPage,
  applyChanges,
  applyMessageToTimeline,
  createTimeline,
  hasNewerMessages,
  type Timeline,
  trimTimeline,
} from './timeline';

const getSequences = (timeline: Timeline) => timeline.messages.map(({ sequence }) => sequence);

test('an event that was already applied changes nothing', () => {
  const timeline = createTimeline(buildPage(1, 2));

  expect(applyMessageToTimeline(timeline, buildMessage(2))).toBe(timeline);
});

test('an event after a missing one asks for catch-up', () => {
  expect(applyMessageToTimeline(createTimeline(buildPage(1, 2)), buildMessage(4))).toBeNull();
});

test('catch-up orders messages by sequence, not by their latest change', () => {
  const timeline = applyChanges(createTimeline(buildPage(1, 1)), [
    buildMessage(3),
    buildMessage(2, { changeSequence: 4 }),
  ]);

  expect(getSequences(timeline)).toEqual([1, 2, 3]);
});

test('a new message keeps the identity of the others', () => {
  const timeline = createTimeline(buildPage(1, 1));

  expect(applyChanges(timeline, [buildMessage(2)]).messages[0]).toBe(timeline.messages[0]);
});

test('a new message is not appended to an older part of the history', () => {
  const timeline = applyChanges(createTimeline(buildPage(1, 2, 9)), [buildMessage(10)]);

  expect(getSequences(timeline)).toEqual([1, 2]);
  expect(hasNewerMessages(timeline)).toBe(true);
});

test('deleting a message that is not loaded erases its quotes', () => {
  const reply = buildMessage(9, { replyTo: toMessagePreview(buildMessage(1)) });
  const deletion = buildMessage(1, { changeSequence: 10, text: '', deletedAt: '2027-01-08T13:00:00Z' });

  const timeline = applyChanges(createTimeline({ ...buildPage(9, 9), items: [reply] }), [deletion]);

  expect(timeline.messages.map(({ replyTo }) => replyTo?.text)).toEqual(['']);
});

test('an edit made while its page was loading is applied by the next catch-up', () => {
  const edit = buildMessage(1, { changeSequence: 5, text: 'Edited' });
  const timeline = addPage(applyChanges(createTimeline(buildPage(3, 4)), [edit]), buildPage(1, 2, 4));

  expect(applyChanges(timeline, [edit]).messages[0]?.text).toBe('Edited');
});

test('trimming keeps the latest 100 messages', () => {
  expect(trimTimeline(createTimeline(buildPage(1, 130))).messages[0]?.sequence).toBe(31);
});

import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { advanceTime, createDeferred } from '@tests/async';
import { buildMessage, buildPage, buildRoom, OWN_ID, ROOM_ID } from '@tests/chat';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';

import { listRoomsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';

import { getTimelineOptions } from './timelineQuery';

const CHANGES_ROUTE = 'GET /rooms/:id/changes';

let app: SignedInApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  app.server.on('GET /rooms/:id/messages', () => buildPage(1, 1));
  app.server.on(CHANGES_ROUTE, ({ query }) => buildPage(Number(query.cursor) + 1, 3));
  await advanceTime();
});
afterEach(() => jest.useRealTimers());

async function observeSequences() {
  const options = getTimelineOptions(app.account, { roomId: ROOM_ID, anchor: null });
  const observer = new QueryObserver(app.account.queryClient, options);
  observer.subscribe(() => {});
  await advanceTime();
  return () => observer.getCurrentResult().data?.messages.map(({ sequence }) => sequence);
}

async function emitEvent(type: string, data: unknown) {
  app.server.emit(type, data);
  await advanceTime();
}

test('the next message is shown without a request', async () => {
  const getSequences = await observeSequences();

  await emitEvent('message.new', buildMessage(2));

  expect(getSequences()).toEqual([1, 2]);
  expect(app.server.getRequests(CHANGES_ROUTE)).toEqual([]);
});

test('events that arrive out of order give each message once, in order', async () => {
  const getSequences = await observeSequences();

  app.server.emit('message.new', buildMessage(3));
  await emitEvent('message.new', buildMessage(2));

  expect(getSequences()).toEqual([1, 2, 3]);
});

test('a message that arrives during the first load is not lost', async () => {
  const response = createDeferred<unknown>();
  app.server.on('GET /rooms/:id/messages', () => response.promise);
  const getSequences = await observeSequences();

  await emitEvent('message.new', buildMessage(2));
  response.resolve(buildPage(1, 1));
  await advanceTime();

  expect(getSequences()).toEqual([1, 2]);
});

test.each([
  ['matches the received events', 2, [1, 2]],
  ['reveals a lost event', 3, [1, 2, 3]],
])('a heartbeat version that %s', async (_name, version, expectedSequences) => {
  const getSequences = await observeSequences();
  await emitEvent('pong', { versions: { chat: 1 } });
  await emitEvent('message.new', buildMessage(2));

  await emitEvent('pong', { versions: { chat: version } });

  expect(getSequences()).toEqual(expectedSequences);
});

test('reading a room on another device removes it from the unread rooms', async () => {
  app.server.on('GET /rooms', () => ({ items: [buildRoom({ readSequence: 0, unreadCount: 1 })], nextCursor: null }));
  const options = { ...listRoomsInfiniteOptions({ query: { filter: 'unread' } }), ...CURSOR_PAGING };
  const observer = new InfiniteQueryObserver(app.account.queryClient, { ...options, select: flattenPages });
  observer.subscribe(() => {});
  await advanceTime();
  expect(observer.getCurrentResult().data).toHaveLength(1);

  await emitEvent('message.read', { roomId: ROOM_ID, memberId: OWN_ID, sequence: 1 });

  expect(observer.getCurrentResult().data).toEqual([]);
});

test('a room that was read offline is reported after the reconnect', async () => {
  app.server.on('POST /rooms/:id/read', () => null);
  setOnline(false);
  app.account.chat.markRoomRead(ROOM_ID, 7);
  await advanceTime();

  setOnline(true);
  await advanceTime();

  expect(app.server.getRequests('POST /rooms/:id/read').map(({ body }) => body)).toEqual([{ sequence: 7 }]);
});

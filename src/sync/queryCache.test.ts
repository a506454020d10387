import { type QueryMeta, QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  countUnreadNotificationsOptions,
  listEventsOptions,
  listNotificationsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from '@/api/tags';
import { advanceTime, createDeferred } from '@tests/async';
import { buildEventSummary } from '@tests/calendar';
import { restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { readStoredText } from '@tests/storage';

import { MEMORY_ONLY } from './queryCache';

const options = listNotificationsOptions({ query: { limit: 7 } });
const buildPage = (title: string) => ({ items: [{ title }], nextCursor: null });

let app: SignedInApp;

/** Subscribes as a screen does, and returns a function that reads the screen's data. */
async function observeQuery({ account }: SignedInApp, meta?: QueryMeta) {
  const observer = new QueryObserver(account.queryClient, { ...options, meta });
  observer.subscribe(jest.fn());
  await advanceTime(10);
  return () => observer.getCurrentResult().data;
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  app.server.on('GET /notifications', () => buildPage('First'));
});

test('a query is readable offline after a restart', async () => {
  await observeQuery(app);
  setOnline(false);

  const getData = await observeQuery(await restartEngine(app));

  expect(getData()).toEqual(buildPage('First'));
});

test('a restored query is refetched', async () => {
  await observeQuery(app);
  app.server.on('GET /notifications', () => buildPage('Second'));

  const getData = await observeQuery(await restartEngine(app));

  expect(getData()).toEqual(buildPage('Second'));
});

test('setQueryData is stored', async () => {
  await observeQuery(app);

  app.account.queryClient.setQueryData(options.queryKey, (page) => page && { ...page, nextCursor: 'cursor-2' });
  await advanceTime();

  expect(await readStoredText()).toContain('cursor-2');
});

test('a MEMORY_ONLY query is not stored', async () => {
  const getData = await observeQuery(app, MEMORY_ONLY);

  expect(getData()).toEqual(buildPage('First'));
  expect(await readStoredText()).not.toContain('First');
});

test('a 404 removes the stored copy', async () => {
  await observeQuery(app);
  app.server.on('GET /notifications', () => refuse(404, 'not_found'));

  await invalidateTags(app.account.queryClient, ['notifications']);
  await advanceTime();

  expect(await readStoredText()).not.toContain('First');
});

test.each([
  ['records.changed', { resource: 'notifications' }, 'Second'],
  ['records.changed', { resource: 'reports' }, 'First'],
  ['resync', {}, 'Second'],
])('after the event %s %j an open list shows %s', async (type, data, expectedTitle) => {
  const getData = await observeQuery(app);
  app.server.on('GET /notifications', () => buildPage('Second'));

  app.server.emit(type, data);
  await advanceTime(1_000);

  expect(getData()).toEqual(buildPage(expectedTitle));
});

test.each([
  [1, 'First'],
  [2, 'Second'],
])('with 1 unread notification cached, a pong that counts %i leaves %s in the list', async (count, expectedTitle) => {
  const getData = await observeQuery(app);
  app.account.queryClient.setQueryData(countUnreadNotificationsOptions().queryKey, { count: 1 });
  app.server.on('GET /notifications', () => buildPage('Second'));

  app.server.emit('pong', { versions: { unreadNotifications: count } });
  await advanceTime(1_000);

  expect(getData()).toEqual(buildPage(expectedTitle));
});

describe('100 change events in 2 seconds', () => {
  async function emitChanges() {
    for (let index = 0; index < 100; index++) {
      app.server.emit('records.changed', { resource: 'notifications' });
      await advanceTime(20);
    }
  }

  test('cause three refetches', async () => {
    await observeQuery(app);
    const handleRefetch = jest.fn(() => buildPage('Second'));
    app.server.on('GET /notifications', handleRefetch);

    await emitChanges();
    await advanceTime(5_000);

    expect(handleRefetch).toHaveBeenCalledTimes(3);
  });

  test('do not abort a slow refetch', async () => {
    await observeQuery(app);
    const handleRefetch = jest.fn(() => createDeferred().promise);
    app.server.on('GET /notifications', handleRefetch);

    await emitChanges();

    expect(handleRefetch).toHaveBeenCalledTimes(1);
  });

  test('end with the data of the last change', async () => {
    const getData = await observeQuery(app);

    await emitChanges();
    app.server.on('GET /notifications', () => buildPage('Last'));
    await advanceTime(1_000);

    expect(getData()).toEqual(buildPage('Last'));
  });
});

test('a month of 2,000 events is stored', async () => {
  const items = Array.from({ length: 2_000 }, (_, index) =>
    buildEventSummary({
      id: randomUUID(),
      ownerRef: randomUUID(),
      attendeeIds: [randomUUID()],
      title: `Event ${index}`,
    }),
  );
  app.server.on('GET /events', () => ({ items, nextCursor: null }));

  await app.account.queryClient.prefetchQuery(listEventsOptions({ query: { start: '2099-01-01', end: '2099-01-31' } }));
  await advanceTime(10);

  expect(await readStoredText()).toContain('Event 1999');
});

test('an invalidation during the first load discards the outdated response', async () => {
  const outdatedResponse = createDeferred<object>();
  app.server.on('GET /notifications', () => outdatedResponse.promise);
  const getData = await observeQuery(app);
  app.server.on('GET /notifications', () => buildPage('Second'));

  void invalidateTags(app.account.queryClient, ['notifications']);
  outdatedResponse.resolve(buildPage('First'));
  await advanceTime(10);

  expect(getData()).toEqual(buildPage('Second'));
});

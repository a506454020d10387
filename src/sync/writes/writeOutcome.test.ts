import { onlineManager } from '@tanstack/react-query';

import { advanceTime, createDeferred } from '@tests/async';
import { buildCreateWrite, buildUpdateWrite } from '@tests/commentWrites';
import { type FakeServer, installFakeServer, NO_RESPONSE, refuse, respondWith } from '@tests/fakeServer';
import { startSyncModules } from '@tests/syncModules';

import { OUTCOME_TIMEOUT_MS, type WriteQueue } from './writeQueue';

let server: FakeServer;
let writeQueue: WriteQueue;

const getCreatedIds = () => server.getRequests('POST /comments').map(({ body }) => body.id);

beforeEach(async () => {
  jest.useFakeTimers();
  server = installFakeServer();
  server.on('POST /comments', () => ({ id: 'a' }));
  ({ writeQueue } = await startSyncModules());
});

describe('submitWrite', () => {
  test("resolves with the server's response", async () => {
    expect(await writeQueue.submitWrite(buildCreateWrite('a'))).toEqual({
      type: 'acknowledged',
      response: { id: 'a' },
    });
  });

  test('does not keep a write whose refusal it reports', async () => {
    server.on('POST /comments', () => refuse(403, 'forbidden'));

    const outcome = await writeQueue.submitWrite(buildCreateWrite('a'));
    await advanceTime();

    expect(outcome).toMatchObject({ type: 'refused', failure: { code: 'forbidden' } });
    expect((await startSyncModules()).writeQueue.countUnsent()).toBe(0);
  });

  test('offline, queues a write that is sent once after a restart', async () => {
    onlineManager.setOnline(false);
    const outcome = await writeQueue.submitWrite(buildCreateWrite('a'));

    await startSyncModules();
    onlineManager.setOnline(true);
    await advanceTime(60_000);

    expect(outcome.type).toBe('queued');
    expect(getCreatedIds()).toEqual(['a']);
  });

  test.each([
    ['a lost response', NO_RESPONSE],
    ['a 502', respondWith(502, '<html>Bad Gateway</html>')],
  ])('queues the write after %s', async (_, failure) => {
    server.on('POST /comments', () => failure);

    const outcome = await writeQueue.submitWrite(buildCreateWrite('a'));

    expect(outcome.type).toBe('queued');
    expect(writeQueue.countUnsent()).toBe(1);
  });

  test('keeps a write that is refused after the timeout', async () => {
    const response = createDeferred<unknown>();
    server.on('POST /comments', () => response.promise);

    const outcome = writeQueue.submitWrite(buildCreateWrite('a'));
    await advanceTime(OUTCOME_TIMEOUT_MS);
    response.resolve(refuse(403, 'forbidden'));
    await advanceTime();

    expect((await outcome).type).toBe('queued');
    expect(writeQueue.store.getState().writes).toMatchObject([{ state: 'refused' }]);
  });

  test('does not wait behind a failing write of the same record', async () => {
    server.on('POST /comments', () => NO_RESPONSE);
    await writeQueue.submitWrite(buildCreateWrite('a'));

    expect((await writeQueue.submitWrite(buildUpdateWrite('a', 'Edited'))).type).toBe('queued');
  });

  test('does not wait behind a failing barrier', async () => {
    server.on('POST /comments', () => NO_RESPONSE);
    await writeQueue.submitWrite({ ...buildCreateWrite('a'), isBarrier: true });

    expect((await writeQueue.submitWrite(buildCreateWrite('b'))).type).toBe('queued');
  });
});

describe('a barrier', () => {
  beforeEach(() => server.on('POST /comments', () => createDeferred().promise));

  test('waits for an earlier write that shares a tag', async () => {
    await writeQueue.enqueueWrite(buildCreateWrite('a'));
    await writeQueue.enqueueWrite({ ...buildCreateWrite('b'), isBarrier: true });
    await advanceTime();

    expect(getCreatedIds()).toEqual(['a']);
  });

  test('does not wait for a write without a label', async () => {
    await writeQueue.enqueueWrite({ ...buildCreateWrite('a'), label: null });
    await writeQueue.enqueueWrite({ ...buildCreateWrite('b'), isBarrier: true });
    await advanceTime();

    expect(getCreatedIds()).toEqual(['a', 'b']);
  });

  test('holds nothing back once it is refused', async () => {
    server.on('POST /comments', () => refuse(403, 'forbidden'));
    await writeQueue.enqueueWrite({ ...buildCreateWrite('a'), isBarrier: true });
    await writeQueue.enqueueWrite(buildCreateWrite('b'));
    await advanceTime();

    expect(getCreatedIds()).toEqual(['a', 'b']);
  });

  test('holds back only the later writes that share a tag', async () => {
    await writeQueue.enqueueWrite({ ...buildCreateWrite('a'), isBarrier: true });
    await writeQueue.enqueueWrite(buildCreateWrite('b'));
    await writeQueue.enqueueWrite({ ...buildCreateWrite('c'), tags: ['mail'] });
    await advanceTime();

    expect(getCreatedIds()).toEqual(['a', 'c']);
  });
});

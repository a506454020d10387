import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { advanceTime } from '@tests/async';
import { buildCreateWrite, buildDeleteWrite, buildUpdateWrite } from '@tests/commentWrites';
import { type FakeServer, installFakeServer, NO_RESPONSE, refuse, respondWith } from '@tests/fakeServer';
import { startSyncModules } from '@tests/syncModules';

import { UNDO_HOLD_MS } from './write';

const MAX_RETRY_DELAY_MS = 60_000;

let server: FakeServer;

const getCreatedIds = () => server.getRequests('POST /comments').map(({ body }) => body.id);
const failOnce = (failure: unknown) => jest.fn().mockReturnValueOnce(failure).mockReturnValue({});

beforeEach(() => {
  jest.useFakeTimers();
  server = installFakeServer();
  server.on('POST /comments', () => ({}));
  server.on('PATCH /comments/:id', () => ({}));
  server.on('DELETE /comments/:id', () => null);
});

test('a write queued offline survives a restart and is sent once', async () => {
  onlineManager.setOnline(false);
  const { writeQueue } = await startSyncModules();
  await writeQueue.enqueueWrite(buildCreateWrite('a'));

  await startSyncModules();
  onlineManager.setOnline(true);
  await advanceTime();
  await startSyncModules();
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getCreatedIds()).toEqual(['a']);
});

test.each([
  ['a lost response', NO_RESPONSE],
  ['a 502 in HTML', respondWith(502, '<html>Bad Gateway</html>')],
  ['a 429', refuse(429, 'rate_limited')],
])('repeats the same request after %s', async (_, failure) => {
  server.on('POST /comments', failOnce(failure));
  const { writeQueue } = await startSyncModules();

  await writeQueue.enqueueWrite(buildCreateWrite('a'));
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getCreatedIds()).toEqual(['a', 'a']);
  expect(writeQueue.countUnsent()).toBe(0);
});

test('a 413 in HTML is refused with a readable message and keeps its content across a restart', async () => {
  server.on('POST /comments', () => respondWith(413, '<html>Request Entity Too Large</html>'));
  await (await startSyncModules()).writeQueue.enqueueWrite(buildCreateWrite('a', 'Long text'));
  await advanceTime();

  const { writeQueue } = await startSyncModules();
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getCreatedIds()).toEqual(['a']);
  expect(writeQueue.store.getState().writes).toMatchObject([
    {
      state: 'refused',
      input: { body: { text: 'Long text' } },
      failure: { message: 'This is too large for the server to accept.' },
    },
  ]);
});

test('retryWrite sends a refused write again', async () => {
  server.on('POST /comments', failOnce(refuse(403, 'forbidden')));
  const { writeQueue } = await startSyncModules();
  const writeId = await writeQueue.enqueueWrite(buildCreateWrite('a'));
  await advanceTime();

  writeQueue.retryWrite(writeId);
  await advanceTime();

  expect(writeQueue.countUnsent()).toBe(0);
});

test('a failing write blocks its own record and no other', async () => {
  server.on('POST /comments', ({ body }) => (body.id === 'a' ? respondWith(500) : {}));
  const { writeQueue } = await startSyncModules();

  for (const id of ['a', 'b']) {
    await writeQueue.enqueueWrite(buildCreateWrite(id));
    await writeQueue.enqueueWrite(buildUpdateWrite(id, 'Edited'));
  }
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(server.getRequests('PATCH /comments/:id').map(({ params }) => params.id)).toEqual(['b']);
});

test('a write waits for its own uploads only', async () => {
  const { writeQueue, uploads } = await startSyncModules();
  uploads.startUpload('photo');
  await writeQueue.enqueueWrite({ ...buildCreateWrite('a'), fileIds: ['photo'] });
  await writeQueue.enqueueWrite(buildCreateWrite('b'));
  await advanceTime();

  uploads.finishUpload('photo');
  await advanceTime();

  expect(getCreatedIds()).toEqual(['b', 'a']);
});

describe('after file_missing', () => {
  async function sendWithMissingFile() {
    server.on('POST /comments', failOnce(refuse(422, 'file_missing', { details: { fileIds: ['photo'] } })));
    const modules = await startSyncModules();
    modules.uploads.finishUpload('photo');
    await modules.writeQueue.enqueueWrite({ ...buildCreateWrite('a'), fileIds: ['photo'] });
    await advanceTime(MAX_RETRY_DELAY_MS);
    return modules;
  }

  test('the file is uploaded again', async () => {
    const { uploads } = await sendWithMissingFile();

    expect(uploads.getStatus(['photo'])).toBe('pending');
  });

  test('the write is sent when the second upload finishes', async () => {
    const { writeQueue, uploads } = await sendWithMissingFile();

    uploads.finishUpload('photo');
    await advanceTime();

    expect(writeQueue.countUnsent()).toBe(0);
  });

  test('the local copy is deleted after the acknowledgement', async () => {
    const { uploads } = await sendWithMissingFile();

    uploads.finishUpload('photo');
    await advanceTime();

    expect(uploads.hasLocalFile('photo')).toBe(false);
  });
});

test('file_missing without a local copy refuses the write', async () => {
  server.on('POST /comments', () => refuse(422, 'file_missing', { details: { fileIds: ['photo'] } }));
  const { writeQueue } = await startSyncModules();

  await writeQueue.enqueueWrite({ ...buildCreateWrite('a'), fileIds: ['photo'] });
  await advanceTime();

  expect(writeQueue.store.getState().writes).toMatchObject([{ state: 'refused', failure: { code: 'file_missing' } }]);
});

test('a delete that finds the record gone succeeds', async () => {
  server.on('DELETE /comments/:id', () => refuse(404, 'not_found'));
  const { writeQueue } = await startSyncModules();

  await writeQueue.enqueueWrite(buildDeleteWrite('a'));
  await advanceTime();

  expect(writeQueue.countUnsent()).toBe(0);
});

test("a proxy's 404 page does not count as a successful delete", async () => {
  server.on('DELETE /comments/:id', () => respondWith(404, '404 page not found'));
  const { writeQueue } = await startSyncModules();

  await writeQueue.enqueueWrite(buildDeleteWrite('a'));
  await advanceTime();

  expect(writeQueue.countUnsent()).toBe(1);
});

test('a held write is sent when its hold ends, unless it was cancelled', async () => {
  const { writeQueue } = await startSyncModules();
  const undoneWriteId = await writeQueue.enqueueWrite({ ...buildDeleteWrite('a'), holdMs: UNDO_HOLD_MS });
  await writeQueue.enqueueWrite({ ...buildDeleteWrite('b'), holdMs: UNDO_HOLD_MS });

  await advanceTime(UNDO_HOLD_MS - 1);
  await writeQueue.flush();
  writeQueue.cancelWrite(undoneWriteId);
  await advanceTime(1);

  expect(server.getRequests('DELETE /comments/:id').map(({ params }) => params.id)).toEqual(['b']);
});

test('a write that was attempted before a restart cannot be cancelled', async () => {
  server.on('POST /comments', () => NO_RESPONSE);
  const writeId = await (await startSyncModules()).writeQueue.enqueueWrite(buildCreateWrite('a'));
  await advanceTime();
  onlineManager.setOnline(false);

  const { writeQueue } = await startSyncModules();

  expect(writeQueue.cancelWrite(writeId)).toBe(false);
});

test('enqueueWrite rejects and sends nothing when storage fails', async () => {
  const { writeQueue } = await startSyncModules();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(writeQueue.enqueueWrite(buildCreateWrite('a'))).rejects.toThrow('Disk full');
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(getCreatedIds()).toEqual([]);
});

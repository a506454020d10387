import { advanceTime } from '@tests/async';
import { buildUpdateWrite } from '@tests/commentWrites';
import { CREDENTIALS, restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { getTransfers, MEGABYTE, queueFile } from '@tests/uploads';

import { FileTooLargeError, MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';
import { useSessionStore } from '@/stores/session';

import { STALL_TIMEOUT_MS } from '../stallTimeout';

const FIRST_RETRY_DELAY_MS = 1000;

let app: SignedInApp;

const getUpload = (id: string) => app.account.uploads.state.getState()[id];
const getLastTransfer = () => getTransfers(app).at(-1)!;
const getStoredBytes = () => app.platform.files.getSize('documents/uploads');

async function addFile(options?: Parameters<typeof queueFile>[1]) {
  const id = await queueFile(app, options);
  await advanceTime();
  return id;
}

async function respondToLastTransfer(status: number, body?: string | object) {
  getLastTransfer().respond(status, body);
  await advanceTime();
}

async function restartApp() {
  app = await restartEngine(app);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
});

afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('an added file is sent at once with its id and display name', async () => {
    const id = await addFile({ name: '현장 📷 100%.jpg' });

    expect(getLastTransfer()).toMatchObject({
      url: 'https://crewday.test/files',
      formFields: { id, name: '현장 📷 100%.jpg' },
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  test('a third file waits for one of two transfers to end', async () => {
    await Promise.all([addFile(), addFile(), addFile()]);
    expect(getTransfers(app)).toHaveLength(2);

    await respondToLastTransfer(201);

    expect(getTransfers(app)).toHaveLength(3);
  });

  test('a file above the limit is refused without a transfer or a stored copy', async () => {
    await expect(addFile({ size: MAX_FILE_SIZE_BYTES + 1 })).rejects.toThrow(FileTooLargeError);

    expect(getTransfers(app)).toEqual([]);
    expect(await getStoredBytes()).toBeNull();
  });

  test("finishing one draft's upload leaves another draft's upload unchanged", async () => {
    const otherId = await addFile({ owner: { type: 'report', id: 'report-2' } });
    const otherUpload = getUpload(otherId);
    const id = await addFile({ owner: { type: 'report', id: 'report-1' } });

    await respondToLastTransfer(201);

    expect(getUpload(id)).toMatchObject({ state: 'uploaded', owner: { id: 'report-1' } });
    expect(getUpload(otherId)).toBe(otherUpload);
  });

  test('a cancelled upload stays stopped across a restart until it is retried', async () => {
    const id = await addFile();
    app.account.uploads.cancelUpload(id);
    await restartApp();
    expect(getTransfers(app).map(({ signal }) => signal.aborted)).toEqual([true]);

    app.account.uploads.retryUpload(id);
    await advanceTime();

    expect(getTransfers(app).map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  test('a folder upload leaves the queue once it is stored', async () => {
    const id = await addFile({ owner: { type: 'folder', id: 'folder-1' } });

    await respondToLastTransfer(201);

    expect(getLastTransfer().formFields?.folderId).toBe('folder-1');
    expect(getUpload(id)).toBeUndefined();
    expect(await getStoredBytes()).toBeNull();
  });
});

describe('failures', () => {
  test('a file queued offline is sent after a restart and a purge of the cache', async () => {
    setOnline(false);
    const id = await addFile();
    await app.platform.files.clearCache();
    await restartApp();

    setOnline(true);
    await advanceTime();

    expect(getTransfers(app).map(({ formFields }) => formFields?.id)).toEqual([id]);
  });

  test('an upload that a crash left in progress starts again', async () => {
    await addFile();

    await restartApp();

    expect(getTransfers(app)).toHaveLength(2);
  });

  test('a stalled transfer is aborted and retried', async () => {
    await addFile();

    await advanceTime(STALL_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

    expect(getTransfers(app).map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  test('a slow transfer that advances is not aborted', async () => {
    await addFile();

    for (let sentBytes = 1; sentBytes <= 10; sentBytes += 1) {
      await advanceTime(STALL_TIMEOUT_MS / 2);
      getLastTransfer().onProgress(sentBytes, 1000);
    }

    expect(getTransfers(app).map(({ signal }) => signal.aborted)).toEqual([false]);
  });

  test.each([
    [502, 'waiting', 'The server is having trouble. Try again in a moment.'],
    [413, 'failed', 'This is too large for the server to accept.'],
  ])('an HTML page with status %d leaves the upload %s with a readable message', async (status, state, message) => {
    const id = await addFile();

    await respondToLastTransfer(status, '<html><h1>nginx</h1></html>');

    expect(getUpload(id)).toMatchObject({ state, error: { message } });
  });

  test("a captive portal's page is not taken for success", async () => {
    const id = await addFile();

    await respondToLastTransfer(200, '<html>Sign in to Wi-Fi</html>');

    expect(getUpload(id)?.state).toBe('waiting');
  });

  test('an expired session keeps the upload for the next sign-in', async () => {
    await addFile();
    await respondToLastTransfer(401, { code: 'session_expired', message: 'Sign in again.' });
    expect(useSessionStore.getState().status).toBe('expired');

    await app.engine.signIn(CREDENTIALS);
    await advanceTime();

    expect(getTransfers(app)).toHaveLength(2);
  });

  test('a revoked device deletes its queued files', async () => {
    await addFile();

    await respondToLastTransfer(401, { code: 'device_revoked', message: 'This device was revoked.' });

    expect(await getStoredBytes()).toBeNull();
  });
});

describe('a file above 8 MB', () => {
  const size = 10 * MEGABYTE;
  const getSentChunkIndexes = () => getTransfers(app).map(({ url }) => Number(url.split('/').at(-1)));

  function setMissingChunks(missingChunkIndexes: number[]) {
    app.server.on('POST /uploads', ({ body }) => ({ id: body.id, chunkSize: 4 * MEGABYTE, missingChunkIndexes }));
    app.server.on('POST /uploads/:id/complete', ({ params }) => ({ id: params.id }));
  }

  test('is completed after its last chunk', async () => {
    setMissingChunks([0, 1, 2]);
    const id = await addFile({ size });

    for (let index = 0; index < 3; index += 1) await respondToLastTransfer(204);

    expect(app.server.getRequests('POST /uploads/:id/complete')).toHaveLength(1);
    expect(getUpload(id)?.state).toBe('uploaded');
    expect(await app.platform.files.getCacheSize()).toBe(0);
  });

  test('repeats only the interrupted chunk after a dropped connection', async () => {
    setMissingChunks([0, 1, 2]);
    await addFile({ size });
    await respondToLastTransfer(204);
    setMissingChunks([1, 2]);

    getLastTransfer().dropConnection();
    await advanceTime(FIRST_RETRY_DELAY_MS);
    await respondToLastTransfer(204);

    expect(getSentChunkIndexes()).toEqual([0, 1, 1, 2]);
  });

  test('counts stored chunks in its progress and estimates the time left', async () => {
    setMissingChunks([1, 2]);
    const id = await addFile({ size });

    await advanceTime(2000);
    getLastTransfer().onProgress(2 * MEGABYTE, 4 * MEGABYTE);

    expect(getUpload(id)).toMatchObject({ bytesSent: 6 * MEGABYTE, secondsLeft: 4 });
  });
});

describe('a queued write with an attachment', () => {
  async function enqueueWrite(fileId: string) {
    await app.account.writeQueue.enqueueWrite({ ...buildUpdateWrite('comment-1', 'Dock 3'), fileIds: [fileId] });
  }

  test('keeps the local file until it is acknowledged', async () => {
    app.server.on('PATCH /comments/:id', () => refuse(503, 'service_unavailable'));
    await enqueueWrite(await addFile({ size: 700 }));
    await respondToLastTransfer(201);
    expect(await getStoredBytes()).toBe(700);

    app.server.on('PATCH /comments/:id', () => ({}));
    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(await getStoredBytes()).toBeNull();
  });

  test('uploads the file again when the server has deleted it', async () => {
    const id = await addFile();
    app.server.on('PATCH /comments/:id', () => refuse(422, 'file_missing', { details: { fileIds: [id] } }));
    await enqueueWrite(id);

    await respondToLastTransfer(201);

    expect(getTransfers(app).map(({ formFields }) => formFields?.id)).toEqual([id, id]);
  });

  test('is not sent when the local file is gone', async () => {
    setOnline(false);
    const id = await addFile();
    await enqueueWrite(id);
    await app.platform.files.deletePath('documents/uploads');

    setOnline(true);
    await advanceTime();

    expect(getUpload(id)).toMatchObject({ state: 'failed', error: { code: 'local_file_missing' } });
    expect(app.server.getRequests('PATCH /comments/:id')).toEqual([]);
  });
});

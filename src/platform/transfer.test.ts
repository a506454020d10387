import { Directory, DownloadTask, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createTransferAdapter } from './transfer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const transfer = createTransferAdapter();
const request = {
  url: 'https://crewday.test/files',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function createNamedFile() {
  const file = new File(Paths.document, 'content.pdf');
  file.write('plan');
  return { uri: file.uri, name: 'Plan.pdf', mime: 'application/pdf' };
}

function mockDownload(download: () => Promise<null>) {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementation(download);
}

function mockUpload(status: number, body = '') {
  return jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, body, headers: {} });
}

afterEach(() => jest.clearAllMocks());

test('sendFile sends form fields as multipart', async () => {
  const upload = mockUpload(201);

  await transfer.sendFile({ ...request, method: 'POST', source: 'documents/1', formFields: { name: '회의록.pdf' } });

  expect(upload.mock.lastCall?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: { name: '회의록.pdf' },
    headers: request.headers,
  });
});

test('sendFile sends a chunk as the request body', async () => {
  const upload = mockUpload(204);

  await transfer.sendFile({ ...request, method: 'PUT', source: 'cache/chunks/1' });

  expect(upload.mock.lastCall?.[1]).toMatchObject({ httpMethod: 'PUT', uploadType: UploadType.BINARY_CONTENT });
});

test('sendFile resolves with an error response', async () => {
  mockUpload(502, '<html>');

  const response = await transfer.sendFile({ ...request, method: 'PUT', source: 'cache/chunks/1' });

  expect(response).toEqual({ status: 502, body: '<html>' });
});

test.each(['HTTP 404', 'server returned HTTP 404'])('downloadFile reads the status from "%s"', async (reason) => {
  mockDownload(() => Promise.reject(new Error(`Unable to download a file: ${reason}`)));

  expect(await transfer.downloadFile({ ...request, destination: 'cache/downloads/1' })).toBe(404);
});

test('downloadFile rejects when the connection fails', async () => {
  mockDownload(() => Promise.reject(new Error('Connection reset')));

  await expect(transfer.downloadFile({ ...request, destination: 'cache/downloads/1' })).rejects.toThrow('reset');
});

test('downloadFile rejects on abort although the native task never settles', async () => {
  mockDownload(() => new Promise(() => {}));
  const controller = new AbortController();
  const download = transfer.downloadFile({ ...request, destination: 'cache/downloads/1', signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
});

test('shareFile shares the file under its display name', async () => {
  await transfer.shareFile(createNamedFile());

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Plan\.pdf$/);
});

if (Platform.OS === 'ios') {
  test('saveFile uses the share sheet', async () => {
    expect(await transfer.saveFile(createNamedFile())).toBe('delegated');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  test('saveFile keeps an existing file of the same name', async () => {
    const directory = new Directory(Paths.document, 'Shared');
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    await transfer.saveFile(createNamedFile());

    await transfer.saveFile(createNamedFile());

    expect(directory.list().map((entry) => entry.name)).toEqual(['Plan.pdf', 'Plan (2).pdf']);
  });

  test('saveFile reports a dismissed directory picker as cancelled', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await transfer.saveFile(createNamedFile())).toBe('cancelled');
  });

  test('openFile grants the viewer read access', async () => {
    await transfer.openFile(createNamedFile());

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
  });
}

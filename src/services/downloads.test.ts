import { act } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { renderHookWithProviders } from '@tests/render';

import { useToastStore } from '@/stores/toast';
import type { RemoteFile } from '@/sync/downloads';

import { useDownload } from './downloads';

const PLAN = { id: 'file-1', name: 'Plan.pdf', mime: 'application/pdf' };
const EXPORT = { path: '/reports/export', name: 'Reports.xlsx', mime: 'application/zip' };

async function setUpDownloads() {
  const app = await startSignedInEngine();
  const { files } = app.platform;
  const transfer = jest.mocked(app.platform.transfer);
  transfer.downloadFile.mockImplementation(async ({ destination }) => {
    await files.writeText(destination, 'content');
    return 200;
  });
  const { result } = renderHookWithProviders(useDownload, app);
  return {
    server: app.server,
    files,
    transfer,
    openFile: (file: RemoteFile) => act(() => result.current.openFile(file)),
  };
}

test('a stored file is downloaded once', async () => {
  const { transfer, openFile } = await setUpDownloads();

  await openFile(PLAN);
  await openFile(PLAN);

  expect(transfer.downloadFile).toHaveBeenCalledTimes(1);
  expect(transfer.openFile).toHaveBeenCalledTimes(2);
});

test('an export is downloaded each time', async () => {
  const { transfer, openFile } = await setUpDownloads();

  await openFile(EXPORT);
  await openFile(EXPORT);

  expect(transfer.downloadFile).toHaveBeenCalledTimes(2);
});

test('an interrupted download leaves no partial file', async () => {
  const { files, transfer, openFile } = await setUpDownloads();
  transfer.downloadFile.mockImplementation(async ({ destination }) => {
    await files.writeText(destination, 'cont');
    throw new Error('Connection reset');
  });

  await openFile(PLAN);

  expect(transfer.openFile).not.toHaveBeenCalled();
  expect(await files.getCacheSize()).toBe(0);
});

test('a deleted file says so', async () => {
  const { transfer, openFile } = await setUpDownloads();
  transfer.downloadFile.mockResolvedValue(404);

  await openFile(PLAN);

  expect(useToastStore.getState().toast?.message).toBe('This file was deleted, or you no longer have access to it.');
});

test('a refused export shows the message of the server', async () => {
  const { server, transfer, openFile } = await setUpDownloads();
  transfer.downloadFile.mockResolvedValue(422);
  server.on('GET /reports/export', () => refuse(422, 'export_too_large', { message: 'Choose a shorter period.' }));

  await openFile(EXPORT);

  expect(useToastStore.getState().toast?.message).toBe('Choose a shorter period.');
});

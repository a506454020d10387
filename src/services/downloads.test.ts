import { act } from '@testing-library/react-native';
import { startSignedInEngine } from '@tests/engine';
import { renderHookWithProviders } from '@tests/render';

import { useToastStore } from '@/stores/toast';
import type { RemoteFile } from '@/sync/downloads';

import { useDownload } from './downloads';

const PLAN = { id: 'file-1', name: 'Plan.pdf', mime: 'application/pdf' };

async function setUpDownloads() {
  const app = await startSignedInEngine();
  const { files } = app.platform;
  const transfer = jest.mocked(app.platform.transfer);
  transfer.downloadFile.mockImplementation(async ({ destination }) => {
    await files.writeText(destination, 'content');
    return 200;
  });
  const { result } = renderHookWithProviders(useDownload, app);
  return { files, transfer, openFile: (file: RemoteFile) => act(() => result.current.openFile(file)) };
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
  const spreadsheet = { path: '/reports/export', name: 'Reports.xlsx', mime: 'application/zip' };

  await openFile(spreadsheet);
  await openFile(spreadsheet);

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

import type { PickedFile, UploadOwner } from '@/sync/uploads/upload';

import type { SignedInApp, TestApp } from './engine';
import type { FakeTransferAdapter } from './fakeFiles';

export const MEGABYTE = 1024 * 1024;

type FileOptions = Partial<PickedFile> & { size?: number; owner?: UploadOwner };

/** Adds a file to the upload queue and returns its id. */
export async function queueFile({ account }: SignedInApp, options: FileOptions = {}): Promise<string> {
  const { size = 1000, owner = { type: 'report', id: 'report-1' }, ...fields } = options;
  const pickedFile = { uri: `file:///capture?size=${size}`, name: 'dock.jpg', mime: 'image/jpeg', ...fields };
  return (await account.uploads.addFile(pickedFile, owner)).id;
}

/** Returns every file and chunk request so far, oldest first. */
export function getTransfers({ platform }: TestApp) {
  return (platform.transfer as FakeTransferAdapter).uploads;
}

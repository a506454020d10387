import { startSignedInEngine } from '@tests/engine';

import type { CapturedMedia } from '@/lib/media/captureItem';

import type { AttachmentRequest } from './attachmentRequest';
import { openCaptureSession } from './captureSession';
import { pickLibraryMedia } from './pickers';

jest.mock('expo-image-manipulator', () => jest.requireActual('@tests/fakeImageManipulator'));
jest.mock('./pickers', () => ({ pickLibraryMedia: jest.fn() }));

const VIDEO: CapturedMedia = { kind: 'video', uri: 'file:///camera/clip.mp4', name: 'dock.mp4', mime: 'video/mp4' };
const REQUEST: AttachmentRequest = {
  owner: { type: 'report', id: 'report-1' },
  freeCount: 5,
  isPhotoOnly: false,
  hasCaptions: true,
};

async function openSession() {
  const { account } = await startSignedInEngine();
  return { captures: account.captures, session: openCaptureSession(REQUEST, account) };
}

test('a recording that ends after the session has closed is recovered without a restart', async () => {
  const { captures, session } = await openSession();

  session.closeSession();
  await session.addMedia(VIDEO);

  expect(captures.state.getState().recoveredItems).toMatchObject([{ name: 'dock.mp4' }]);
});

test('a recording that ends after Discard is deleted', async () => {
  const { captures, session } = await openSession();

  session.discardItems();
  await session.addMedia(VIDEO);

  expect(captures.countUnsent()).toBe(0);
});

test('a library import that ends after the session has closed is deleted', async () => {
  const { captures, session } = await openSession();
  jest.mocked(pickLibraryMedia).mockResolvedValue([VIDEO]);

  const libraryImport = session.importFromLibrary();
  session.closeSession();
  await libraryImport;

  expect(captures.countUnsent()).toBe(0);
});

import { restartEngine, type SignedInApp, startSignedInEngine } from '@tests/engine';

import type { CapturedMedia } from '@/lib/media/captureItem';
import { FileTooLargeError } from '@/lib/media/limits';

const PHOTO: CapturedMedia = { kind: 'image', uri: 'file:///camera/photo.jpg', name: 'dock.jpg', mime: 'image/jpeg' };
const VIDEO: CapturedMedia = { kind: 'video', uri: 'file:///camera/clip.mp4', name: 'dock.mp4', mime: 'video/mp4' };

async function restartAndListItems(app: SignedInApp) {
  const { account } = await restartEngine(app);
  return account.captures.state.getState().recoveredItems;
}

test('recovers a capture after the system has purged the cache', async () => {
  const app = await startSignedInEngine();
  const item = await app.account.captures.addMedia(PHOTO);

  await app.platform.files.clearCache();

  expect(await restartAndListItems(app)).toEqual([item]);
});

test('recovers a video and its poster after an update has moved the container', async () => {
  const app = await startSignedInEngine();
  await app.account.captures.addMedia(VIDEO);

  app.platform.files.getUri = (path) => `file:///new-container/${path}`;

  const movedUri = expect.stringContaining('new-container');
  expect(await restartAndListItems(app)).toMatchObject([{ uri: movedUri, posterUri: movedUri, durationSec: 24 }]);
});

test('does not recover a capture whose file is gone', async () => {
  const app = await startSignedInEngine();
  await app.account.captures.addMedia(PHOTO);

  await app.platform.files.deletePath('documents/captures');

  expect(await restartAndListItems(app)).toEqual([]);
});

test('keeps no file of a video over the size limit', async () => {
  const { account, platform } = await startSignedInEngine();

  const result = account.captures.addMedia({ ...VIDEO, uri: 'file:///tour.mp4?size=104857601' });

  await expect(result).rejects.toThrow(FileTooLargeError);
  expect(await platform.files.getSize('documents/captures')).toBeNull();
});

test('counts a capture among the items that signing out would lose', async () => {
  const { account } = await startSignedInEngine();

  await account.captures.addMedia(PHOTO);

  expect(account.countUnsent()).toBe(1);
});

test('signing out deletes the captures', async () => {
  const { account, engine, platform } = await startSignedInEngine();
  await account.captures.addMedia(PHOTO);

  await engine.signOut();

  expect(await platform.files.getSize('documents/captures')).toBeNull();
});

test('deletes a recording that arrives after the account was erased', async () => {
  const { account, engine, platform } = await startSignedInEngine();
  await engine.signOut();

  await account.captures.addMedia(VIDEO);

  expect(await platform.files.getSize('documents/captures')).toBeNull();
});

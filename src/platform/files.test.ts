import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createFileAdapter } from './files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const files = createFileAdapter();

test('moveFile moves a capture into directories that do not exist yet', async () => {
  const capture = new File(Paths.cache, 'capture.jpg');
  capture.write('photo');

  await files.moveFile(capture.uri, 'documents/uploads/1/content.jpg');

  expect(await files.readText('documents/uploads/1/content.jpg')).toBe('photo');
  expect(await files.getSize('cache/capture.jpg')).toBeNull();
});

test('getUri resolves a path against the current container and escapes the name', () => {
  expect(files.getUri('documents/a%20b #1.docx')).toBe(`${Paths.document.uri}a%2520b%20%231.docx`);
});

test('getUri escapes the characters that Android rejects in a URI', () => {
  expect(files.getUri('documents/[Notice]^2.pdf')).toBe(`${Paths.document.uri}%5BNotice%5D%5E2.pdf`);
});

test('copyRange replaces the destination with the bytes of the range', async () => {
  await files.writeText('documents/video.mp4', '0123456789');
  await files.copyRange('documents/video.mp4', { offset: 0, length: 8 }, 'cache/chunks/1');

  await files.copyRange('documents/video.mp4', { offset: 8, length: 2 }, 'cache/chunks/1');

  expect(await files.readText('cache/chunks/1')).toBe('89');
});

test('readText returns null for a missing file', async () => {
  expect(await files.readText('documents/missing.json')).toBeNull();
});

test('deletePath deletes a directory with its contents', async () => {
  await files.writeText('documents/member/nested/file.txt', 'text');

  await files.deletePath('documents/member');

  expect(await files.getSize('documents/member/nested/file.txt')).toBeNull();
});

test('deletePath accepts a missing path', async () => {
  await expect(files.deletePath('documents/missing')).resolves.toBeUndefined();
});

test('clearCache deletes downloads and cached images and keeps queued files', async () => {
  await files.writeText('cache/downloads/1/plan.pdf', 'download');
  await files.writeText('documents/uploads/2/content.jpg', 'photo');

  await files.clearCache();

  expect(await files.getSize('cache/downloads/1/plan.pdf')).toBeNull();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(await files.getSize('documents/uploads/2/content.jpg')).toBe(5);
});

test.each(['ExpoVideoCache', 'expo-video-cache'])('clearCache deletes the streamed videos in %s', async (directory) => {
  await files.writeText(`cache/${directory}/1.mp4`, 'video');

  await files.clearCache();

  expect(await files.getSize(`cache/${directory}/1.mp4`)).toBeNull();
});

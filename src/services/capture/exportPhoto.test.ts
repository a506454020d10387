import { createFakeFileAdapter } from '@tests/fakeFiles';
import { encoder } from '@tests/fakeImageManipulator';

import type { CaptureItem } from '@/lib/media/captureItem';
import type { Stroke } from '@/lib/media/markup';

import { exportPhoto } from './exportPhoto';

jest.mock('expo-image-manipulator', () => jest.requireActual('@tests/fakeImageManipulator'));

const OUTPUT_PATH = 'cache/output.jpg';
const STROKES: Stroke[] = [{ tool: 'arrow', color: 'red', start: { x: 0, y: 0 }, points: [{ x: 1, y: 1 }] }];

async function runExport(edits: Partial<CaptureItem>, { isOriginalQuality = false } = {}) {
  const files = createFakeFileAdapter();
  const flattenMarkup = jest.fn(async (photo) => photo.uri);
  const item: CaptureItem = {
    id: 'photo',
    kind: 'image',
    uri: 'file:///4000x3000.jpg',
    name: 'IMG_5195.HEIC',
    mime: 'image/heic',
    sizeBytes: 4_000_000,
    caption: '',
    rotationDegrees: 0,
    strokes: [],
    ...edits,
  };
  const photo = await exportPhoto(item, { isOriginalQuality, flattenMarkup, files, outputPath: OUTPUT_PATH });
  return { item, photo, flattenMarkup, byteCount: await files.getSize(OUTPUT_PATH) };
}

afterEach(() => jest.restoreAllMocks());

test('reduces the long edge to 2,560 pixels', async () => {
  expect((await runExport({})).photo).toMatchObject({ width: 2560, height: 1920 });
});

test('does not enlarge a small photo', async () => {
  expect((await runExport({ uri: 'file:///640x480.jpg' })).photo).toMatchObject({ width: 640, height: 480 });
});

test('names a converted photo as a JPEG', async () => {
  expect((await runExport({})).photo).toMatchObject({ name: 'IMG_5195.jpg', mime: 'image/jpeg' });
});

test('lowers the quality of a detailed photo until it fits in 1.5 MB', async () => {
  jest.replaceProperty(encoder, 'bytesPerPixel', 0.55);

  expect((await runExport({})).byteCount).toBeLessThanOrEqual(1_500_000);
});

test('reduces the dimensions of a photo that exceeds 1.5 MB at the lowest quality', async () => {
  jest.replaceProperty(encoder, 'bytesPerPixel', 1);

  expect((await runExport({})).byteCount).toBeLessThanOrEqual(1_500_000);
});

test('leaves an unedited photo unchanged in original quality', async () => {
  const { item, photo } = await runExport({}, { isOriginalQuality: true });

  expect(photo).toBe(item);
});

test.each([
  ['an animated GIF', { mime: 'image/gif' }],
  ['a small PNG', { mime: 'image/png', sizeBytes: 300_000 }],
])('leaves %s unchanged', async (_description, fields) => {
  const { item, photo } = await runExport(fields);

  expect(photo).toBe(item);
});

test('keeps every pixel of a rotated photo in original quality', async () => {
  const { photo } = await runExport({ rotationDegrees: 90 }, { isOriginalQuality: true });

  expect(photo).toMatchObject({ width: 3000, height: 4000 });
});

test('draws markup on the rotated photo at its output size', async () => {
  const { flattenMarkup } = await runExport({ rotationDegrees: 90, strokes: STROKES });

  expect(flattenMarkup).toHaveBeenCalledWith(expect.objectContaining({ width: 1920, height: 2560 }), STROKES);
});

test('limits a photo with markup to 4,096 pixels in original quality', async () => {
  const { photo } = await runExport({ uri: 'file:///8192x6144.jpg', strokes: STROKES }, { isOriginalQuality: true });

  expect(photo).toMatchObject({ width: 4096, height: 3072 });
});

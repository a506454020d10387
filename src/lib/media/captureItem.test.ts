import { getRotatedSize, parseExifCaptureTime, rotateItemClockwise, type CaptureItem } from './captureItem';

const PHOTO: CaptureItem = {
  id: 'photo',
  kind: 'image',
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mime: 'image/jpeg',
  width: 4000,
  height: 3000,
  sizeBytes: 4_000_000,
  caption: '',
  rotationDegrees: 0,
  strokes: [{ tool: 'arrow', color: 'red', start: { x: 0.25, y: 0 }, points: [{ x: 0.5, y: 1 }] }],
};

test('a quarter turn swaps the width and the height', () => {
  expect(getRotatedSize(rotateItemClockwise(PHOTO))).toEqual({ width: 3000, height: 4000 });
});

test('markup turns with the photo', () => {
  expect(rotateItemClockwise(PHOTO).strokes).toMatchObject([{ start: { x: 1, y: 0.25 }, points: [{ x: 0, y: 0.5 }] }]);
});

test('four quarter turns restore the photo', () => {
  expect([1, 2, 3, 4].reduce(rotateItemClockwise, PHOTO)).toEqual(PHOTO);
});

test('reads the EXIF capture time with its offset', () => {
  const exif = { DateTimeOriginal: '2027:01:08 08:30:00', OffsetTimeOriginal: '+09:00' };

  expect(parseExifCaptureTime(exif)).toBe('2027-01-07T23:30:00.000Z');
});

test('reads an EXIF capture time without an offset as local time', () => {
  expect(parseExifCaptureTime({ DateTimeOriginal: '2027:01:08 08:30:00' })).toBe(
    new Date(2027, 0, 8, 8, 30).toISOString(),
  );
});

test.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])('finds no capture time in %j', (exif) => {
  expect(parseExifCaptureTime(exif)).toBeUndefined();
});

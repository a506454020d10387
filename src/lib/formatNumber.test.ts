import { formatDuration, formatFileSize } from './formatNumber';

test.each([
  [0, '0 B'],
  [655_360, '640 KB'],
  [1_048_575, '1 MB'],
  [29_779_558, '28.4 MB'],
  [104_857_600, '100 MB'],
])('formatFileSize(%d) is %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test.each([
  [24, '0:24'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

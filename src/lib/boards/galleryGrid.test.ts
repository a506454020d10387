import { splitIntoGridRows } from './galleryGrid';

test.each([
  [0, []],
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
  [20, [3, 3]],
])('%d photos give rows of %j', (photoCount, expectedLengths) => {
  const rows = splitIntoGridRows(Array.from({ length: photoCount }));

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
});

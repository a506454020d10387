import { moveId, toggleIds } from './idLists';

test.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
])('moveId moves an id to index %i', (newIndex, expectedIds) => {
  expect(moveId(['a', 'b', 'c'], 'b', newIndex)).toEqual(expectedIds);
});

test('toggleIds appends the ids that are missing', () => {
  expect(toggleIds(['b', 'a'], ['a', 'c'])).toEqual(['b', 'a', 'c']);
});

test('toggleIds removes the ids when none is missing', () => {
  expect(toggleIds(['a', 'b', 'c'], ['a', 'c'])).toEqual(['b']);
});

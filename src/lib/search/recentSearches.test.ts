import { addRecentSearch } from './recentSearches';

test('moves a repeated search to the top', () => {
  expect(addRecentSearch(['dock', 'Budget'], 'budget')).toEqual(['budget', 'dock']);
});

test('drops the oldest of nine searches', () => {
  expect(addRecentSearch([...'abcdefgh'], 'new')).toEqual(['new', ...'abcdefg']);
});

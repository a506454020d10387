const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `query` first, in place of an earlier search that differs only in letter case. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const otherSearches = recentSearches.filter((search) => search.toLowerCase() !== query.toLowerCase());
  return [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

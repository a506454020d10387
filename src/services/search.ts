import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { SearchResult, SearchScope } from '@/api/generated';
import { searchRecordsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/paging';
import { addRecentSearch } from '@/lib/search/recentSearches';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useMemberValue } from './useMemberValue';

export const MIN_QUERY_LENGTH = 2;
const NO_SEARCHES: string[] = [];

export type SearchRequest = { query: string; scope: SearchScope | 'all'; roomId?: string };

export function useSearchResults({ query, scope, roomId }: SearchRequest): UseInfiniteQueryResult<SearchResult[]> {
  return useInfiniteQuery({
    ...searchRecordsInfiniteOptions({ query: { q: query, scope, parentId: roomId } }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length + 1 : null),
    select: flattenPages,
    // Results depend on the member's access at this moment, and no socket event invalidates them.
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

type RecentSearches = {
  searches: string[];
  addSearch: (query: string) => void;
  removeSearch: (query: string) => void;
  clearSearches: () => void;
};

export function useRecentSearches(): RecentSearches {
  const [searches, setSearches] = useMemberValue('search.recent', NO_SEARCHES);
  return {
    searches,
    addSearch: useCallback((query) => setSearches(addRecentSearch(searches, query)), [searches, setSearches]),
    removeSearch: (query) => setSearches(searches.filter((search) => search !== query)),
    clearSearches: () => setSearches(NO_SEARCHES),
  };
}

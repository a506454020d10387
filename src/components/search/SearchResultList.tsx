import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchResult } from '@/api/generated';
import { QueryList } from '@/layout/QueryList';
import { openItem } from '@/navigation/openItem';
import { useRecentSearches, useSearchResults, type SearchRequest } from '@/services/search';

import { SearchResultRow } from './SearchResultRow';

export const SearchResultList = memo(function SearchResultList(request: SearchRequest): ReactNode {
  const { t } = useTranslation('search');
  const results = useSearchResults(request);
  const { addSearch } = useRecentSearches();
  const { query, scope, roomId } = request;

  const openResult = useCallback(
    (result: SearchResult) => {
      addSearch(query);
      openItem(result);
    },
    [addSearch, query],
  );

  return (
    <QueryList
      query={results}
      items={results.data}
      getKey={(result) => result.sourceId}
      renderItem={(result) => <SearchResultRow result={result} onOpen={openResult} />}
      errorTitle={t('loadError')}
      empty={{
        icon: SearchX,
        title: t('empty.title', { query }),
        message: t(scope === 'all' || roomId ? 'empty.message' : 'empty.scopedMessage'),
      }}
    />
  );
});

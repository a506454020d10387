import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { RecentSearchList } from '@/components/search/RecentSearchList';
import { SearchResultList } from '@/components/search/SearchResultList';
import { SearchField } from '@/components/SearchField';
import { StateView } from '@/components/StateView';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { MIN_QUERY_LENGTH, useRecentSearches, type SearchRequest } from '@/services/search';

const SCOPES = ['all', 'chat', 'mail', 'board', 'document', 'report', 'approval', 'task'] as const;
const TYPING_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 200;

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation('search');
  const roomId = route.params?.roomId;
  const [scope, setScope] = useState<SearchRequest['scope']>(route.params?.scope ?? 'all');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  // The server counts code points, and one emoji is two UTF-16 code units.
  const isSearchable = [...query].length >= MIN_QUERY_LENGTH;
  const { addSearch } = useRecentSearches();

  return (
    <ScreenFrame
      header={
        <ScreenHeader>
          <SearchField
            autoFocus
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => isSearchable && addSearch(query)}
            placeholder={t(roomId ? 'roomPlaceholder' : 'placeholder')}
            maxLength={MAX_QUERY_LENGTH}
          />
        </ScreenHeader>
      }
      toolbar={
        !roomId && (
          <ChipRow
            options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        )
      }
      offlineMessage={t('offline')}
    >
      {isSearchable ? (
        <SearchResultList query={query} scope={scope} roomId={roomId} />
      ) : (
        <ScrollBody>
          {query === '' ? (
            <RecentSearchList isRoomSearch={Boolean(roomId)} onSelect={setText} />
          ) : (
            <StateView
              icon={Search}
              title={t('hint.title')}
              message={t('hint.message', { length: MIN_QUERY_LENGTH })}
            />
          )}
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { StateView } from '@/components/StateView';
import { TitledSection } from '@/components/TitledSection';
import { useRecentSearches } from '@/services/search';

type Props = { isRoomSearch: boolean; onSelect: (query: string) => void };

export function RecentSearchList({ isRoomSearch, onSelect }: Props): ReactNode {
  const { t } = useTranslation('search');
  const { searches, removeSearch, clearSearches } = useRecentSearches();

  if (searches.length === 0) {
    const intro = isRoomSearch ? 'roomIntro' : 'intro';
    return <StateView icon={Search} title={t(`${intro}.title`)} message={t(`${intro}.message`)} />;
  }
  return (
    <TitledSection title={t('recent.title')} action={{ label: t('recent.clear'), onPress: clearSearches }}>
      <RowGroup>
        {searches.map((query) => (
          <ListRow
            key={query}
            leading={<Icon icon={Clock} />}
            title={query}
            onPress={() => onSelect(query)}
            action={
              <IconButton
                icon={X}
                iconSize={18}
                color="foreground-muted"
                label={t('recent.remove', { query })}
                onPress={() => removeSearch(query)}
              />
            }
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

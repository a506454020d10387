import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartList } from '@/components/organization/ChartList';
import { SearchField } from '@/components/SearchField';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const SEARCH_DELAY_MS = 100;

export function OrganizationChartScreen(): ReactNode {
  const { t } = useTranslation(['organization', 'common']);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  return (
    <ScreenFrame
      header={<ScreenHeader variant="tab" title={t('common:tabs.Organization')} />}
      toolbar={<SearchField placeholder={t('search')} value={typedText} onChangeText={setTypedText} />}
    >
      <ChartList searchText={searchText} />
    </ScreenFrame>
  );
}

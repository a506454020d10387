import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/layout/QueryList';
import { getEntriesOnDate } from '@/lib/calendar/entries';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatFullDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { EntryQuery } from '@/services/calendar/entries';
import { useHiddenLayers } from '@/services/calendar/layers';
import { useToday } from '@/services/clock';

import { type DatedEntry, EntryRow } from './EntryRow';

const getRowKey = ({ entry }: DatedEntry): string => entry.key;
const renderRow = (row: DatedEntry): ReactNode => <EntryRow {...row} />;

type Props = {
  query: EntryQuery;
  dates: CalendarDate[];
  emptyTitle: string;
  listHeader?: ReactNode;
  skeleton?: ReactNode;
};

/** The entries of each of `dates` under its heading. An entry of several days is listed on each of them. */
export function EntryList({ query, dates, emptyTitle, ...listProps }: Props): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const hasHiddenLayers = useHiddenLayers().hiddenIds.length > 0;
  const sections = dates.map((date) => ({
    key: date,
    title: joinDetails(date === today && t('common:time.today'), formatFullDate(date)),
    items: getEntriesOnDate(query.data ?? [], date).map((entry) => ({ entry, date })),
  }));
  return (
    <QueryList
      query={query}
      sections={sections}
      getKey={getRowKey}
      renderItem={renderRow}
      errorTitle={t('loadError')}
      empty={{
        icon: CalendarDays,
        tone: 'violet',
        title: emptyTitle,
        message: t(hasHiddenLayers ? 'empty.hiddenLayers' : 'empty.message'),
      }}
      {...listProps}
    />
  );
}

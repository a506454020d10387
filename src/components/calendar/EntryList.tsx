import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/layout/QueryList';
import { getEntriesOnDate } from '@/lib/calendar/entries';
import { formatDayHeading } from '@/lib/calendar/views';
import type { CalendarDate } from '@/lib/calendarDate';
import type { EntryQuery } from '@/services/calendar/entries';
import { useToday } from '@/services/clock';

import { type DatedEntry, EntryRow } from './EntryRow';
import { useEmptyMessage } from './useEmptyMessage';

const getRowKey = ({ entry }: DatedEntry): string => entry.key;
const renderRow = (row: DatedEntry): ReactNode => <EntryRow {...row} />;

type Props = { query: EntryQuery; dates: CalendarDate[]; listHeader?: ReactNode; fallback?: ReactNode };

/** The entries of each of `dates` under its heading. An entry of several days is listed on each of them. */
export function EntryList({ query, dates, ...listProps }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const emptyMessage = useEmptyMessage();
  const sections = dates.map((date) => ({
    key: date,
    title: formatDayHeading(date, today),
    items: getEntriesOnDate(query.data ?? [], date).map((entry) => ({ entry, date })),
  }));
  return (
    <QueryList
      query={query}
      sections={sections}
      getKey={getRowKey}
      renderItem={renderRow}
      errorTitle={t('loadError')}
      empty={{ icon: CalendarDays, tone: 'violet', title: t('empty.agenda'), message: emptyMessage }}
      {...listProps}
    />
  );
}

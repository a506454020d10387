import type { ReactNode } from 'react';

import { getAgendaDates } from '@/lib/calendar/views';
import { useTwoMonthEntries } from '@/services/calendar/entries';

import { EntryList } from './EntryList';
import { SwipePager } from './SwipePager';
import type { CalendarViewProps } from './viewProps';

export function AgendaView({ date, onPage }: CalendarViewProps): ReactNode {
  const query = useTwoMonthEntries(date);
  return (
    <SwipePager fillsParent onPage={onPage}>
      {/* The key resets the scroll position for each page. */}
      <EntryList key={date} query={query} dates={getAgendaDates(date)} />
    </SwipePager>
  );
}

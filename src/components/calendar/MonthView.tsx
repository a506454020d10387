import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { type DayMarking, MonthGrid } from '@/components/MonthGrid';
import { useQueryState } from '@/layout/queryState';
import { RetryBanner } from '@/layout/RetryBanner';
import { getEntriesOnDate } from '@/lib/calendar/entries';
import { HOLIDAY_STYLE } from '@/lib/calendar/layers';
import { type CalendarDate, getMonthStart } from '@/lib/calendarDate';
import { joinDetails } from '@/lib/formatText';
import { useMonthEntries } from '@/services/calendar/entries';

import { DayFallback } from './DayFallback';
import { EntryList } from './EntryList';
import { SwipePager } from './SwipePager';
import type { CalendarViewProps } from './viewProps';

export function MonthView({ date, onSelectDate, onPage }: CalendarViewProps): ReactNode {
  const { t } = useTranslation('calendar');
  const query = useMonthEntries(date);
  const state = useQueryState(query);
  const hasFailed = state === 'error' || state === 'unavailable';

  function getMarking(day: CalendarDate): DayMarking {
    const entries = getEntriesOnDate(query.data ?? [], day);
    const holiday = entries.find(({ kind }) => kind === 'holiday');
    const activeEntries = entries.filter(({ kind, isInactive }) => kind !== 'holiday' && !isInactive);
    const count = activeEntries.length;
    return {
      dotColors: [...new Set(activeEntries.map(({ style }) => style.color))],
      tone: holiday && HOLIDAY_STYLE.tone,
      description: joinDetails(holiday?.title, count > 0 && t('entry.count', { count })),
    };
  }

  return (
    <EntryList
      query={query}
      dates={[date]}
      fallback={<DayFallback date={date} query={query} />}
      listHeader={
        <>
          {/* Above the grid, because a small screen ends with the grid. */}
          {hasFailed && <RetryBanner message={t('loadError')} onRetry={query.refetch} />}
          <Card padding="none" className="px-1.5 pb-1 pt-2.5">
            <SwipePager onPage={onPage}>
              <MonthGrid
                key={getMonthStart(date)}
                month={date}
                selectedDate={date}
                onSelect={onSelectDate}
                getMarking={getMarking}
              />
            </SwipePager>
          </Card>
        </>
      }
    />
  );
}

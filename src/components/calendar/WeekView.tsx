import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { QueryFallback } from '@/layout/QueryFallback';
import { useQueryState } from '@/layout/queryState';
import { RetryBanner } from '@/layout/RetryBanner';
import { ScrollBody } from '@/layout/ScrollBody';
import { layOutColumns } from '@/lib/calendar/weekLayout';
import { type CalendarDate, getWeekDates } from '@/lib/calendarDate';
import { useMonthEntries } from '@/services/calendar/entries';

import { SwipePager } from './SwipePager';
import type { CalendarViewProps } from './viewProps';
import { AllDayRow } from './week/AllDayRow';
import { DayHeadings } from './week/DayHeadings';
import { GUTTER_WIDTH } from './week/geometry';
import { TimeGrid } from './week/TimeGrid';

const MAX_WEEK_LANE_COUNT = 2;
const MAX_DAY_LANE_COUNT = 4;
const SKELETON_BLOCK_CLASSES = ['mt-14 h-14', 'mt-32 h-28', 'mt-64 h-14', 'mt-14 h-20', 'mt-80 h-12'];

function WeekSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row gap-1 pe-16 ps-7">
        {SKELETON_BLOCK_CLASSES.map((className) => (
          <SkeletonBlock key={className} className={`flex-1 rounded-md ${className}`} />
        ))}
      </View>
    </Skeleton>
  );
}

type Props = CalendarViewProps & {
  /** Lists a day whose entries do not fit even when it has the whole width. */
  onListDate: (date: CalendarDate) => void;
};

/** A time grid of the week. Pressing a day's heading gives that day the whole width. */
export function WeekView({ date, onSelectDate, onPage, onListDate }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const [isDayExpanded, setIsDayExpanded] = useState(false);
  const query = useMonthEntries(date);
  const isReady = useQueryState(query) === 'ready';
  const entries = query.data ?? [];
  const weekDates = getWeekDates(date);
  const columns = isDayExpanded
    ? layOutColumns(entries, [date], MAX_DAY_LANE_COUNT)
    : layOutColumns(entries, weekDates, MAX_WEEK_LANE_COUNT);

  function toggleDay(day: CalendarDate): void {
    setIsDayExpanded(!isDayExpanded || day !== date);
    onSelectDate(day);
  }
  const showMore = isDayExpanded ? onListDate : toggleDay;

  return (
    <SwipePager fillsParent onPage={onPage}>
      {isReady && query.error && (
        <View className="px-4 pb-2">
          <RetryBanner onRetry={query.refetch} />
        </View>
      )}
      <View className="border-b border-border pb-1 pe-1" style={{ paddingStart: GUTTER_WIDTH }}>
        <DayHeadings
          days={isDayExpanded ? weekDates.map((day) => ({ date: day, width: 1 / weekDates.length })) : columns}
          expandedDate={isDayExpanded ? date : null}
          onPress={toggleDay}
        />
        <AllDayRow entries={entries} columns={columns} onShowMore={showMore} />
      </View>
      {isReady ? (
        <TimeGrid columns={columns} onShowMore={showMore} onRefresh={query.refetch} />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<WeekSkeleton />} errorTitle={t('loadError')} />
        </ScrollBody>
      )}
    </SwipePager>
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { DueTask, TaskView } from '@/api/generated';
import {
  listDueTasksOptions,
  listEventsOptions,
  listUpcomingEventsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  type CalendarEntry,
  compareEntries,
  type EventEntry,
  findNextEntry,
  getDateSpan,
  isEntryVisible,
  toEventEntry,
  toHolidayEntry,
  toTaskEntry,
} from '@/lib/calendar/entries';
import { patchEvents } from '@/lib/calendar/eventPatches';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
} from '@/lib/calendarDate';
import { applyRecordChanges, type RecordChange } from '@/lib/projects/recordChanges';
import { useCurrentMinute } from '@/services/clock';
import { useQueuedPatches } from '@/services/patchedQueries';
import { useQueuedChanges } from '@/services/projects/recordChanges';
import { TASK_OPERATIONS } from '@/services/projects/tasks';
import { useCurrentMember } from '@/stores/session';

import { useHiddenLayers } from './layers';
import { useCompanyHolidays } from './settings';

type QueryStatus = Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => Promise<unknown> };

export type EntryQuery = QueryStatus & { data: CalendarEntry[] | undefined };

function combineQueries(queries: QueryStatus[], data: CalendarEntry[] | undefined): EntryQuery {
  return {
    data,
    error: queries.find(({ error }) => error)?.error ?? null,
    fetchStatus: queries.some(({ fetchStatus }) => fetchStatus === 'fetching') ? 'fetching' : 'idle',
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function toDueTaskChange({ id, after }: RecordChange<TaskView>, memberId: string): RecordChange<DueTask> {
  const isOwn = (after?.assigneeId ?? after?.creator.id) === memberId;
  return { id, before: null, after: isOwn && after?.due ? { ...after, due: after.due } : null };
}

/** The entries of the visible layers, in display order, for the whole weeks that cover the month of `date`. */
export function useMonthEntries(date: CalendarDate): EntryQuery {
  const memberId = useCurrentMember().id;
  const { hiddenIds, isLoaded } = useHiddenLayers();
  const start = getWeekStart(getMonthStart(date));
  const end = addCalendarDays(getWeekStart(getMonthEnd(date)), 6);
  const { startTime, endTime } = getDateSpan(start, end);
  const instants = { start: new Date(startTime).toISOString(), end: new Date(endTime).toISOString() };

  const eventQuery = useQuery(listEventsOptions({ query: instants }));
  const taskQuery = useQuery(listDueTasksOptions({ query: { start, end } }));
  const holidayQuery = useCompanyHolidays();
  const eventPatches = useQueuedPatches('event', eventQuery.dataUpdatedAt);
  const taskChanges = useQueuedChanges<TaskView>(TASK_OPERATIONS, taskQuery.dataUpdatedAt);
  const [events, tasks, holidays] = [eventQuery.data?.items, taskQuery.data?.items, holidayQuery.data?.items];

  const entries = useMemo(() => {
    if (!events || !isLoaded) return undefined;
    const dueTaskChanges = taskChanges.map((change) => toDueTaskChange(change, memberId));
    return [
      ...patchEvents(events, eventPatches).map((event) => toEventEntry(event, memberId)),
      ...applyRecordChanges(tasks ?? [], dueTaskChanges).map(toTaskEntry),
      ...(holidays ?? []).map(toHolidayEntry),
    ]
      .filter((entry) => isEntryVisible(entry, hiddenIds))
      .sort(compareEntries);
  }, [events, tasks, holidays, eventPatches, taskChanges, hiddenIds, isLoaded, memberId]);

  return combineQueries([eventQuery, taskQuery, holidayQuery], entries);
}

/** The entries of the month of `date` and the next one. They share their cache with the month view. */
export function useTwoMonthEntries(date: CalendarDate): EntryQuery {
  const firstQuery = useMonthEntries(date);
  const secondQuery = useMonthEntries(addCalendarMonths(date, 1));
  const entries = useMemo(() => {
    if (!firstQuery.data) return undefined;
    const entriesByKey = new Map([...firstQuery.data, ...(secondQuery.data ?? [])].map((entry) => [entry.key, entry]));
    return [...entriesByKey.values()].sort(compareEntries);
  }, [firstQuery.data, secondQuery.data]);
  return combineQueries([firstQuery, secondQuery], entries);
}

type NextEvent = { entry: EventEntry | undefined; now: number; query: UseQueryResult };

export function useNextEvent(): NextEvent {
  const memberId = useCurrentMember().id;
  const now = useCurrentMinute();
  const query = useQuery(listUpcomingEventsOptions());
  const entries = patchEvents(query.data?.items ?? [], useQueuedPatches('event', query.dataUpdatedAt))
    .map((event) => toEventEntry(event, memberId))
    .filter((entry) => !entry.isInactive);
  return { entry: findNextEntry(entries, now), now, query };
}

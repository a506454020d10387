import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getReportDaysOptions, getReportOverviewOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ReportDays, ReportOverview } from '@/api/generated/types.gen';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { type DaySources, type DayState, resolveCurrentDay } from '@/lib/reports/reportDays';
import { useCurrentHour, useToday } from '@/services/clock';
import { useEnqueueWrite, useQueuedWrites } from '@/services/writes';
import { getQueuedDaysOff } from '@/sync/reports/localChanges';

import { useLocalReports } from './ownReports';

export function useReportOverview(): UseQueryResult<ReportOverview> {
  return useQuery(getReportOverviewOptions());
}

export function useReportDays(range: { start: CalendarDate; end: CalendarDate }): UseQueryResult<ReportDays> {
  return useQuery(getReportDaysOptions({ query: range }));
}

/** Combines the days of `query` with what this phone has not sent yet. */
export function useDaySources({ data, dataUpdatedAt }: UseQueryResult<ReportDays>): DaySources {
  return {
    serverDays: data?.days ?? [],
    localReports: useLocalReports(dataUpdatedAt),
    queuedDaysOff: getQueuedDaysOff(useQueuedWrites(['addDayOff', 'removeDayOff'], dataUpdatedAt)),
    today: useToday(),
  };
}

/** Returns the day whose report the app offers to write, or undefined until the first load has ended. */
export function useCurrentReportDay(): DayState | undefined {
  const overviewQuery = useReportOverview();
  const day = resolveCurrentDay(useCurrentHour(), useDaySources(overviewQuery));
  return overviewQuery.isLoading ? undefined : day;
}

export function useSetDayOff(): (date: CalendarDate, isDayOff: boolean) => void {
  const { t } = useTranslation('reports');
  const enqueueWrite = useEnqueueWrite();
  return (date, isDayOff) =>
    void enqueueWrite({
      operation: isDayOff ? 'addDayOff' : 'removeDayOff',
      input: { path: { date } },
      recordId: `dayOff/${date}`,
      tags: ['reports'],
      label: joinDetails(t(isDayOff ? 'days.dayOff' : 'dayOff.remove'), formatShortDate(date)),
    });
}

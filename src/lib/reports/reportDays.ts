import type { ReportDay } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/lib/calendarDate';

import type { LocalReport } from './localReport';

/** Until this hour, a member who works late is more likely to be finishing yesterday than starting today. */
const DAY_START_HOUR = 6;

/** `due` is an expected report whose day has not ended. `free` is a day on which none is expected. */
export type DayStatus = 'submitted' | 'sending' | 'draft' | 'dayOff' | 'missing' | 'due' | 'free';

export type DayState = { date: CalendarDate; status: DayStatus; reportId: string | null; dueAt: string | null };

export type DaySources = {
  serverDays: readonly ReportDay[];
  localReports: readonly LocalReport[];
  /** Day-off marks that `serverDays` does not have yet. */
  queuedDaysOff: Readonly<Record<CalendarDate, boolean>>;
  today: CalendarDate;
};

const DAY_STATUSES = { draft: 'draft', refused: 'draft', sending: 'sending', submitted: 'submitted' } as const;

function findReport(
  date: CalendarDate,
  serverDay: ReportDay | undefined,
  localReports: readonly LocalReport[],
): Pick<DayState, 'status' | 'reportId'> | undefined {
  // An unsaved edit changes nothing for recipients, so the server's day stays true.
  const changedReports = localReports.filter(({ status }) => status !== 'edited');
  if (serverDay?.state && !changedReports.some(({ id }) => id === serverDay.reportId)) {
    return { status: serverDay.state, reportId: serverDay.reportId };
  }
  const reports = changedReports.flatMap(({ id, content, status }) =>
    content.type === 'daily' && content.date === date && status !== 'deleted' && status !== 'edited'
      ? [{ status: DAY_STATUSES[status], reportId: id }]
      : [],
  );
  return reports.find(({ reportId }) => reportId === serverDay?.reportId) ?? reports[0];
}

export function resolveDay(
  date: CalendarDate,
  { serverDays, localReports, queuedDaysOff, today }: DaySources,
): DayState {
  const serverDay = serverDays.find((day) => day.date === date);
  const day = { date, reportId: null, dueAt: serverDay?.dueAt ?? null };
  const report = findReport(date, serverDay, localReports);
  if (report) return { ...day, ...report };
  if (queuedDaysOff[date] ?? serverDay?.isDayOff) return { ...day, status: 'dayOff' };
  if (!serverDay?.isExpected) return { ...day, status: 'free' };
  return { ...day, status: date < today ? 'missing' : 'due' };
}

/** Whether the rule expects a report that has not been sent. */
export function isOutstanding({ status, dueAt }: DayState): boolean {
  return dueAt !== null && (status === 'due' || status === 'missing' || status === 'draft');
}

/** Returns the day whose report to offer: today, or early in the morning yesterday if its report is outstanding. */
export function resolveCurrentDay(now: Date, sources: DaySources): DayState {
  const today = toCalendarDate(now);
  const yesterday = resolveDay(addCalendarDays(today, -1), sources);
  const isUnfinished = isOutstanding(yesterday) || yesterday.status === 'draft';
  return now.getHours() < DAY_START_HOUR && isUnfinished ? yesterday : resolveDay(today, sources);
}

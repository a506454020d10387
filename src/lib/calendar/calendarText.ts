import type { EventRepeat, EventSummary } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { type CalendarDate, type DateInput, getDaysFromToday, toCalendarDate, toLocalDate } from '@/lib/calendarDate';
import {
  formatDateTime,
  formatDayLabel,
  formatFullDate,
  formatMediumDate,
  formatShortDate,
  formatTime,
  formatTimeRange,
  formatWeekday,
} from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

import { type CalendarEntry, getDateSpan } from './entries';

const REMINDER_UNITS = [
  ['weeks', 7 * 24 * 60],
  ['days', 24 * 60],
  ['hours', 60],
] as const;

/** The time of `entry` as seen on one of its days: "3:00 – 3:45 PM", "From 10:00 PM" or "All day". */
export function formatEntryTime(entry: CalendarEntry, date: CalendarDate): string {
  if (entry.kind === 'task')
    return i18n.t(getDaysFromToday(date) === 0 ? 'calendar:entry.dueToday' : 'calendar:entry.due');
  const day = getDateSpan(date);
  const startsEarlier = entry.startTime < day.startTime;
  if (entry.isAllDay || (startsEarlier && entry.endTime >= day.endTime)) return i18n.t('calendar:allDay');
  if (startsEarlier) return i18n.t('calendar:entry.until', { time: formatTime(entry.endTime) });
  if (entry.endTime > day.endTime) return i18n.t('calendar:entry.from', { time: formatTime(entry.startTime) });
  return formatTimeRange(entry.startTime, entry.endTime);
}

/** The department, project or colleague that the event belongs to, or else its layer. */
function getCalendarName({ layer, ownerRef, ownerName }: EventSummary, memberId: string): string {
  return (ownerRef !== memberId && ownerName) || i18n.t(`calendar:layers.${layer}`);
}

export function describeEntry(entry: CalendarEntry, memberId: string): string {
  switch (entry.kind) {
    case 'holiday':
      return i18n.t('calendar:entry.holiday');
    case 'task':
      return joinDetails(i18n.t('calendar:entry.task'), i18n.t(`status.${entry.task.status}`));
    case 'event':
      return joinDetails(getCalendarName(entry.event, memberId), entry.event.location);
  }
}

/** "Now", "3:00 PM", "Tomorrow" or "Jan 12" */
export function formatNextStart({ startTime }: CalendarEntry, now: number): string {
  if (startTime <= now) return i18n.t('calendar:next.now');
  const daysFromToday = getDaysFromToday(startTime);
  if (daysFromToday === 0) return formatTime(startTime);
  return daysFromToday === 1 ? formatDayLabel(startTime) : formatShortDate(startTime);
}

/** The two lines that say when an event is. */
export function formatEventSchedule({ start, end, allDay }: EventSummary): { title: string; subtitle: string } {
  const isOneDay = toCalendarDate(start) === toCalendarDate(end);
  if (allDay) {
    const title = isOneDay ? formatFullDate(start) : `${formatMediumDate(start)} – ${formatMediumDate(end)}`;
    return { title, subtitle: i18n.t('calendar:allDay') };
  }
  if (isOneDay) return { title: formatFullDate(start), subtitle: formatTimeRange(start, end) };
  return { title: formatDateTime(start), subtitle: i18n.t('calendar:entry.until', { time: formatDateTime(end) }) };
}

export function formatRepeat(repeat: EventRepeat | null, firstStart: DateInput): string {
  return i18n.t(`calendar:repeat.${repeat ?? 'never'}`, {
    weekday: formatWeekday(firstStart, 'long'),
    day: toLocalDate(firstStart).getDate(),
  });
}

export function formatReminder(minutes: number | null, isAllDay: boolean): string {
  if (minutes === null) return i18n.t('none');
  if (minutes === 0) return i18n.t(isAllDay ? 'calendar:reminder.onTheDay' : 'calendar:reminder.atStart');
  const [unit, unitMinutes] = REMINDER_UNITS.find(([, size]) => minutes % size === 0) ?? (['minutes', 1] as const);
  return i18n.t(`calendar:reminder.${unit}`, { count: minutes / unitMinutes });
}

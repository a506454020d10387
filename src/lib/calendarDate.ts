import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { useSessionStore } from '@/stores/session';

/** A day without a time zone, as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

/** A `Date`, epoch milliseconds, an ISO 8601 instant or a `CalendarDate`. */
export type DateInput = Date | number | string;

const ISO_MONDAY = 1;
/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The organization's first day of the week is an ISO weekday, in which Sunday is 7; for date-fns it is 0. */
function getWeekOptions(): { weekStartsOn: Day } {
  const isoWeekday = useSessionStore.getState().profile?.organization.firstDayOfWeek ?? ISO_MONDAY;
  return { weekStartsOn: (isoWeekday % 7) as Day };
}

/** A `CalendarDate` becomes local midnight, whereas `new Date()` would read it as UTC and can shift the day. */
export function toLocalDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the day on which `value` falls in the phone's time zone. */
export function toCalendarDate(value: DateInput): CalendarDate {
  return lightFormat(toLocalDate(value), 'yyyy-MM-dd');
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Returns 0 for today, 1 for tomorrow and -1 for yesterday. */
export function getDaysFromToday(value: DateInput): number {
  return differenceInCalendarDays(toLocalDate(value), new Date());
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfMonth(toLocalDate(date)));
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(endOfMonth(toLocalDate(date)));
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfWeek(toLocalDate(date), getWeekOptions()));
}

export function getWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(weekStart, index));
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const start = startOfMonth(toLocalDate(date));
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, getWeekOptions())
    .map(toCalendarDate)
    .map(getWeekDates);
}

export function isWeekendDate(date: CalendarDate): boolean {
  return isWeekend(toLocalDate(date));
}

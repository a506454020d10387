import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { i18n } from '@/i18n';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getWeekStart,
  toCalendarDate,
  toLocalDate,
} from '@/lib/calendarDate';
import { formatDateRange, formatFullDate, formatMonth } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

export const CALENDAR_VIEWS = ['month', 'week', 'agenda'] as const;

export type CalendarView = (typeof CALENDAR_VIEWS)[number];
export type PageStep = -1 | 1;

export function getAdjacentDate(view: CalendarView, date: CalendarDate, step: PageStep): CalendarDate {
  return view === 'week' ? addCalendarDays(date, 7 * step) : addCalendarMonths(date, step);
}

function getAgendaEnd(date: CalendarDate): CalendarDate {
  return addCalendarDays(addCalendarMonths(date, 1), -1);
}

/** The agenda covers one month from `date`. */
export function getAgendaDates(date: CalendarDate): CalendarDate[] {
  return eachDayOfInterval({ start: toLocalDate(date), end: toLocalDate(getAgendaEnd(date)) }).map(toCalendarDate);
}

export function formatViewTitle(view: CalendarView, date: CalendarDate): string {
  if (view === 'month') return formatMonth(date);
  if (view === 'agenda') return formatDateRange(date, getAgendaEnd(date));
  const weekStart = getWeekStart(date);
  return formatDateRange(weekStart, addCalendarDays(weekStart, 6));
}

export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  return joinDetails(date === today && i18n.t('time.today'), formatFullDate(date));
}

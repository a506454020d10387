import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/i18n';
import { type CalendarDate, getWeekDates, toLocalDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import type { Tone } from '@/theme/colors';

/** The fields that tasks and to-dos share. */
export type DatedItem = { due: CalendarDate | null; createdAt: string; completedAt: string | null };

export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'undated' | 'done';

const LAST_DATE = '9999-12-31';

/** The server's order: open items by due date with undated ones last, then finished items from the most recent. */
export function compareByDate(first: DatedItem, second: DatedItem): number {
  if (first.completedAt && second.completedAt) return Date.parse(second.completedAt) - Date.parse(first.completedAt);
  if (first.completedAt || second.completedAt) return first.completedAt ? 1 : -1;
  const dueDifference = Date.parse(first.due ?? LAST_DATE) - Date.parse(second.due ?? LAST_DATE);
  return dueDifference || Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

export function getDueGroup({ due, completedAt }: DatedItem, today: CalendarDate): DueGroup {
  if (completedAt) return 'done';
  if (!due) return 'undated';
  if (due === today) return 'today';
  return due < today ? 'overdue' : 'upcoming';
}

/** Counts the open items that are overdue or due by the end of the week of `today`. */
export function countDueThisWeek(items: readonly DatedItem[], today: CalendarDate): number {
  const weekDates = getWeekDates(today);
  return items.filter(({ due, completedAt }) => due && !completedAt && (due < today || weekDates.includes(due))).length;
}

export function describeDueDate(due: CalendarDate, today: CalendarDate): { label: string; tone: Tone } {
  const dayCount = differenceInCalendarDays(toLocalDate(due), toLocalDate(today));
  if (dayCount < 0) return { label: i18n.t('projects:due.late', { count: -dayCount }), tone: 'red' };
  if (dayCount === 0) return { label: i18n.t('time.today'), tone: 'amber' };
  return { label: dayCount === 1 ? i18n.t('time.tomorrow') : formatShortDate(due), tone: 'gray' };
}

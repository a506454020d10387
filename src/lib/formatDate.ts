import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { setISODay } from 'date-fns/setISODay';
import { getCalendars } from 'expo-localization';

import { getLanguage, i18n } from '@/i18n';

import { getDaysFromToday, getToday, toLocalDate, type DateInput } from './calendarDate';
import { combineDateAndTime, type ClockTime } from './clockTime';

const LOCALES = { en: enUS, ko };

// A no-break space keeps a time on one line.
const PATTERNS = {
  time12: { en: 'h:mm\u00a0a', ko: 'a\u00a0h:mm' },
  time24: { en: 'HH:mm', ko: 'HH:mm' },
  time12RangeStart: { en: 'h:mm', ko: 'a\u00a0h:mm' },
  time12RangeEnd: { en: 'h:mm\u00a0a', ko: 'h:mm' },
  time12Hour: { en: 'h a', ko: 'a h' },
  time24Hour: { en: 'HH:mm', ko: 'HH:mm' },
  dayOfMonth: { en: 'd', ko: 'd일' },
  date: { en: 'MMM d', ko: 'M월 d일' },
  dateWithYear: { en: 'MMM d, yyyy', ko: 'yyyy. M. d.' },
  fullDate: { en: 'EEEE, MMM d', ko: 'M월 d일 EEEE' },
  fullDateWithYear: { en: 'EEEE, MMM d, yyyy', ko: 'yyyy년 M월 d일 EEEE' },
  mediumDate: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)' },
  mediumDateWithYear: { en: 'EEE, MMM d, yyyy', ko: 'yyyy. M. d. (EEE)' },
  month: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
  longWeekday: { en: 'EEEE', ko: 'EEEE' },
  shortWeekday: { en: 'EEE', ko: 'EEE' },
  narrowWeekday: { en: 'EEEEE', ko: 'EEEEE' },
  listWeekday: { en: 'EEE', ko: 'EEEE' },
};

const RELATIVE_DAY_KEYS: Partial<Record<number, 'time.yesterday' | 'time.today' | 'time.tomorrow'>> = {
  [-1]: 'time.yesterday',
  0: 'time.today',
  1: 'time.tomorrow',
};

const TIME_PATTERN = getCalendars()[0].uses24hourClock ? 'time24' : 'time12';

function applyPattern(value: DateInput, pattern: keyof typeof PATTERNS): string {
  const language = getLanguage();
  return format(toLocalDate(value), PATTERNS[pattern][language], { locale: LOCALES[language] });
}

/** Adds the year unless `value` is in the current one. */
function applyDatePattern(value: DateInput, pattern: 'date' | 'mediumDate' | 'fullDate'): string {
  return applyPattern(value, isThisYear(toLocalDate(value)) ? pattern : `${pattern}WithYear`);
}

function findRelativeDayName(value: DateInput): string | undefined {
  const key = RELATIVE_DAY_KEYS[getDaysFromToday(value)];
  return key && i18n.t(key);
}

/** "5:42 PM", or "17:42" on a phone set to the 24-hour clock. */
export function formatTime(value: DateInput): string {
  return applyPattern(value, TIME_PATTERN);
}

/** Formats an `HH:mm` value like `formatTime`. */
export function formatClockTime(time: ClockTime): string {
  return formatTime(combineDateAndTime(getToday(), time));
}

/** The label of a full hour: "5 PM", or "17:00". */
export function formatHour(time: ClockTime): string {
  // The date has no DST change, so every hour exists on it.
  return applyPattern(combineDateAndTime('2020-01-15', time), `${TIME_PATTERN}Hour`);
}

/** Two times of one day: "3:00 – 3:45 PM", "11:00 AM – 1:00 PM" or "15:00 – 15:45". Equal times give "3:00 PM". */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  if (toLocalDate(start).getTime() === toLocalDate(end).getTime()) return formatTime(start);
  const isMorning = (value: DateInput): boolean => toLocalDate(value).getHours() < 12;
  if (TIME_PATTERN === 'time24' || isMorning(start) !== isMorning(end))
    return `${formatTime(start)} – ${formatTime(end)}`;
  return `${applyPattern(start, 'time12RangeStart')} – ${applyPattern(end, 'time12RangeEnd')}`;
}

/** "Jan 4 – 10" or "Jan 28 – Feb 3", without the year. */
export function formatDateRange(start: DateInput, end: DateInput): string {
  const endPattern = isSameMonth(toLocalDate(start), toLocalDate(end)) ? 'dayOfMonth' : 'date';
  return `${applyPattern(start, 'date')} – ${applyPattern(end, endPattern)}`;
}

/** "Jan 8" */
export function formatShortDate(value: DateInput): string {
  return applyDatePattern(value, 'date');
}

/** "Fri, Jan 8" */
export function formatMediumDate(value: DateInput): string {
  return applyDatePattern(value, 'mediumDate');
}

/** "Friday, Jan 8" */
export function formatFullDate(value: DateInput): string {
  return applyDatePattern(value, 'fullDate');
}

/** "January 2027" */
export function formatMonth(value: DateInput): string {
  return applyPattern(value, 'month');
}

/** "Friday", "Fri" or "F" */
export function formatWeekday(value: DateInput, width: 'long' | 'short' | 'narrow' = 'short'): string {
  return applyPattern(value, `${width}Weekday`);
}

/** Like `formatWeekday`, for one of `ISO_WEEKDAYS`. */
export function formatIsoWeekday(weekday: number, width: 'long' | 'short' = 'short'): string {
  return formatWeekday(setISODay(Date.now(), weekday), width);
}

/** "Today", "Yesterday", "Tomorrow" or "Friday, Jan 8" */
export function formatDayLabel(value: DateInput): string {
  return findRelativeDayName(value) ?? formatFullDate(value);
}

/** "Today, 5:42 PM" or "Fri, Jan 8, 5:42 PM" */
export function formatDateTime(value: DateInput): string {
  const day = findRelativeDayName(value) ?? formatMediumDate(value);
  return i18n.t('time.dayAndTime', { day, time: formatTime(value) });
}

/** The time at the end of a list row: "5:42 PM" today, "Thu" within the past week, otherwise "Jan 8". */
export function formatListTime(value: DateInput): string {
  const ageInDays = -getDaysFromToday(value);
  if (ageInDays === 0) return formatTime(value);
  return ageInDays > 0 && ageInDays < 7 ? applyPattern(value, 'listWeekday') : formatShortDate(value);
}

/** "just now", "4 min ago", "2 h ago", "3 days ago", and the date after a week. */
export function formatRelativeTime(value: DateInput): string {
  const minutes = differenceInMinutes(new Date(), toLocalDate(value));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('time.justNow');
  if (hours < 1) return i18n.t('time.minutesAgo', { count: minutes });
  if (days < 1) return i18n.t('time.hoursAgo', { count: hours });
  return days < 7 ? i18n.t('time.daysAgo', { count: days }) : formatShortDate(value);
}

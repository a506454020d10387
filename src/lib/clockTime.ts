import { lightFormat } from 'date-fns/lightFormat';

import { toLocalDate, type CalendarDate, type DateInput } from './calendarDate';

/** A time of day without a date or time zone, as `HH:mm`. Two of them compare correctly as strings. */
export type ClockTime = string;

export function toClockTime(value: DateInput): ClockTime {
  return lightFormat(toLocalDate(value), 'HH:mm');
}

/** Returns the instant at which the phone's clock shows `time` on `date`. */
export function combineDateAndTime(date: CalendarDate, time: ClockTime): Date {
  return toLocalDate(`${date}T${time}`);
}

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';
import { isSameDay } from 'date-fns/isSameDay';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { i18n } from '@/i18n';
import type { DateInput } from '@/lib/calendarDate';
import { formatMediumDate, formatTime } from '@/lib/formatDate';

export const MIN_SCHEDULE_MINUTES = 5;
const MORNING_HOUR = 8;
const AFTERNOON_HOUR = 13;

export type SendTimePreset = {
  name: 'thisAfternoon' | 'tomorrowMorning' | 'tomorrowAfternoon' | 'mondayMorning';
  time: Date;
};

export function isSendTimeTooSoon(sendAt: DateInput): boolean {
  return isBefore(sendAt, addMinutes(Date.now(), MIN_SCHEDULE_MINUTES));
}

export function listSendTimePresets(): SendTimePreset[] {
  const today = startOfDay(Date.now());
  const tomorrow = addDays(today, 1);
  const monday = nextMonday(today);
  const presets: SendTimePreset[] = [
    { name: 'thisAfternoon', time: setHours(today, AFTERNOON_HOUR) },
    { name: 'tomorrowMorning', time: setHours(tomorrow, MORNING_HOUR) },
    { name: 'tomorrowAfternoon', time: setHours(tomorrow, AFTERNOON_HOUR) },
  ];
  if (!isSameDay(monday, tomorrow)) presets.push({ name: 'mondayMorning', time: setHours(monday, MORNING_HOUR) });
  return presets.filter(({ time }) => !isSendTimeTooSoon(time));
}

/** "Mon, Jan 11, 8:00 AM" */
export function formatMailTime(time: DateInput): string {
  return i18n.t('time.dayAndTime', { day: formatMediumDate(time), time: formatTime(time) });
}

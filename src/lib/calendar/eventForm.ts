import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod/v3';

import type { EventCreate, EventUpdate, EventView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { type CalendarDate, getToday, toCalendarDate } from '@/lib/calendarDate';
import { type ClockTime, combineDateAndTime } from '@/lib/clockTime';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { descriptionSchema, lineSchema, titleSchema } from '@/lib/richText/contentSchemas';

export const EVENT_LAYERS = ['personal', 'project', 'department', 'company'] as const;
export const EVENT_REPEATS = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;

const TIMED_REMINDER_MINUTES = [0, 5, 10, 30, 60, 1440];
const ALL_DAY_REMINDER_MINUTES = [0, 1440, 10_080];
const DEFAULT_REMINDER_MINUTES = 10;
const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';

/** `start` and `end` are epoch milliseconds. An all-day event uses only their local dates. */
export const eventFormSchema = z
  .object({
    title: titleSchema,
    allDay: z.boolean(),
    start: z.number(),
    end: z.number(),
    repeat: z.enum(EVENT_REPEATS).nullable(),
    repeatUntil: z.string().nullable(),
    layer: z.enum(EVENT_LAYERS),
    ownerRef: z.string().nullable(),
    attendeeIds: z.array(z.string()),
    location: lineSchema,
    reminderMinutes: z.number().nullable(),
    description: descriptionSchema,
  })
  .refine(
    ({ allDay, start, end }) => (allDay ? toCalendarDate(end) >= toCalendarDate(start) : end >= start),
    () => ({
      path: ['end'],
      message: i18n.t('calendar:form.endBeforeStart'),
    }),
  )
  .refine(
    ({ start, repeat, repeatUntil }) => !repeat || !repeatUntil || repeatUntil >= toCalendarDate(start),
    () => ({
      path: ['repeatUntil'],
      message: i18n.t('calendar:form.repeatEndsBeforeStart'),
    }),
  )
  .refine(
    ({ layer, ownerRef }) => ownerRef !== null || layer === 'personal' || layer === 'company',
    () => ({
      path: ['ownerRef'],
      message: i18n.t('validation.required'),
    }),
  );

export type EventFormValues = z.infer<typeof eventFormSchema>;

/** Without `time`, an event for today starts at the next full hour. */
export function buildNewEventValues(date: CalendarDate = getToday(), time?: ClockTime): EventFormValues {
  const startsNextHour = time === undefined && date === getToday();
  const start = startsNextHour
    ? addHours(startOfHour(Date.now()), 1)
    : combineDateAndTime(date, time ?? DEFAULT_START_TIME);
  return {
    title: '',
    allDay: false,
    start: start.getTime(),
    end: addHours(start, 1).getTime(),
    repeat: null,
    repeatUntil: null,
    layer: 'personal',
    ownerRef: null,
    attendeeIds: [],
    location: '',
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    description: '',
  };
}

export function toEventFormValues(event: EventView, isOneOccurrence: boolean): EventFormValues {
  const { title, layer, ownerRef, attendeeIds, location, reminderMinutes, description } = event;
  const [start, end] = isOneOccurrence ? [event.start, event.end] : [event.firstStart, event.firstEnd];
  // After a queued change, `event.allDay` can describe the occurrence but not its series.
  const allDay = !start.includes('T');
  return {
    title,
    allDay,
    start: allDay ? combineDateAndTime(start, DEFAULT_START_TIME).getTime() : Date.parse(start),
    end: allDay ? combineDateAndTime(end, DEFAULT_END_TIME).getTime() : Date.parse(end),
    repeat: isOneOccurrence ? null : event.repeat,
    repeatUntil: event.repeatUntil,
    layer,
    ownerRef,
    attendeeIds,
    location,
    reminderMinutes,
    description,
  };
}

export function toEventBody(values: EventFormValues): EventCreate {
  const toApiValue = (time: number): string => (values.allDay ? toCalendarDate(time) : new Date(time).toISOString());
  return {
    ...values,
    start: toApiValue(values.start),
    end: toApiValue(values.end),
    repeatUntil: values.repeat ? values.repeatUntil : null,
  };
}

/** Returns the changed fields. Fields that are only valid together are sent together. */
export function toEventUpdate(initialValues: EventFormValues, values: EventFormValues): EventUpdate {
  const body = toEventBody(values);
  const changes = pickChangedFields(toEventBody(initialValues), body);
  return {
    ...changes,
    ...(('start' in changes || 'end' in changes) && { start: body.start, end: body.end, allDay: body.allDay }),
    ...('ownerRef' in changes && { layer: body.layer }),
  };
}

/** Returns the end that keeps the event's length when its start becomes `newStart`. */
export function getShiftedEnd({ allDay, start, end }: EventFormValues, newStart: number): number {
  if (allDay) return addDays(end, differenceInCalendarDays(newStart, start)).getTime();
  return end >= start ? newStart + end - start : end;
}

export function getReminderChoices(isAllDay: boolean): number[] {
  return isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES;
}

/** Returns the reminder to use after the all-day switch becomes `isAllDay`. */
export function adaptReminder(minutes: number | null, isAllDay: boolean): number | null {
  return minutes === null || getReminderChoices(isAllDay).includes(minutes) ? minutes : 0;
}

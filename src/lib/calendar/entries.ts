import type { CompanyHolidayView, DueTask, EventSummary } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, toLocalDate } from '@/lib/calendarDate';

import type { ShownEvent } from './eventPatches';
import { type CalendarLayer, HOLIDAY_STYLE, LAYER_STYLES, type LayerStyle, SHARED_STYLE } from './layers';

const DAY_MS = 24 * 60 * 60 * 1000;
const KIND_ORDER = { holiday: 0, event: 1, task: 2 };

/** Epoch milliseconds. `endTime` is exclusive. */
export type TimeSpan = { startTime: number; endTime: number };

/** Anything that the calendar shows. An all-day entry runs from local midnight to local midnight. */
export type CalendarEntry = TimeSpan & {
  key: string;
  title: string;
  layer: CalendarLayer;
  style: LayerStyle;
  isAllDay: boolean;
  /** A declined or deleted event, or a finished task. */
  isInactive: boolean;
  /** The colleague whose shared layer is the only reason that the entry is visible. */
  sharedById?: string;
} & ({ kind: 'event'; event: ShownEvent<EventSummary> } | { kind: 'task'; task: DueTask } | { kind: 'holiday' });

export type EventEntry = Extract<CalendarEntry, { kind: 'event' }>;

export function getDateSpan(firstDate: CalendarDate, lastDate = firstDate): TimeSpan {
  return { startTime: toLocalDate(firstDate).getTime(), endTime: toLocalDate(addCalendarDays(lastDate, 1)).getTime() };
}

export function toEventEntry(event: ShownEvent<EventSummary>, memberId: string): EventEntry {
  const { id, title, layer, start, end, allDay, ownerRef, response } = event;
  const isShared = layer === 'personal' && ownerRef !== memberId && response === null;
  return {
    kind: 'event',
    event,
    key: `${id}/${start}`,
    title,
    layer,
    style: isShared ? SHARED_STYLE : LAYER_STYLES[layer],
    isAllDay: allDay,
    isInactive: response === 'declined' || event.isDeleted === true,
    sharedById: isShared ? ownerRef : undefined,
    ...(allDay ? getDateSpan(start, end) : { startTime: Date.parse(start), endTime: Date.parse(end) }),
  };
}

export function toTaskEntry(task: DueTask): CalendarEntry {
  return {
    kind: 'task',
    task,
    key: task.id,
    title: task.title,
    layer: 'tasks',
    style: LAYER_STYLES.tasks,
    isAllDay: true,
    isInactive: task.status === 'done',
    ...getDateSpan(task.due),
  };
}

export function toHolidayEntry({ date, name }: CompanyHolidayView): CalendarEntry {
  return {
    kind: 'holiday',
    key: date,
    title: name,
    layer: 'company',
    style: HOLIDAY_STYLE,
    isInactive: false,
    isAllDay: true,
    ...getDateSpan(date),
  };
}

/** `hiddenIds` holds layer names and the ids of colleagues who share their personal layer. */
export function isEntryVisible({ layer, sharedById }: CalendarEntry, hiddenIds: readonly string[]): boolean {
  return !hiddenIds.includes(layer) && !(sharedById && hiddenIds.includes(sharedById));
}

/** Holidays, all-day events, timed events by start, and then tasks. */
export function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  return (
    KIND_ORDER[first.kind] - KIND_ORDER[second.kind] ||
    Number(second.isAllDay) - Number(first.isAllDay) ||
    first.startTime - second.startTime ||
    second.endTime - first.endTime ||
    Number(first.isInactive) - Number(second.isInactive)
  );
}

export function overlapsSpan({ startTime, endTime }: TimeSpan, span: TimeSpan): boolean {
  return startTime < span.endTime && (endTime > span.startTime || startTime === span.startTime);
}

export function getEntriesOnDate(entries: readonly CalendarEntry[], date: CalendarDate): CalendarEntry[] {
  const day = getDateSpan(date);
  return entries.filter((entry) => overlapsSpan(entry, day));
}

export function lastsWholeDay({ isAllDay, startTime, endTime }: CalendarEntry): boolean {
  return isAllDay || endTime - startTime >= DAY_MS;
}

/** Returns the event in progress or the next one. An event of a day or more counts only until it starts. */
export function findNextEntry(entries: readonly EventEntry[], now: number): EventEntry | undefined {
  return entries
    .filter((entry) => (lastsWholeDay(entry) ? entry.startTime : entry.endTime) > now)
    .sort((first, second) => first.startTime - second.startTime)[0];
}

/** Returns the params that open the occurrence `event`. */
export function getEventParams({ id, occurrence }: ShownEvent<EventSummary>): { eventId: string; occurrence?: string } {
  return occurrence ? { eventId: id, occurrence } : { eventId: id };
}

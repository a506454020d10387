import type { EventSummary } from '@/api/generated';
import { type EventEntry, toEventEntry } from '@/lib/calendar/entries';
import { toLocalDate } from '@/lib/calendarDate';

export const VIEWER_ID = 'member-1';

export function buildEventSummary(fields: Partial<EventSummary> = {}): EventSummary {
  return {
    id: 'event-1',
    layer: 'personal',
    ownerRef: VIEWER_ID,
    ownerName: 'Jun Park',
    title: 'Safety walk',
    start: '2099-01-08T15:00:00Z',
    end: '2099-01-08T15:45:00Z',
    allDay: false,
    attendeeIds: [],
    location: '',
    reminderMinutes: null,
    repeat: null,
    seriesId: null,
    response: null,
    ...fields,
  };
}

/** `start` and `end` are local times, such as "2027-01-08T09:00". */
export function buildTimedEntry(title: string, start: string, end: string): EventEntry {
  const times = { start: toLocalDate(start).toISOString(), end: toLocalDate(end).toISOString() };
  return toEventEntry(buildEventSummary({ title, ...times }), VIEWER_ID);
}

export function buildAllDayEntry(title: string, start: string, end: string): EventEntry {
  return toEventEntry(buildEventSummary({ title, start, end, allDay: true }), VIEWER_ID);
}

import { buildAllDayEntry, buildEventSummary, buildTimedEntry, VIEWER_ID } from '@tests/calendar';

import { getWeekDates, toLocalDate } from '@/lib/calendarDate';

import { formatEntryTime } from './calendarText';
import { type CalendarEntry, findNextEntry, getEntriesOnDate, isEntryVisible, toEventEntry } from './entries';

function listDates(entry: CalendarEntry) {
  return getWeekDates('2027-01-04').filter((date) => getEntriesOnDate([entry], date).length > 0);
}

test('an all-day event is on each of its dates, the last one included', () => {
  expect(listDates(buildAllDayEntry('Fair', '2027-01-05', '2027-01-06'))).toEqual(['2027-01-05', '2027-01-06']);
});

test.each([
  ['ends at midnight', '2027-01-05T23:00', '2027-01-06T00:00'],
  ['has no duration', '2027-01-05T00:00', '2027-01-05T00:00'],
])('an event that %s is on one date', (_case, start, end) => {
  expect(listDates(buildTimedEntry('Shift', start, end))).toEqual(['2027-01-05']);
});

test('each day of a timed multi-day event shows its part of the time', () => {
  const entry = buildTimedEntry('Trip', '2027-01-05T22:00', '2027-01-07T06:00');

  const labels = listDates(entry).map((date) => formatEntryTime(entry, date));

  expect(labels).toEqual(['From 22:00', 'All day', 'Until 06:00']);
});

test.each([
  [null, false],
  ['pending' as const, true],
])('hiding a colleague’s layer with response %s leaves their event visible: %s', (response, isVisible) => {
  const entry = toEventEntry(buildEventSummary({ ownerRef: 'member-2', response }), VIEWER_ID);

  expect(isEntryVisible(entry, ['member-2'])).toBe(isVisible);
});

test('the next event skips finished events and all-day events that have started', () => {
  const entries = [
    buildAllDayEntry('Stocktake', '2027-01-04', '2027-01-08'),
    buildTimedEntry('Finished', '2027-01-05T09:00', '2027-01-05T10:00'),
    buildTimedEntry('Safety walk', '2027-01-05T15:00', '2027-01-05T16:00'),
  ];

  expect(findNextEntry(entries, toLocalDate('2027-01-05T12:00').getTime())?.title).toBe('Safety walk');
});

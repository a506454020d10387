import { buildAllDayEntry, buildTimedEntry } from '@tests/calendar';

import { getWeekDates } from '@/lib/calendarDate';

import { layOutAllDayBars, layOutColumns, layOutDay } from './weekLayout';

const MONDAY = '2027-01-04';

function buildMondayEntries(...ranges: string[]) {
  return ranges.map((range) => buildTimedEntry(range, `${MONDAY}T${range.slice(0, 5)}`, `${MONDAY}T${range.slice(6)}`));
}

function getLanes(...ranges: string[]) {
  return layOutDay(buildMondayEntries(...ranges), MONDAY, 2).map((block) => `${block.laneIndex}/${block.laneCount}`);
}

test('consecutive events each have the whole column', () => {
  expect(getLanes('09:00-10:00', '10:00-11:00')).toEqual(['0/1', '0/1']);
});

test('overlapping events are side by side and reuse a free lane', () => {
  expect(getLanes('09:00-12:00', '09:30-10:30', '11:00-13:00')).toEqual(['0/2', '1/2', '1/2']);
});

test('short events whose minimum heights would overlap are side by side', () => {
  expect(getLanes('09:00-09:05', '09:10-09:15')).toEqual(['0/2', '1/2']);
});

test('events beyond the lane limit share one block', () => {
  const blocks = layOutDay(buildMondayEntries('09:00-12:00', '09:00-11:00', '10:00-11:30'), MONDAY, 2);

  expect(blocks).toMatchObject([
    { entries: { length: 1 } },
    { entries: { length: 2 }, startMinute: 540, endMinute: 690 },
  ]);
});

test('an overnight event is split at midnight', () => {
  const entries = [buildTimedEntry('Night shift', '2027-01-04T22:00', '2027-01-05T06:00')];

  expect(layOutColumns(entries, getWeekDates(MONDAY), 2).flatMap(({ blocks }) => blocks)).toMatchObject([
    { startMinute: 22 * 60, endMinute: 24 * 60 },
    { startMinute: 0, endMinute: 6 * 60 },
  ]);
});

test('a day with overlapping events gets a wider column', () => {
  const [monday, tuesday] = layOutColumns(buildMondayEntries('09:00-11:00', '10:00-12:00'), getWeekDates(MONDAY), 2);

  expect(monday?.width).toBeGreaterThan(tuesday?.width ?? 1);
});

test('all-day bars are cut to the week and stacked only where they overlap', () => {
  const entries = [
    buildAllDayEntry('Stocktake', '2026-12-30', '2027-01-05'),
    buildAllDayEntry('Fair', '2027-01-05', '2027-01-07'),
    buildAllDayEntry('Audit', '2027-01-06', '2027-01-06'),
  ];

  expect(layOutAllDayBars(entries, layOutColumns(entries, getWeekDates(MONDAY), 2))).toMatchObject([
    { laneIndex: 0, columns: { length: 2 } },
    { laneIndex: 1, columns: { length: 3 } },
    { laneIndex: 0, columns: { length: 1 } },
  ]);
});

import { type CalendarDate, isWeekendDate } from '@/lib/calendarDate';

import { type CalendarEntry, getDateSpan, getEntriesOnDate, lastsWholeDay, overlapsSpan } from './entries';

const MINUTES_PER_DAY = 24 * 60;
/** A shorter event is drawn this long, so that it has room for a line of text. */
const MIN_BLOCK_MINUTES = 30;
const COLUMN_WEIGHTS = { emptyWeekend: 0.7, regular: 1, withOverlap: 1.8 };

type MinuteSpan = { startMinute: number; endMinute: number };
type PositionedEntry = MinuteSpan & { entry: CalendarEntry; laneIndex: number };

/** A rectangle in a day's column. With several `entries`, it represents those that overflow the last lane. */
export type TimeBlock = MinuteSpan & { entries: CalendarEntry[]; laneIndex: number; laneCount: number };

/** `offset` and `width` are fractions of the width of all columns. */
export type DayColumn = { date: CalendarDate; blocks: TimeBlock[]; offset: number; width: number };

export type AllDayBar = { entry: CalendarEntry; laneIndex: number; columns: DayColumn[] };

/** Uses the wall clock, so that a block lines up with its hour label on the day of a DST change. */
export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Puts each entry in the first free lane, and returns the groups of entries that overlap directly or in a chain. */
function groupOverlappingEntries(entries: readonly CalendarEntry[], date: CalendarDate): PositionedEntry[][] {
  const day = getDateSpan(date);
  const groups: PositionedEntry[][] = [];
  let laneEnds: number[] = [];
  for (const entry of entries) {
    const actualStart = entry.startTime < day.startTime ? 0 : getMinuteOfDay(entry.startTime);
    const actualEnd = entry.endTime >= day.endTime ? MINUTES_PER_DAY : getMinuteOfDay(entry.endTime);
    const startMinute = Math.min(actualStart, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    const endMinute = Math.max(actualEnd, startMinute + MIN_BLOCK_MINUTES);
    if (laneEnds.every((laneEnd) => laneEnd <= startMinute)) {
      laneEnds = [];
      groups.push([]);
    }
    const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= startMinute);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = endMinute;
    groups.at(-1)?.push({ entry, startMinute, endMinute, laneIndex });
  }
  return groups;
}

function buildBlock(members: PositionedEntry[], laneIndex: number, laneCount: number): TimeBlock {
  return {
    entries: members.map(({ entry }) => entry),
    startMinute: Math.min(...members.map(({ startMinute }) => startMinute)),
    endMinute: Math.max(...members.map(({ endMinute }) => endMinute)),
    laneIndex,
    laneCount,
  };
}

/** `entries` are in order of start. Where more than `maxLaneCount` lanes are needed, the last lane holds the rest. */
export function layOutDay(entries: readonly CalendarEntry[], date: CalendarDate, maxLaneCount: number): TimeBlock[] {
  const timedEntries = getEntriesOnDate(entries, date).filter((entry) => !lastsWholeDay(entry));
  return groupOverlappingEntries(timedEntries, date).flatMap((group) => {
    const neededLaneCount = Math.max(...group.map(({ laneIndex }) => laneIndex)) + 1;
    const laneCount = Math.min(neededLaneCount, maxLaneCount);
    const overflowIndex = neededLaneCount > maxLaneCount ? maxLaneCount - 1 : Infinity;
    const overflow = group.filter(({ laneIndex }) => laneIndex >= overflowIndex);
    const blocks = group
      .filter(({ laneIndex }) => laneIndex < overflowIndex)
      .map((member) => buildBlock([member], member.laneIndex, laneCount));
    return overflow.length > 0 ? [...blocks, buildBlock(overflow, overflowIndex, laneCount)] : blocks;
  });
}

function getColumnWeight(entries: readonly CalendarEntry[], date: CalendarDate, blocks: TimeBlock[]): number {
  if (blocks.some(({ laneCount }) => laneCount > 1)) return COLUMN_WEIGHTS.withOverlap;
  const isEmptyWeekend = isWeekendDate(date) && getEntriesOnDate(entries, date).length === 0;
  return isEmptyWeekend ? COLUMN_WEIGHTS.emptyWeekend : COLUMN_WEIGHTS.regular;
}

/** Widens the days that have events side by side, so that their titles stay legible on a phone. */
export function layOutColumns(
  entries: readonly CalendarEntry[],
  dates: readonly CalendarDate[],
  maxLaneCount: number,
): DayColumn[] {
  const columns: DayColumn[] = [];
  let totalWeight = 0;
  for (const date of dates) {
    const blocks = layOutDay(entries, date, maxLaneCount);
    const weight = getColumnWeight(entries, date, blocks);
    columns.push({ date, blocks, offset: totalWeight, width: weight });
    totalWeight += weight;
  }
  return columns.map((column) => ({
    ...column,
    offset: column.offset / totalWeight,
    width: column.width / totalWeight,
  }));
}

/** Stacks the entries that last a day or more. Each takes the first lane that is free on all of its days. */
export function layOutAllDayBars(entries: readonly CalendarEntry[], allColumns: readonly DayColumn[]): AllDayBar[] {
  const days = allColumns.map((column) => ({ column, span: getDateSpan(column.date), usedLanes: new Set<number>() }));
  return entries.filter(lastsWholeDay).flatMap((entry) => {
    const entryDays = days.filter(({ span }) => overlapsSpan(entry, span));
    if (entryDays.length === 0) return [];
    let laneIndex = 0;
    while (entryDays.some(({ usedLanes }) => usedLanes.has(laneIndex))) laneIndex += 1;
    for (const { usedLanes } of entryDays) usedLanes.add(laneIndex);
    return [{ entry, laneIndex, columns: entryDays.map(({ column }) => column) }];
  });
}

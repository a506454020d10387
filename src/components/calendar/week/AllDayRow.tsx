import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { CalendarEntry } from '@/lib/calendar/entries';
import { type DayColumn, layOutAllDayBars } from '@/lib/calendar/weekLayout';
import type { CalendarDate } from '@/lib/calendarDate';

import { EntryBlock } from './EntryBlock';
import { getHorizontalStyle } from './geometry';
import { OverflowBlock } from './OverflowBlock';

const LANE_HEIGHT = 26;
const MAX_LANE_COUNT = 3;

function getBarStyle(columns: DayColumn[], laneIndex: number): ViewStyle & { height: number } {
  const width = columns.reduce((sum, column) => sum + column.width, 0);
  return { ...getHorizontalStyle(columns[0]?.offset ?? 0, width), top: laneIndex * LANE_HEIGHT, height: LANE_HEIGHT };
}

type Props = { entries: CalendarEntry[]; columns: DayColumn[]; onShowMore: (date: CalendarDate) => void };

export function AllDayRow({ entries, columns, onShowMore }: Props): ReactNode {
  const bars = layOutAllDayBars(entries, columns);
  const neededLaneCount = Math.max(0, ...bars.map(({ laneIndex }) => laneIndex + 1));
  const overflowIndex = neededLaneCount > MAX_LANE_COUNT ? MAX_LANE_COUNT - 1 : Infinity;
  return (
    <View style={{ height: Math.min(neededLaneCount, MAX_LANE_COUNT) * LANE_HEIGHT }}>
      {columns.flatMap((column) => {
        const { date } = column;
        const count = bars.filter((bar) => bar.laneIndex >= overflowIndex && bar.columns.includes(column)).length;
        const startingBars = bars.filter((bar) => bar.laneIndex < overflowIndex && bar.columns[0] === column);
        return [
          ...startingBars.map((bar) => (
            <EntryBlock
              key={bar.entry.key}
              variant="bar"
              entry={bar.entry}
              date={date}
              style={getBarStyle(bar.columns, bar.laneIndex)}
            />
          )),
          count > 0 && (
            <OverflowBlock
              key={`overflow/${date}`}
              count={count}
              date={date}
              onPress={onShowMore}
              style={getBarStyle([column], overflowIndex)}
            />
          ),
        ];
      })}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type DayColumn, getMinuteOfDay } from '@/lib/calendar/weekLayout';
import type { CalendarDate } from '@/lib/calendarDate';
import { useCurrentMinute, useToday } from '@/services/clock';

import { EntryBlock } from './EntryBlock';
import { getHorizontalStyle, getMinuteOffset, HOUR_HEIGHT, HOUR_TIMES } from './geometry';
import { OverflowBlock } from './OverflowBlock';

function CurrentTimeLine(): ReactNode {
  const top = getMinuteOffset(getMinuteOfDay(useCurrentMinute()));
  return (
    <View className="absolute -mt-1 w-full flex-row items-center" style={{ top, pointerEvents: 'none' }}>
      <View className="-ms-1 h-2 w-2 rounded-full bg-alert" />
      <View className="h-0.5 flex-1 bg-alert" />
    </View>
  );
}

type Props = { column: DayColumn; isWide: boolean; onShowMore: (date: CalendarDate) => void };

/** One day of the time grid. Pressing a free hour starts an event there. */
export function TimeColumn({ column: { date, blocks, offset, width }, isWide, onShowMore }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <View className="border-s border-border/50" style={getHorizontalStyle(offset, width)}>
      {/* Screen readers skip the empty hours and use the "New event" button. */}
      <View aria-hidden>
        {HOUR_TIMES.map((time) => (
          <Pressable
            key={time}
            tabIndex={-1}
            onPress={() => navigation.navigate('EventNew', { date, time })}
            className="active:bg-primary/10"
            style={{ height: HOUR_HEIGHT }}
          />
        ))}
      </View>
      {blocks.map(({ entries, startMinute, endMinute, laneIndex, laneCount }) => {
        const key = `${startMinute}/${laneIndex}`;
        const style = {
          ...getHorizontalStyle(laneIndex / laneCount, 1 / laneCount),
          top: getMinuteOffset(startMinute),
          height: getMinuteOffset(endMinute - startMinute),
        };
        return entries.length === 1 && entries[0] ? (
          <EntryBlock key={key} variant={isWide ? 'wide' : 'narrow'} entry={entries[0]} date={date} style={style} />
        ) : (
          <OverflowBlock key={key} count={entries.length} date={date} onPress={onShowMore} style={style} />
        );
      })}
      {date === today && <CurrentTimeLine />}
    </View>
  );
}

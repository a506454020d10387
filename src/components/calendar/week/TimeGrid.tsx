import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import { useScrollEndPadding } from '@/layout/scrollEndPadding';
import { useRefreshControl } from '@/layout/useRefreshControl';
import { type DayColumn, getMinuteOfDay } from '@/lib/calendar/weekLayout';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatHour } from '@/lib/formatDate';

import { getMinuteOffset, GUTTER_WIDTH, HOUR_HEIGHT, HOUR_TIMES } from './geometry';
import { TimeColumn } from './TimeColumn';

const WORKING_DAY_MINUTES = { start: 8 * 60, end: 18 * 60 };

type Props = { columns: DayColumn[]; onShowMore: (date: CalendarDate) => void; onRefresh: () => Promise<unknown> };

export function TimeGrid({ columns, onShowMore, onRefresh }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const paddingBottom = useScrollEndPadding();
  const refreshControl = useRefreshControl(onRefresh);

  /** Starts at the working day or an earlier event. On a short screen, it scrolls further to show the current time. */
  function scrollToWorkingDay({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    // A block that starts at minute 0 continues from the previous day.
    const startMinutes = columns.flatMap(({ blocks }) => blocks.map((block) => block.startMinute)).filter(Boolean);
    const firstOffset = getMinuteOffset(Math.min(WORKING_DAY_MINUTES.start, ...startMinutes));
    const nowOffset = getMinuteOffset(Math.min(WORKING_DAY_MINUTES.end, getMinuteOfDay(Date.now())));
    scrollRef.current?.scrollTo({ y: Math.max(firstOffset, nowOffset + HOUR_HEIGHT - layout.height), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onLayout={scrollToWorkingDay}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
    >
      {HOUR_TIMES.map((time) => (
        <View key={time} aria-hidden className="border-b border-border" style={{ height: HOUR_HEIGHT }}>
          <Text
            variant="micro"
            weight="regular"
            color="foreground-muted"
            allowFontScaling={false}
            className="pe-1 pt-1 text-right"
            style={{ width: GUTTER_WIDTH }}
          >
            {formatHour(time)}
          </Text>
        </View>
      ))}
      <View className="absolute end-1 top-0" style={{ start: GUTTER_WIDTH, height: HOUR_TIMES.length * HOUR_HEIGHT }}>
        {columns.map((column) => (
          <TimeColumn key={column.date} column={column} isWide={columns.length === 1} onShowMore={onShowMore} />
        ))}
      </View>
    </ScrollView>
  );
}

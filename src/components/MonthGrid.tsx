import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  getMonthStart,
  getMonthWeeks,
  getToday,
  getWeekDates,
  isWeekendDate,
  toLocalDate,
  type CalendarDate,
} from '@/lib/calendarDate';
import { formatFullDate, formatWeekday } from '@/lib/formatDate';
import type { ColorName, Tone } from '@/theme/colors';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { Text } from './Text';

const MAX_DOT_COUNT = 4;

export type DayMarking = {
  dotColors?: readonly ColorName[];
  /** Tints the day's circle. */
  tone?: Tone;
  /** Draws a dashed ring in `tone` instead of the tint. */
  isOutlined?: boolean;
  isDisabled?: boolean;
  /** Says in words what the dots or tone mean, for screen readers. */
  description?: string;
};

type DayProps = DayMarking & { date: CalendarDate; isSelected: boolean; isMuted: boolean; onPress: () => void };

function getDayColors({ date, isSelected, isMuted, tone, isOutlined }: DayProps): {
  text: ColorName;
  fill?: ColorName;
} {
  if (isSelected) return { text: 'white', fill: 'primary' };
  if (tone) return { text: tone, fill: isOutlined ? undefined : `${tone}-tint` };
  if (date === getToday()) return { text: 'blue', fill: 'blue-tint' };
  return { text: isMuted ? 'foreground-muted' : 'foreground' };
}

function DayCell(props: DayProps): ReactNode {
  const { date, isSelected, isOutlined, isDisabled, dotColors = [], description, onPress } = props;
  const colors = useColors();
  const { text, fill } = getDayColors(props);
  return (
    <Pressable
      role="radio"
      aria-label={[formatFullDate(date), description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[46px] flex-1 items-center gap-0.5 pt-0.5 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-8 w-8 items-center justify-center overflow-hidden rounded-full ${isOutlined && !isSelected ? 'border border-dashed' : ''}`}
        style={{ backgroundColor: fill && colors[fill], borderColor: colors[text] }}
      >
        <Text
          variant="secondary"
          weight={fill ? 'semibold' : 'regular'}
          color={text}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {toLocalDate(date).getDate()}
        </Text>
      </View>
      <View className="flex-row gap-[3px]">
        {dotColors.slice(0, MAX_DOT_COUNT).map((dotColor, index) => (
          <View key={index} className="h-[5px] w-[5px] rounded-full" style={{ backgroundColor: colors[dotColor] }} />
        ))}
      </View>
    </Pressable>
  );
}

type Props = {
  /** Any date in the month to show. */
  month: CalendarDate;
  selectedDate?: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  getMarking?: (date: CalendarDate) => DayMarking | undefined;
};

export function MonthGrid({ month, selectedDate, onSelect, getMarking }: Props): ReactNode {
  const monthStart = getMonthStart(month);
  return (
    <View role="radiogroup">
      <View aria-hidden className="flex-row pb-1.5">
        {getWeekDates(month).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="foreground-muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(date, 'narrow')}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isMuted={isWeekendDate(date) || getMonthStart(date) !== monthStart}
              onPress={() => onSelect(date)}
              {...getMarking?.(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { type CalendarDate, isWeekendDate, toLocalDate } from '@/lib/calendarDate';
import { formatFullDate, formatWeekday } from '@/lib/formatDate';
import { useToday } from '@/services/clock';
import type { ColorName } from '@/theme/colors';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

type Props = {
  days: { date: CalendarDate; width: number }[];
  /** The day that has the whole width of the grid. */
  expandedDate: CalendarDate | null;
  onPress: (date: CalendarDate) => void;
};

export function DayHeadings({ days, expandedDate, onPress }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const today = useToday();

  function getCircleStyle(date: CalendarDate): { className: string; color: ColorName } {
    if (date === (expandedDate ?? today)) return { className: 'bg-primary', color: 'white' };
    if (date === today) return { className: 'bg-blue-tint', color: 'blue' };
    return { className: '', color: isWeekendDate(date) ? 'foreground-muted' : 'foreground' };
  }

  return (
    <View className="flex-row">
      {days.map(({ date, width }) => {
        const { className, color } = getCircleStyle(date);
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={formatFullDate(date)}
            aria-expanded={date === expandedDate}
            accessibilityHint={t(date === expandedDate ? 'week.showWeek' : 'week.showDay')}
            onPress={() => onPress(date)}
            className="items-center gap-0.5 pb-1 active:opacity-60"
            style={{ width: `${width * 100}%` }}
          >
            <Text variant="caption" color="foreground-muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatWeekday(date, 'narrow')}
            </Text>
            <View className={`h-8 w-8 items-center justify-center overflow-hidden rounded-full ${className}`}>
              <Text variant="secondary" weight="semibold" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {toLocalDate(date).getDate()}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

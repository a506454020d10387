import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type CalendarDate, getWeekDates, toLocalDate } from '@/lib/calendarDate';
import { formatFullDate, formatWeekday } from '@/lib/formatDate';
import { type DaySources, type DayState, resolveDay } from '@/lib/reports/reportDays';
import type { ColorName } from '@/theme/colors';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { DAY_STYLES } from './dayStyles';

type CircleProps = { day: DayState; isCurrent: boolean };

function getCircleColors({ day, isCurrent }: CircleProps): { content: ColorName; fill?: ColorName } {
  const { tone, icon } = DAY_STYLES[day.status];
  if (isCurrent) return { content: 'white', fill: 'primary' };
  return { content: tone ?? 'foreground-muted', fill: tone && icon ? `${tone}-tint` : undefined };
}

function DayCircle({ day, isCurrent }: CircleProps): ReactNode {
  const colors = useColors();
  const { content, fill } = getCircleColors({ day, isCurrent });
  const icon = isCurrent && day.status !== 'submitted' ? undefined : DAY_STYLES[day.status].icon;
  return (
    <View
      className={`h-9 w-9 items-center justify-center overflow-hidden rounded-full ${day.status === 'missing' && !isCurrent ? 'border border-dashed' : ''}`}
      style={{ backgroundColor: fill && colors[fill], borderColor: colors[content] }}
    >
      {icon ? (
        <Icon icon={icon} size={17} color={content} />
      ) : (
        <Text variant="secondary" weight="semibold" color={content} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {toLocalDate(day.date).getDate()}
        </Text>
      )}
    </View>
  );
}

type Props = { currentDate: CalendarDate; sources: DaySources; onOpenDay: (day: DayState) => void };

export function WeekStrip({ currentDate, sources, onOpenDay }: Props): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <View className="-mx-1.5 flex-row">
      {getWeekDates(currentDate).map((date) => {
        const day = resolveDay(date, sources);
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={`${formatFullDate(date)}, ${t(`days.${day.status}`)}`}
            disabled={date > sources.today && day.status === 'free'}
            onPress={() => onOpenDay(day)}
            className="flex-1 items-center gap-1 active:opacity-60"
          >
            <Text variant="caption" color="foreground-muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatWeekday(date)}
            </Text>
            <DayCircle day={day} isCurrent={date === currentDate} />
          </Pressable>
        );
      })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatFullDate } from '@/lib/formatDate';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

type Props = { count: number; date: CalendarDate; onPress: (date: CalendarDate) => void; style: StyleProp<ViewStyle> };

/** Represents the entries of a day that overflow the grid. */
export function OverflowBlock({ count, date, onPress, style }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  return (
    <Pressable
      role="button"
      aria-label={t('week.overflow', { count, date: formatFullDate(date) })}
      onPress={() => onPress(date)}
      className="p-px active:opacity-60"
      style={style}
    >
      <View className="flex-1 items-center justify-center rounded-md bg-fill">
        <Text variant="micro" color="foreground-secondary" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {`+${count}`}
        </Text>
      </View>
    </Pressable>
  );
}

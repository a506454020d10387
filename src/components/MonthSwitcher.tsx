import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addCalendarMonths, getMonthStart, type CalendarDate } from '@/lib/calendarDate';
import { formatMonth } from '@/lib/formatDate';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  month: CalendarDate;
  /** Receives the first day of the new month. */
  onChange: (month: CalendarDate) => void;
  maxDate?: CalendarDate;
};

/** The month name with previous and next buttons, above a `MonthGrid`. */
export function MonthSwitcher({ month, onChange, maxDate }: Props): ReactNode {
  const { t } = useTranslation();
  const previousMonth = addCalendarMonths(getMonthStart(month), -1);
  const nextMonth = addCalendarMonths(getMonthStart(month), 1);
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronLeft} label={t('time.previousMonth')} onPress={() => onChange(previousMonth)} />
      <Text role="heading" variant="header" className="flex-1 text-center">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('time.nextMonth')}
        isDisabled={maxDate !== undefined && nextMonth > maxDate}
        onPress={() => onChange(nextMonth)}
      />
    </View>
  );
}

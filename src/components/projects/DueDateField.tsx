import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';
import { CalendarDateField } from '@/modals/dateTimeFields';
import { useToday } from '@/services/clock';

type Props = { value: CalendarDate | null; onChange: (due: CalendarDate | null) => void };

export function DueDateField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const today = useToday();
  const shortcuts = [
    { label: t('common:time.today'), date: today },
    { label: t('common:time.tomorrow'), date: addCalendarDays(today, 1) },
    { label: t('due.inOneWeek'), date: addCalendarDays(today, 7) },
  ];
  return (
    <View className="-mb-1 gap-1">
      <CalendarDateField
        label={t('due.label')}
        placeholder={t('due.none')}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date === value ? null : date)}
          />
        ))}
      </View>
    </View>
  );
}

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, type FieldProps } from '@/components/Field';
import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import { toCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { combineDateAndTime, toClockTime, type ClockTime } from '@/lib/clockTime';
import { formatClockTime, formatMediumDate } from '@/lib/formatDate';

import { useDateTimePickers, type DateRange } from './useDateTimePickers';
import { useIsLargeText } from '@/theme/useIsLargeText';

type PickerFieldProps<Value> = Omit<SelectFieldProps, 'value' | 'onPress'> & {
  value: Value | null;
  onChange: (value: Value) => void;
};

export function CalendarDateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: PickerFieldProps<CalendarDate> & DateRange): ReactNode {
  const { pickDate } = useDateTimePickers();
  async function openPicker(): Promise<void> {
    const date = await pickDate({ title: fieldProps.label, value, minDate, maxDate });
    if (date) onChange(date);
  }
  return <SelectField icon={Calendar} value={value && formatMediumDate(value)} onPress={openPicker} {...fieldProps} />;
}

export function ClockTimeField({ value, onChange, ...fieldProps }: PickerFieldProps<ClockTime>): ReactNode {
  const { pickTime } = useDateTimePickers();
  async function openPicker(): Promise<void> {
    const time = await pickTime({ title: fieldProps.label, value });
    if (time) onChange(time);
  }
  return <SelectField icon={Clock} value={value && formatClockTime(value)} onPress={openPicker} {...fieldProps} />;
}

type DateTimeFieldProps = FieldProps & DateRange & { value: Date; onChange: (value: Date) => void };

/** An instant, picked as a local date and a local time side by side. */
export function DateTimeField({ value, onChange, minDate, maxDate, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { label } = fieldProps;
  const date = toCalendarDate(value);
  const time = toClockTime(value);
  return (
    <Field {...fieldProps}>
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
        <View className={isLargeText ? '' : 'flex-1'}>
          <CalendarDateField
            label={t('time.dateOf', { label })}
            isLabelHidden
            icon={undefined}
            value={date}
            minDate={minDate}
            maxDate={maxDate}
            onChange={(newDate) => onChange(combineDateAndTime(newDate, time))}
          />
        </View>
        <View className={isLargeText ? '' : 'w-[136px]'}>
          <ClockTimeField
            label={t('time.timeOf', { label })}
            isLabelHidden
            icon={undefined}
            value={time}
            onChange={(newTime) => onChange(combineDateAndTime(date, newTime))}
          />
        </View>
      </View>
    </Field>
  );
}

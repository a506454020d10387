import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MonthGrid } from '@/components/MonthGrid';
import { MonthSwitcher } from '@/components/MonthSwitcher';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/lib/calendarDate';
import { combineDateAndTime, toClockTime } from '@/lib/clockTime';
import type { DateTimePickerAdapter, InlinePickerProps } from '@/platform/dateTimePicker';

function BrowserDatePicker({ value, minimumDate, maximumDate, onChange }: InlinePickerProps): ReactNode {
  const [month, setMonth] = useState(toCalendarDate(value));

  function isOutOfRange(date: CalendarDate): boolean {
    return Boolean(
      (minimumDate && date < toCalendarDate(minimumDate)) || (maximumDate && date > toCalendarDate(maximumDate)),
    );
  }

  return (
    <View className="gap-1 px-3">
      <MonthSwitcher month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        selectedDate={toCalendarDate(value)}
        onSelect={(date) => onChange(toLocalDate(date))}
        getMarking={(date) => ({ isDisabled: isOutOfRange(date) })}
      />
    </View>
  );
}

function BrowserTimePicker({ value, themeVariant, onChange }: InlinePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={toClockTime(value)}
      onChange={({ target }) => target.value && onChange(combineDateAndTime(toCalendarDate(value), target.value))}
      className="my-4 self-center rounded-control bg-fill px-5 py-3 font-inter-semibold text-display text-foreground"
      style={{ colorScheme: themeVariant }}
    />
  );
}

function BrowserPicker(props: InlinePickerProps): ReactNode {
  return props.mode === 'date' ? <BrowserDatePicker {...props} /> : <BrowserTimePicker {...props} />;
}

export function createBrowserDateTimePickerAdapter(): DateTimePickerAdapter {
  return { InlinePicker: BrowserPicker };
}

import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { getLanguage } from '@/i18n';
import { getToday, toCalendarDate, toLocalDate, type CalendarDate } from '@/lib/calendarDate';
import { combineDateAndTime, toClockTime, type ClockTime } from '@/lib/clockTime';
import type { DateTimeRequest, InlinePickerProps } from '@/platform/dateTimePicker';
import { usePlatform } from '@/platform/PlatformContext';
import { useColors, useThemeScheme } from '@/theme/useColors';

import { Sheet } from './Sheet';
import { presentSheet } from './sheetStore';

type Props = {
  InlinePicker: ComponentType<InlinePickerProps>;
  request: DateTimeRequest;
  onDone: (value: Date) => void;
};

function InlinePickerForm({ InlinePicker, request, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useThemeScheme();
  const [value, setValue] = useState(request.value);
  return (
    <View className="gap-3">
      <InlinePicker
        {...request}
        value={value}
        onChange={setValue}
        locale={getLanguage()}
        themeVariant={scheme}
        accentColor={colors.link}
      />
      <Button label={t('actions.done')} onPress={() => onDone(value)} className="mx-5" />
    </View>
  );
}

export type DateRange = { minDate?: CalendarDate; maxDate?: CalendarDate };

/** Each function resolves with `undefined` if the picker is dismissed. */
type DateTimePickers = {
  pickDate: (options: DateRange & { title: string; value?: CalendarDate | null }) => Promise<CalendarDate | undefined>;
  pickTime: (options: { title: string; value?: ClockTime | null }) => Promise<ClockTime | undefined>;
};

/** Opens the platform's date and time pickers. */
export function useDateTimePickers(): DateTimePickers {
  const { dateTimePicker } = usePlatform();

  function openPicker(title: string, request: DateTimeRequest): Promise<Date | undefined> {
    if ('openDialog' in dateTimePicker) return dateTimePicker.openDialog(request);
    return presentSheet<Date>((controls, finish) => (
      <Sheet {...controls} title={title} canDragContent={false}>
        <InlinePickerForm InlinePicker={dateTimePicker.InlinePicker} request={request} onDone={finish} />
      </Sheet>
    ));
  }

  return {
    async pickDate({ title, value, minDate, maxDate }) {
      const pickedDate = await openPicker(title, {
        mode: 'date',
        value: toLocalDate(value ?? (minDate && minDate > getToday() ? minDate : getToday())),
        minimumDate: minDate ? toLocalDate(minDate) : undefined,
        maximumDate: maxDate ? combineDateAndTime(maxDate, '23:59') : undefined,
      });
      return pickedDate && toCalendarDate(pickedDate);
    },
    async pickTime({ title, value }) {
      const pickedTime = await openPicker(title, {
        mode: 'time',
        value: value ? combineDateAndTime(getToday(), value) : new Date(),
      });
      return pickedTime && toClockTime(pickedTime);
    },
  };
}

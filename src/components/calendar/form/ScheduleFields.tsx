import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { formatRepeat } from '@/lib/calendar/calendarText';
import { adaptReminder, EVENT_REPEATS, type EventFormValues, getShiftedEnd } from '@/lib/calendar/eventForm';
import { toCalendarDate } from '@/lib/calendarDate';
import { combineDateAndTime, toClockTime } from '@/lib/clockTime';
import { CalendarDateField, DateTimeField } from '@/modals/dateTimeFields';
import { OptionField } from '@/modals/OptionField';

type TimeFieldProps = {
  label: string;
  error?: string;
  isAllDay: boolean;
  time: number;
  onChange: (time: number) => void;
};

/** An all-day event shows only the date. The time of day is kept for when the switch is turned off again. */
function EventTimeField({ isAllDay, time, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  return isAllDay ? (
    <CalendarDateField
      value={toCalendarDate(time)}
      onChange={(date) => onChange(combineDateAndTime(date, toClockTime(time)).getTime())}
      {...fieldProps}
    />
  ) : (
    <DateTimeField value={new Date(time)} onChange={(value) => onChange(value.getTime())} {...fieldProps} />
  );
}

type Props = { form: UseFormReturn<EventFormValues>; canRepeat: boolean };

export function ScheduleFields({ form, canRepeat }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const { control } = form;
  const allDay = useController({ control, name: 'allDay' }).field;
  const start = useController({ control, name: 'start' }).field;
  const end = useController({ control, name: 'end' });
  const repeat = useController({ control, name: 'repeat' }).field;
  const repeatUntil = useController({ control, name: 'repeatUntil' });

  function changeEnd(time: number): void {
    form.setValue('end', time, { shouldDirty: true, shouldValidate: true });
  }

  function changeStart(time: number): void {
    const shiftedEnd = getShiftedEnd(form.getValues(), time);
    start.onChange(time);
    changeEnd(shiftedEnd);
  }

  function changeAllDay(isAllDay: boolean): void {
    allDay.onChange(isAllDay);
    form.setValue('reminderMinutes', adaptReminder(form.getValues('reminderMinutes'), isAllDay));
    void form.trigger('end');
  }

  return (
    <>
      <RowGroup>
        <SwitchRow icon={Sun} tone="amber" label={t('allDay')} value={allDay.value} onChange={changeAllDay} />
      </RowGroup>
      <EventTimeField label={t('form.start')} isAllDay={allDay.value} time={start.value} onChange={changeStart} />
      <EventTimeField
        label={t('form.end')}
        error={end.fieldState.error?.message}
        isAllDay={allDay.value}
        time={end.field.value}
        onChange={changeEnd}
      />
      {canRepeat && (
        <OptionField
          icon={Repeat}
          label={t('repeat.label')}
          options={[null, ...EVENT_REPEATS].map((value) => ({ value, label: formatRepeat(value, start.value) }))}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      )}
      {repeat.value && (
        <CalendarDateField
          label={t('repeat.until')}
          placeholder={t('repeat.noEnd')}
          error={repeatUntil.fieldState.error?.message}
          minDate={toCalendarDate(start.value)}
          value={repeatUntil.field.value}
          onChange={repeatUntil.field.onChange}
          onClear={() => repeatUntil.field.onChange(null)}
        />
      )}
    </>
  );
}

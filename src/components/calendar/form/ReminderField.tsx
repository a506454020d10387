import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { formatReminder } from '@/lib/calendar/calendarText';
import { type EventFormValues, getReminderChoices } from '@/lib/calendar/eventForm';
import { formatClockTime } from '@/lib/formatDate';
import { OptionField } from '@/modals/OptionField';
import { useEnsurePermission } from '@/modals/useEnsurePermission';
import { usePermission } from '@/services/permissions';
import { ALL_DAY_REMINDER_TIME } from '@/sync/calendar/eventReminders';

type Props = { control: Control<EventFormValues> };

export function ReminderField({ control }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const { value, onChange } = useController({ control, name: 'reminderMinutes' }).field;
  const isAllDay = useWatch({ control, name: 'allDay' });
  const permission = usePermission('notifications');
  const explainRefusal = useEnsurePermission('notifications');
  // Another client may have set a reminder that is not one of the choices.
  const choices = [...new Set([null, ...getReminderChoices(isAllDay), value])];
  return (
    <>
      <OptionField
        icon={Bell}
        label={t('reminder.label')}
        hint={
          value === null
            ? undefined
            : t(isAllDay ? 'reminder.allDayHint' : 'reminder.hint', { time: formatClockTime(ALL_DAY_REMINDER_TIME) })
        }
        options={choices.map((minutes) => ({ value: minutes, label: formatReminder(minutes, isAllDay) }))}
        value={value}
        onChange={onChange}
      />
      {value !== null && permission.state !== undefined && permission.state !== 'granted' && (
        <Banner
          icon={BellOff}
          message={t('reminder.notificationsOff')}
          action={{
            label: t('reminder.turnOn'),
            onPress: permission.state === 'denied' ? explainRefusal : permission.requestAccess,
          }}
        />
      )}
    </>
  );
}

import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/lib/calendarDate';
import { combineDateAndTime, toClockTime } from '@/lib/clockTime';
import { formatMailTime, listSendTimePresets } from '@/lib/mail/sendTime';
import { pickOption } from '@/modals/pickOption';
import { useDateTimePickers } from '@/modals/useDateTimePickers';

const PRESET_ICONS = {
  thisAfternoon: Sun,
  tomorrowMorning: Sunrise,
  tomorrowAfternoon: Sun,
  mondayMorning: BriefcaseBusiness,
};
const CUSTOM_TIME = 'custom';

/** Returns a function that resolves with the chosen instant, or with `undefined` if a picker is dismissed. */
export function useSendTimePicker(): () => Promise<string | undefined> {
  const { t } = useTranslation('mail');
  const { pickDate, pickTime } = useDateTimePickers();

  async function pickCustomTime(): Promise<string | undefined> {
    const date = await pickDate({ title: t('sendTime.date'), minDate: getToday() });
    if (!date) return undefined;
    const time = await pickTime({
      title: t('sendTime.time'),
      value: toClockTime(startOfHour(addHours(Date.now(), 1))),
    });
    return time && combineDateAndTime(date, time).toISOString();
  }

  return async () => {
    const presetOptions = listSendTimePresets().map(({ name, time }) => ({
      value: time.toISOString(),
      label: t(`sendTime.${name}`),
      description: formatMailTime(time),
      icon: PRESET_ICONS[name],
    }));
    const choice = await pickOption({
      title: t('options.sendLater'),
      options: [...presetOptions, { value: CUSTOM_TIME, label: t('sendTime.custom'), icon: CalendarClock }],
    });
    return choice === CUSTOM_TIME ? pickCustomTime() : choice;
  };
}

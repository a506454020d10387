import { setISODay } from 'date-fns/setISODay';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompanyHolidayView } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { Text } from '@/components/Text';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { formatFullDate, formatWeekday } from '@/lib/formatDate';
import { pickOption } from '@/modals/pickOption';
import type { ScreenProps } from '@/navigation/types';
import {
  useCompanyHolidays,
  useFirstDayOfWeekUpdate,
  useHolidayRemoval,
  useHolidaySave,
} from '@/services/calendar/settings';
import { useToday } from '@/services/useToday';
import { useCurrentOrganization } from '@/stores/session';
import { showUndoToast } from '@/stores/toast';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function formatIsoWeekday(weekday: number): string {
  return formatWeekday(setISODay(Date.now(), weekday), 'long');
}

export function CalendarSettingsScreen({ navigation }: ScreenProps<'CalendarSettings'>): ReactNode {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { firstDayOfWeek } = useCurrentOrganization();
  const query = useCompanyHolidays();
  const firstDayUpdate = useFirstDayOfWeekUpdate();
  const holidaySave = useHolidaySave();
  const holidayRemoval = useHolidayRemoval();
  const holidays = query.data?.items ?? [];

  async function chooseFirstDay(): Promise<void> {
    const options = ISO_WEEKDAYS.map((value) => ({ value, label: formatIsoWeekday(value) }));
    const weekday = await pickOption({ title: t('settings.firstDay'), options, value: firstDayOfWeek });
    if (weekday) firstDayUpdate.mutate(weekday);
  }

  function removeHoliday(holiday: CompanyHolidayView): void {
    const offerUndo = (): void => showUndoToast(t('holiday.removed'), () => holidaySave.mutate(holiday));
    holidayRemoval.mutate(holiday.date, { onSuccess: offerUndo });
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('settings.title')} />}
      floatingButton={{ label: t('holiday.new'), onPress: () => navigation.navigate('HolidayForm') }}
      listHeader={
        <RowGroup>
          <SelectRow
            icon={CalendarRange}
            tone="violet"
            label={t('settings.firstDay')}
            value={formatIsoWeekday(firstDayUpdate.isPending ? firstDayUpdate.variables : firstDayOfWeek)}
            onPress={chooseFirstDay}
          />
        </RowGroup>
      }
      query={query}
      sections={[
        { key: 'upcoming', title: t('holiday.upcoming'), items: holidays.filter(({ date }) => date >= today) },
        { key: 'past', title: t('holiday.past'), items: holidays.filter(({ date }) => date < today).reverse() },
      ]}
      getKey={(holiday) => holiday.date}
      renderItem={(holiday) => (
        <ListRow
          leading={<IconTile icon={CalendarOff} tone={holiday.date < today ? 'gray' : 'red'} />}
          title={holiday.name}
          subtitle={formatFullDate(holiday.date)}
          onPress={() => navigation.navigate('HolidayForm', holiday)}
          action={
            <IconButton
              icon={Trash}
              iconSize={20}
              color="foreground-muted"
              label={t('holiday.remove', { name: holiday.name })}
              onPress={() => removeHoliday(holiday)}
            />
          }
        />
      )}
      listFooter={
        holidays.length > 0 && (
          <Text variant="label" weight="regular" color="foreground-muted" className="px-0.5">
            {t('holiday.explanation')}
          </Text>
        )
      }
      errorTitle={t('holiday.loadError')}
      empty={{ icon: CalendarOff, tone: 'red', title: t('holiday.empty'), message: t('holiday.explanation') }}
    />
  );
}

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompanyHolidayView } from '@/api/generated';
import { Footnote } from '@/components/Footnote';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ISO_WEEKDAYS } from '@/lib/calendarDate';
import { formatFullDate, formatIsoWeekday } from '@/lib/formatDate';
import { pickOption } from '@/modals/pickOption';
import type { ScreenProps } from '@/navigation/types';
import {
  useCompanyHolidays,
  useRemoveHoliday,
  useSaveHoliday,
  useSetFirstDayOfWeek,
} from '@/services/calendar/settings';
import { useToday } from '@/services/clock';
import { useCurrentOrganization } from '@/stores/session';
import { showUndoToast } from '@/stores/toast';

export function CalendarSettingsScreen({ navigation }: ScreenProps<'CalendarSettings'>): ReactNode {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { firstDayOfWeek } = useCurrentOrganization();
  const query = useCompanyHolidays();
  const firstDayUpdate = useSetFirstDayOfWeek();
  const holidaySave = useSaveHoliday();
  const holidayRemoval = useRemoveHoliday();
  const holidays = query.data?.items ?? [];

  async function chooseFirstDay(): Promise<void> {
    const options = ISO_WEEKDAYS.map((value) => ({ value, label: formatIsoWeekday(value, 'long') }));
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
            value={formatIsoWeekday(firstDayUpdate.isPending ? firstDayUpdate.variables : firstDayOfWeek, 'long')}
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
      listFooter={holidays.length > 0 && <Footnote text={t('holiday.explanation')} />}
      errorTitle={t('holiday.loadError')}
      empty={{ icon: CalendarPlus, tone: 'violet', title: t('holiday.empty'), message: t('holiday.explanation') }}
    />
  );
}

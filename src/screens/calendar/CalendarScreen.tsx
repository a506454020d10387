import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AgendaView } from '@/components/calendar/AgendaView';
import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { LayerChips } from '@/components/calendar/LayerChips';
import { MonthView } from '@/components/calendar/MonthView';
import type { CalendarViewProps } from '@/components/calendar/viewProps';
import { WeekView } from '@/components/calendar/WeekView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { CALENDAR_VIEWS, type CalendarView, getAdjacentDate } from '@/lib/calendar/views';
import type { CalendarDate } from '@/lib/calendarDate';
import type { ScreenProps } from '@/navigation/types';
import { useToday } from '@/services/clock';
import { useMemberValue } from '@/services/useMemberValue';
import { useCurrentOrganization } from '@/stores/session';

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation('calendar');
  const { firstDayOfWeek } = useCurrentOrganization();
  const [view, setView, isViewLoaded] = useMemberValue<CalendarView>('calendar.view', 'month');
  const date = z.string().date().catch(useToday()).parse(route.params?.date);

  const selectDate = (newDate: CalendarDate): void => navigation.setParams({ date: newDate });
  const viewProps: CalendarViewProps = {
    date,
    onSelectDate: selectDate,
    onPage: (step) => selectDate(getAdjacentDate(view, date, step)),
  };

  function listDate(listedDate: CalendarDate): void {
    selectDate(listedDate);
    setView('agenda');
  }

  return (
    <ScreenFrame
      // The week helpers read the setting outside React, so a change has to render every view again.
      key={firstDayOfWeek}
      background={view === 'week' ? 'surface' : 'background'}
      header={<CalendarHeader view={view} date={date} onSelectDate={selectDate} />}
      toolbar={
        <>
          <SegmentedControl
            options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view !== 'week' && <LayerChips />}
        </>
      }
      floatingButton={{ label: t('event.new'), onPress: () => navigation.navigate('EventNew', { date }) }}
    >
      {view === 'month' && isViewLoaded && <MonthView {...viewProps} />}
      {view === 'week' && <WeekView {...viewProps} onListDate={listDate} />}
      {view === 'agenda' && <AgendaView {...viewProps} />}
    </ScreenFrame>
  );
}

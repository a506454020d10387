import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/calendar/EventForm';
import { useFormExit } from '@/layout/formExit';
import { buildNewEventValues, type EventFormValues } from '@/lib/calendar/eventForm';
import { toCalendarDate } from '@/lib/calendarDate';
import type { ScreenProps } from '@/navigation/types';
import { saveNewEvent } from '@/services/calendar/events';
import { useHiddenLayers } from '@/services/calendar/layers';
import { showToast } from '@/stores/toast';

export function EventNewScreen({ route: { params }, navigation }: ScreenProps<'EventNew'>): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { markFormSaved } = useFormExit();
  const { hiddenIds, toggleLayer } = useHiddenLayers();
  // One id for every attempt makes a retry after a lost response a replay.
  const [eventId] = useState(randomUUID);

  function showSavedEvent({ start, layer }: EventFormValues): void {
    if (hiddenIds.includes(layer)) toggleLayer(layer);
    showToast(t('event.created'));
    markFormSaved();
    navigation.popTo('Calendar', { date: toCalendarDate(start) });
  }

  return (
    <EventForm
      title={t('event.new')}
      submitLabel={t('common:actions.create')}
      defaultValues={buildNewEventValues(params?.date, params?.time)}
      saveValues={(values) => saveNewEvent(eventId, values)}
      onSaved={showSavedEvent}
    />
  );
}

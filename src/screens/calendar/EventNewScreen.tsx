import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/calendar/EventForm';
import { useFormExit } from '@/layout/formExit';
import { buildNewEventValues, type EventFormValues } from '@/lib/calendar/eventForm';
import { toCalendarDate } from '@/lib/calendarDate';
import type { ScreenProps } from '@/navigation/types';
import { useEventWriteBuilders } from '@/services/calendar/eventWrites';
import { useHiddenLayers } from '@/services/calendar/layers';
import { useRefusedInput } from '@/services/useRefusedInput';

export function EventNewScreen({ route: { params }, navigation }: ScreenProps<'EventNew'>): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { markFormSaved } = useFormExit();
  const { hiddenIds, toggleLayer } = useHiddenLayers();
  const { buildCreate } = useEventWriteBuilders();
  const { refusedInput, discardRefusedInput } = useRefusedInput<EventFormValues>(params?.refusedWriteId);
  // One id for every attempt makes a retry after a lost response a replay.
  const [eventId] = useState(randomUUID);

  function showSavedEvent({ start, layer }: EventFormValues): void {
    discardRefusedInput();
    if (hiddenIds.includes(layer)) toggleLayer(layer);
    markFormSaved();
    navigation.popTo('Calendar', { date: toCalendarDate(start) });
  }

  return (
    <EventForm
      title={t('event.new')}
      submitLabel={t('common:actions.create')}
      defaultValues={buildNewEventValues(params?.date, params?.time)}
      refusal={refusedInput}
      buildWrite={(values) => buildCreate(eventId, values)}
      savedMessage={t('event.created')}
      onSaved={showSavedEvent}
    />
  );
}

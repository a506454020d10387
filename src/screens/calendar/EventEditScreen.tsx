import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventView } from '@/api/generated';
import { EventForm } from '@/components/calendar/EventForm';
import { useFormExit } from '@/layout/formExit';
import { FormFallback } from '@/layout/FormFallback';
import { type EventFormValues, toEventFormValues, toEventUpdate } from '@/lib/calendar/eventForm';
import { toCalendarDate } from '@/lib/calendarDate';
import type { ScreenProps } from '@/navigation/types';
import { saveEventUpdate, useEvent } from '@/services/calendar/events';
import { showToast } from '@/stores/toast';

export function EventEditScreen({ route: { params }, navigation }: ScreenProps<'EventEdit'>): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { closeForm, markFormSaved } = useFormExit();
  const query = useEvent(params);
  // Kept as first loaded: a refetch of a series can return a later occurrence than the one that the form shows.
  const [event, setEvent] = useState<EventView>();
  if (!event && query.data) setEvent(query.data);

  if (!event) return <FormFallback title={t('event.edit')} query={query} />;
  const eventId = event.id;
  const scope = params.scope ?? (event.repeat ? 'series' : undefined);
  const reference = { eventId, occurrence: scope === 'occurrence' ? event.start : undefined };

  function leaveForm(values: EventFormValues, initialValues: EventFormValues): void {
    showToast(t('common:saved'));
    const keepsDates =
      values.repeat === initialValues.repeat &&
      values.repeatUntil === initialValues.repeatUntil &&
      values.allDay === initialValues.allDay &&
      toCalendarDate(values.start) === toCalendarDate(initialValues.start);
    if (scope !== 'series' || keepsDates) return closeForm();
    // The occurrence that the previous screen shows may no longer exist.
    markFormSaved();
    navigation.popTo('EventDetail', { eventId });
  }

  return (
    <EventForm
      title={t('event.edit')}
      scope={scope}
      defaultValues={toEventFormValues(event, scope === 'occurrence')}
      saveValues={(values, initialValues) => saveEventUpdate(reference, toEventUpdate(initialValues, values))}
      onSaved={leaveForm}
    />
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/calendar/EventForm';
import { useFormExit } from '@/layout/formExit';
import { FormFallback } from '@/layout/FormFallback';
import { type EventFormValues, toEventFormValues, toEventUpdate } from '@/lib/calendar/eventForm';
import type { ShownEvent } from '@/lib/calendar/eventPatches';
import { toCalendarDate } from '@/lib/calendarDate';
import type { ScreenProps } from '@/navigation/types';
import { useEvent } from '@/services/calendar/events';
import { useEventWriteBuilders } from '@/services/calendar/eventWrites';
import { useRefusedInput } from '@/services/useRefusedInput';

export function EventEditScreen({ route: { params }, navigation }: ScreenProps<'EventEdit'>): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { closeForm, markFormSaved } = useFormExit();
  const query = useEvent(params);
  const { buildUpdate } = useEventWriteBuilders();
  const { refusedInput, discardRefusedInput } = useRefusedInput<EventFormValues>(params.refusedWriteId);
  // Kept as first loaded: a refetch of a series can return a later occurrence than the one that the form shows.
  const [event, setEvent] = useState<ShownEvent>();
  if (!event && query.data) setEvent(query.data);

  if (!event) return <FormFallback title={t('event.edit')} query={query} />;
  const eventId = event.id;
  const scope = event.seriesId ? 'occurrence' : (params.scope ?? (event.repeat ? 'series' : undefined));
  const occurrence = scope === 'occurrence' ? event.occurrence : undefined;

  function leaveForm(
    values: EventFormValues,
    { initialValues, isQueued }: { initialValues: EventFormValues; isQueued: boolean },
  ): void {
    discardRefusedInput();
    const keepsDates =
      values.repeat === initialValues.repeat &&
      values.repeatUntil === initialValues.repeatUntil &&
      values.allDay === initialValues.allDay &&
      toCalendarDate(values.start) === toCalendarDate(initialValues.start);
    if (scope !== 'series' || keepsDates || isQueued || refusedInput) return closeForm();
    // The occurrence that the previous screen shows may no longer exist.
    markFormSaved();
    navigation.popTo('EventDetail', { eventId });
  }

  return (
    <EventForm
      title={t('event.edit')}
      scope={scope}
      defaultValues={toEventFormValues(event, scope === 'occurrence')}
      refusal={refusedInput && { values: refusedInput.sentValues, failure: refusedInput.failure }}
      buildWrite={(values, initialValues) =>
        buildUpdate(event, { occurrence, body: toEventUpdate(initialValues, values) }, values)
      }
      savedMessage={t('common:saved')}
      onSaved={leaveForm}
    />
  );
}

import { getCalendars } from 'expo-localization';

import type { EventSummary, EventUpdate, InvitationReply } from '@/api/generated';
import { i18n } from '@/i18n';
import { type EventFormValues, toEventBody } from '@/lib/calendar/eventForm';
import {
  buildCreatePatches,
  buildDeletePatches,
  buildReplyPatches,
  buildUpdatePatches,
  type ShownEvent,
} from '@/lib/calendar/eventPatches';
import { useCurrentMember } from '@/stores/session';
import { showToast } from '@/stores/toast';
import type { WriteRequest } from '@/sync/writes/write';

import { useAccount } from '../account';
import { useFindMemberSummaries } from '../directory';
import { type QueuedMutation, useQueuedMutation } from '../useQueuedMutation';

type EventWriteBuilders = {
  buildCreate: (id: string, values: EventFormValues) => WriteRequest;
  buildUpdate: (
    event: ShownEvent,
    update: { occurrence?: string; body: EventUpdate },
    values: EventFormValues,
  ) => WriteRequest;
};

export function useEventWriteBuilders(): EventWriteBuilders {
  const context = { member: useCurrentMember(), findMembers: useFindMemberSummaries() };
  return {
    buildCreate: (id, values) => ({
      operation: 'createEvent',
      // A repeat keeps its local time in the time zone that the phone is in now.
      input: { body: { ...toEventBody(values), id, timeZone: getCalendars()[0].timeZone } },
      recordId: id,
      tags: ['calendar'],
      label: i18n.t('sync:labels.createEvent', { name: values.title }),
      patches: { event: buildCreatePatches(id, values, context) },
      formValues: values,
    }),
    buildUpdate: (event, update, values) => ({
      operation: 'updateEvent',
      input: { path: { id: event.id }, query: { occurrence: update.occurrence }, body: update.body },
      recordId: event.seriesId ?? event.id,
      tags: ['calendar'],
      label: i18n.t('sync:labels.updateEvent', { name: update.body.title ?? event.title }),
      patches: { event: buildUpdatePatches(event, update, context) },
      formValues: values,
    }),
  };
}

/**
 * Returns a function that cancels the writes of an event whose creation has not been attempted, so that nobody is
 * invited to it. The function returns false when the server may have the event.
 */
export function useCancelUnsentEvent(): (eventId: string) => boolean {
  const { writeQueue } = useAccount();
  return (eventId) => {
    const writes = writeQueue.store.getState().writes.filter(({ recordId }) => recordId === eventId);
    if (!writes.some(({ operation, attemptCount }) => operation === 'createEvent' && attemptCount === 0)) return false;
    // Newest first, because cancelling a write lets the next one of its record be sent.
    for (const { id } of writes.reverse()) writeQueue.cancelWrite(id);
    return true;
  };
}

export function useDeleteEvent(event: ShownEvent): QueuedMutation<{ isWholeSeries: boolean }> {
  return useQueuedMutation({
    buildWrite({ isWholeSeries }) {
      const recordId = event.seriesId ?? event.id;
      const [id, occurrence] = isWholeSeries ? [recordId, undefined] : [event.id, event.occurrence];
      return {
        operation: 'deleteEvent',
        input: { path: { id }, query: { occurrence } },
        recordId,
        tags: ['calendar'],
        label: i18n.t('sync:labels.deleteEvent', { name: event.title }),
        patches: { event: buildDeletePatches(id, occurrence) },
      };
    },
    onAcknowledged: () => showToast(i18n.t('calendar:event.deleted')),
  });
}

export function useRespondToEvent(event: ShownEvent<EventSummary>): QueuedMutation<InvitationReply['response']> {
  const memberId = useCurrentMember().id;
  // The server refuses the reply if the event no longer begins at `start`.
  const start = event.hasUnsentSchedule ? undefined : (event.occurrence ?? event.start);
  return useQueuedMutation({
    buildWrite: (response) => ({
      operation: 'respondToEvent',
      input: { path: { id: event.id }, body: { response, start } },
      recordId: event.seriesId ?? event.id,
      tags: ['calendar'],
      label: i18n.t(`sync:labels.${response}`, { name: event.title }),
      patches: { event: buildReplyPatches(event, response, memberId) },
    }),
  });
}

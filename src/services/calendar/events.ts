import { type QueryClient, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';

import {
  createEvent,
  deleteEvent,
  type EventSummary,
  type EventUpdate,
  type EventView,
  type InvitationReply,
  respondToEvent,
  updateEvent,
} from '@/api/generated';
import { getEventOptions } from '@/api/generated/@tanstack/react-query.gen';
import { type EventFormValues, toEventBody } from '@/lib/calendar/eventForm';

import { type Mutation, useOnlineMutation } from '../useOnlineMutation';

/** `occurrence` is the `start` of one occurrence of a series. */
export type EventReference = { eventId: string; occurrence?: string };

export function useEvent({ eventId, occurrence }: EventReference): UseQueryResult<EventView> {
  return useQuery(getEventOptions({ path: { id: eventId }, query: { occurrence } }));
}

function findListedEvent(queryClient: QueryClient, eventId: string, occurrence?: string): EventSummary | undefined {
  return queryClient
    .getQueriesData<{ items: EventSummary[] }>({ queryKey: [{ tags: ['calendar'] }], type: 'active' })
    .flatMap(([, data]) => data?.items ?? [])
    .find(({ id, start, repeat }) => id === eventId && (repeat === null || start === occurrence));
}

/** The copy of the event in an open list. It shows at once and offline, without the notes and attendees. */
export function useListedEvent({ eventId, occurrence }: EventReference): EventSummary | undefined {
  const queryClient = useQueryClient();
  return useMemo(() => findListedEvent(queryClient, eventId, occurrence), [queryClient, eventId, occurrence]);
}

/** A repeat keeps its local time in the time zone that the phone is in now. */
export function saveNewEvent(id: string, values: EventFormValues): Promise<unknown> {
  return createEvent({ body: { ...toEventBody(values), id, timeZone: getCalendars()[0].timeZone } });
}

export function saveEventUpdate({ eventId, occurrence }: EventReference, body: EventUpdate): Promise<unknown> {
  return updateEvent({ path: { id: eventId }, query: { occurrence }, body });
}

export function useDeleteEvent(): Mutation<EventReference> {
  return useOnlineMutation({
    mutationFn: ({ eventId, occurrence }: EventReference) =>
      deleteEvent({ path: { id: eventId }, query: { occurrence } }),
    invalidates: ['calendar'],
  });
}

export function useRespondToEvent(eventId: string): Mutation<InvitationReply> {
  return useOnlineMutation({
    mutationFn: (body: InvitationReply) => respondToEvent({ path: { id: eventId }, body }),
    invalidates: ['calendar'],
  });
}

import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { EventSummary, EventView } from '@/api/generated';
import { getEventOptions } from '@/api/generated/@tanstack/react-query.gen';
import { type ShownEvent, toShownEvent } from '@/lib/calendar/eventPatches';
import { patchList, patchRecord } from '@/lib/recordPatches';

import { usePatchedRecord, useQueuedPatches } from '../patchedQueries';
import type { RecordQuery } from '../projects/recordChanges';

/** `occurrence` is the `start` of one occurrence of a series. */
export type EventReference = { eventId: string; occurrence?: string };

export function useEvent({ eventId, occurrence }: EventReference): RecordQuery<ShownEvent> {
  const queuedEvent = patchList<ShownEvent>([], useQueuedPatches('event', 0)).find(({ id }) => id === eventId);
  const isOnServer = !queuedEvent?.isLocalOnly;
  const options = getEventOptions({ path: { id: eventId }, query: { occurrence } });
  const query = useQuery({ ...options, select: toShownEvent<EventView>, enabled: isOnServer });
  const { data, error, fetchStatus, refetch } = usePatchedRecord('event', query);
  // The queued copy of a series has only its first occurrence.
  const placeholder = isOnServer && queuedEvent?.repeat ? undefined : queuedEvent;
  return { data: data ?? placeholder, error: isOnServer ? error : null, fetchStatus, refetch };
}

function findListedEvent(
  queryClient: QueryClient,
  eventId: string,
  occurrence?: string,
): { event?: EventSummary; dataUpdatedAt: number } {
  const isMatch = ({ id, start, repeat }: EventSummary): boolean =>
    id === eventId && (repeat === null || start === occurrence);
  const queries = queryClient.getQueryCache().findAll({ queryKey: [{ tags: ['calendar'] }], type: 'active' });
  for (const { state } of queries) {
    const event = (state.data as { items?: EventSummary[] } | undefined)?.items?.find(isMatch);
    if (event) return { event, dataUpdatedAt: state.dataUpdatedAt };
  }
  return { dataUpdatedAt: 0 };
}

/** The copy of the event in an open list. It shows at once and offline, without the notes and attendees. */
export function useListedEvent({ eventId, occurrence }: EventReference): ShownEvent<EventSummary> | undefined {
  const queryClient = useQueryClient();
  const { event, dataUpdatedAt } = useMemo(
    () => findListedEvent(queryClient, eventId, occurrence),
    [queryClient, eventId, occurrence],
  );
  const patches = useQueuedPatches('event', dataUpdatedAt);
  return event && patchRecord<ShownEvent<EventSummary>>(toShownEvent(event), patches);
}

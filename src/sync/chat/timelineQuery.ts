import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { listMessageChanges, listMessages, type ListMessagesData, type MessagePage } from '@/api/generated';
import {
  addPage,
  applyChanges,
  createTimeline,
  getEndSequence,
  getFirstSequence,
  type Timeline,
  type TimelineAnchor,
  trimTimeline,
} from '@/lib/chat/timeline';

import type { AccountContext } from '../accountModule';
import { MEMORY_ONLY } from '../queryCache';

const PAGE_SIZE = 50;

/** Without an `anchor`, a timeline holds the latest messages. */
export type TimelineLocation = { roomId: string; anchor: TimelineAnchor | null };
export type PageDirection = 'older' | 'newer';

type Context = Pick<AccountContext, 'http' | 'queryClient'>;

/** Without `anchor`, the key matches every timeline of the room. */
export function getTimelineKey(location: { roomId: string; anchor?: TimelineAnchor | null }): QueryKey {
  return [{ _id: 'timeline', tags: ['chat'], ...location }];
}

export function getTimeline(queryClient: QueryClient, location: TimelineLocation): Timeline | undefined {
  return queryClient.getQueryData(getTimelineKey(location));
}

async function fetchPage({ http }: Context, roomId: string, query: ListMessagesData['query']): Promise<MessagePage> {
  const response = await listMessages({
    axios: http,
    path: { id: roomId },
    query: { ...query, limit: PAGE_SIZE },
    throwOnError: true,
  });
  return response.data;
}

function getAnchorQuery(anchor: TimelineAnchor | null): ListMessagesData['query'] {
  if (!anchor) return {};
  return 'messageId' in anchor ? { around: anchor.messageId } : { cursor: anchor.sequence + PAGE_SIZE / 2 };
}

/** Catches up a cached timeline. One that is more than a page of changes behind is loaded anew. */
async function fetchTimeline(context: Context, location: TimelineLocation): Promise<Timeline> {
  const cachedTimeline = getTimeline(context.queryClient, location);
  if (cachedTimeline) {
    const { data: changes } = await listMessageChanges({
      axios: context.http,
      path: { id: location.roomId },
      query: { cursor: cachedTimeline.changeSequence },
      throwOnError: true,
    });
    const timeline = getTimeline(context.queryClient, location) ?? cachedTimeline;
    // A page of history that arrived meanwhile needs earlier changes too.
    if (timeline.changeSequence < cachedTimeline.changeSequence) return fetchTimeline(context, location);
    if (!changes.nextCursor) return applyChanges(timeline, changes.items);
  }
  return createTimeline(await fetchPage(context, location.roomId, getAnchorQuery(location.anchor)));
}

export function getTimelineOptions(context: Context, location: TimelineLocation): UseQueryOptions<Timeline> {
  return {
    queryKey: getTimelineKey(location),
    queryFn: () => fetchTimeline(context, location),
    staleTime: 0,
    // It compares arrays by index, so it would copy every message when older ones are added.
    structuralSharing: false,
    ...(location.anchor && { meta: MEMORY_ONLY, gcTime: 0 }),
  };
}

export async function extendTimeline(
  context: Context,
  location: TimelineLocation,
  direction: PageDirection,
): Promise<void> {
  const { queryClient } = context;
  const initialTimeline = getTimeline(queryClient, location);
  if (!initialTimeline) return;
  const cursor =
    direction === 'older' ? getFirstSequence(initialTimeline) : getEndSequence(initialTimeline) + PAGE_SIZE + 1;
  const page = await fetchPage(context, location.roomId, { cursor });

  const timeline = getTimeline(queryClient, location);
  if (!timeline) return;
  const queryKey = getTimelineKey(location);
  queryClient.setQueryData(queryKey, addPage(timeline, page));
  if (page.changeSequence !== timeline.changeSequence) await queryClient.invalidateQueries({ queryKey, exact: true });
}

export function trimClosedTimeline(queryClient: QueryClient, roomId: string): void {
  // Setting the data of a query that failed with 404 would store it again.
  queryClient.setQueriesData<Timeline>(
    { queryKey: getTimelineKey({ roomId, anchor: null }), type: 'inactive', predicate: ({ state }) => !state.error },
    (timeline) => timeline && trimTimeline(timeline),
  );
}

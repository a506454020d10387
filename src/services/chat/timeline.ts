import { onlineManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import {
  hasNewerMessages,
  hasOlderMessages,
  isAnchorShown,
  type Timeline,
  type TimelineAnchor,
} from '@/lib/chat/timeline';
import { showOfflineToast } from '@/stores/toast';
import {
  extendTimeline,
  getTimeline,
  getTimelineOptions,
  type PageDirection,
  type TimelineLocation,
  trimClosedTimeline,
} from '@/sync/chat/timelineQuery';

import { useAccount } from '../account';

export type TimelineNavigation = {
  query: UseQueryResult<Timeline>;
  location: TimelineLocation;
  /** A new object for each jump. A null `target` is the end of the room. */
  scrollRequest: { target: TimelineAnchor | null };
  /** Scrolls to `target`, after loading the messages around it if they are not in the timeline. */
  jumpTo: (target: TimelineAnchor | null) => void;
};

export function useTimelineNavigation(roomId: string, initialMessageId?: string): TimelineNavigation {
  const account = useAccount();
  const { queryClient, chat } = account;
  const initialTarget = initialMessageId ? { messageId: initialMessageId } : null;
  const [scrollRequest, setScrollRequest] = useState<TimelineNavigation['scrollRequest']>({ target: initialTarget });
  // Only the latest messages are stored for offline use.
  const [location, setLocation] = useState<TimelineLocation>(() => ({
    roomId,
    anchor: onlineManager.isOnline() ? initialTarget : null,
  }));
  const query = useQuery(getTimelineOptions(account, location));
  const messages = query.data?.messages;

  // A message whose response was lost is marked as failed although the server has it.
  useEffect(() => messages?.forEach(chat.outbox.acknowledgeMessage), [chat, messages]);
  useEffect(() => () => trimClosedTimeline(queryClient, roomId), [queryClient, roomId]);

  const jumpTo = useCallback(
    (target: TimelineAnchor | null) => {
      const timeline = getTimeline(queryClient, location);
      const isLoaded = timeline && (target ? isAnchorShown(timeline, target) : !hasNewerMessages(timeline));
      if (!isLoaded && target && !onlineManager.isOnline()) return showOfflineToast();
      if (!isLoaded) setLocation({ ...location, anchor: target });
      setScrollRequest({ target });
    },
    [queryClient, location],
  );

  return { query, location, scrollRequest, jumpTo };
}

export type TimelinePaging = { hasMore: boolean; hasFailed: boolean; loadPage: () => void };

export function useTimelinePaging(
  location: TimelineLocation,
  timeline: Timeline,
  direction: PageDirection,
): TimelinePaging {
  const account = useAccount();
  // Offline, the request waits for a connection.
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => extendTimeline(account, location, direction),
    networkMode: 'online',
  });
  const hasMore = direction === 'older' ? hasOlderMessages(timeline) : hasNewerMessages(timeline);
  return {
    hasMore,
    hasFailed: isError,
    loadPage() {
      if (hasMore && !isPending) mutate();
    },
  };
}

import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { NotificationType, NotificationView } from '@/api/generated';
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { applyReadMarks, type ReadMark, subtractReadMarks } from '@/lib/notifications/readMarks';
import { usePlatform } from '@/platform/PlatformContext';

import { useEnqueueWrite, useQueuedWrites } from './writes';

export type NotificationFilter = 'all' | 'unread' | NotificationType;

function useQueuedReadMarks(dataUpdatedAt: number): ReadMark[] {
  const writes = useQueuedWrites(['markNotificationRead', 'markNotificationsRead'], dataUpdatedAt);
  return useMemo(
    () =>
      writes.map((write) =>
        write.operation === 'markNotificationRead'
          ? write.input.path
          : { until: write.input.body.until ?? new Date(write.createdAt).toISOString() },
      ),
    [writes],
  );
}

type NotificationList = {
  query: UseInfiniteQueryResult<NotificationView[], unknown>;
  notifications: NotificationView[];
};

export function useNotificationList(filter: NotificationFilter): NotificationList {
  const unread = filter === 'unread';
  const query = useInfiniteQuery({
    ...listNotificationsInfiniteOptions({ query: { unread, type: unread || filter === 'all' ? undefined : filter } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const marks = useQueuedReadMarks(query.dataUpdatedAt);
  const notifications = useMemo(() => applyReadMarks(query.data ?? [], marks), [query.data, marks]);
  return { query, notifications };
}

export function useUnreadNotificationCount(): number {
  const { data, dataUpdatedAt } = useQuery(countUnreadNotificationsOptions());
  return subtractReadMarks(data?.count ?? 0, useQueuedReadMarks(dataUpdatedAt));
}

type ReadMarkActions = {
  markRead: (id: string) => void;
  /** Marks every notification that was created up to the instant `until`. */
  markAllRead: (until: string) => void;
};

export function useReadMarkActions(): ReadMarkActions {
  const enqueueWrite = useEnqueueWrite();
  const { notificationTray, crashReporter } = usePlatform();
  return useMemo(
    () => ({
      markRead(id) {
        void enqueueWrite({
          operation: 'markNotificationRead',
          input: { path: { id } },
          recordId: id,
          tags: ['notifications'],
          label: null,
        });
        notificationTray.dismissMessage(id).catch(crashReporter.recordError);
      },
      markAllRead(until) {
        void enqueueWrite({
          operation: 'markNotificationsRead',
          input: { body: { until } },
          recordId: 'notifications',
          tags: ['notifications'],
          label: null,
        });
        notificationTray.dismissAllMessages().catch(crashReporter.recordError);
      },
    }),
    [enqueueWrite, notificationTray, crashReporter],
  );
}

import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  getReportOptions,
  listReportsInfiniteOptions,
  listReportVersionsInfiniteOptions,
  listUnreadReportsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { listUnreadReports } from '@/api/generated/sdk.gen';
import type { ListReportsData, ReportSummary, ReportVersionView, ReportView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { useEnqueueWrite, useQueuedWrites } from '@/services/writes';
import { MEMORY_ONLY } from '@/sync/queryCache';

import { useReportOverview } from './reportDays';

const PREFETCH_COUNT = 10;

export type ReportFilter = Omit<NonNullable<ListReportsData['query']>, 'cursor' | 'limit'>;

export function isFilterActive(filter: ReportFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function useReceivedReports(filter: ReportFilter): {
  query: UseInfiniteQueryResult<ReportSummary[]>;
  reports: ReportSummary[];
} {
  const query = useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { ...filter, box: 'received' } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const readMarks = useQueuedWrites(['markReportRead'], query.dataUpdatedAt);
  const reports = useMemo(() => {
    const isMarkedRead = ({ id, version }: ReportSummary): boolean =>
      readMarks.some(({ input }) => input.path.id === id && input.body.version === version);
    return (query.data ?? []).map((report) => (isMarkedRead(report) ? { ...report, isUnread: false } : report));
  }, [query.data, readMarks]);
  return { query, reports };
}

/** `ids` is newest first, and holds only the first hundred of `count`. */
export function useUnreadReports(): { ids: string[]; count: number } {
  const { data: overview, dataUpdatedAt } = useReportOverview();
  const readMarks = useQueuedWrites(['markReportRead'], dataUpdatedAt);
  return useMemo(() => {
    const { unreadIds = [], unreadCount = 0 } = overview ?? {};
    const ids = unreadIds.filter((id) => !readMarks.some(({ input }) => input.path.id === id));
    return { ids, count: unreadCount - (unreadIds.length - ids.length) };
  }, [overview, readMarks]);
}

async function cacheReport(queryClient: QueryClient, report: ReportView): Promise<void> {
  const options = getReportOptions({ path: { id: report.id } });
  // Creates the query with its options, without which `setQueryData` is not persisted.
  await queryClient.ensureQueryData({ ...options, initialData: report });
  queryClient.setQueryData(options.queryKey, report);
}

/** Loads the next unread reports with one request, so that they open at once and without a connection. */
export function usePrefetchUnreadReports(): void {
  const request = { query: { limit: PREFETCH_COUNT } };
  useQuery({
    queryKey: listUnreadReportsQueryKey(request),
    async queryFn({ client, signal }) {
      const { items } = (await listUnreadReports({ ...request, signal })).data;
      await Promise.all(items.map((report) => cacheReport(client, report)));
      return null;
    },
    enabled: useReportOverview().data?.unreadCount !== 0,
    meta: MEMORY_ONLY,
    notifyOnChangeProps: [],
  });
}

export function useReport(id: string): UseQueryResult<ReportView> {
  return useQuery(getReportOptions({ path: { id } }));
}

/** Marks each revision of `report` read once, while `isVisible`. */
export function useMarkReportRead(report: ReportView | undefined, isVisible: boolean): void {
  const enqueueWrite = useEnqueueWrite();
  const { id, version, revision, isUnread } = report ?? {};
  useEffect(() => {
    if (!isVisible || !isUnread || !id || !version) return;
    void enqueueWrite({
      operation: 'markReportRead',
      input: { path: { id }, body: { version } },
      recordId: `read/${id}`,
      tags: ['reports'],
      label: null,
    });
  }, [enqueueWrite, id, version, revision, isUnread, isVisible]);
}

export function useReportVersions(id: string): UseInfiniteQueryResult<ReportVersionView[]> {
  return useInfiniteQuery({
    ...listReportVersionsInfiniteOptions({ path: { id } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
}

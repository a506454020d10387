import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getReportOptions, listReportsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ReportSummary } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { invalidateTags } from '@/api/tags';
import type { LocalReport } from '@/lib/reports/localReport';
import { mergeOwnReports, type OwnReport } from '@/lib/reports/ownReports';
import type { ReportContent } from '@/lib/reports/reportContent';
import { mergeContent } from '@/lib/richText/mergeContent';
import { useAccount } from '@/services/account';
import { useDrafts } from '@/services/drafts';
import { useStorageErrorHandler } from '@/services/useStorageErrorHandler';
import { showToast } from '@/stores/toast';
import { type Draft, isFinishedDraft } from '@/sync/drafts/draft';
import { reportDraftKind } from '@/sync/drafts/reportDraftKind';
import { toLocalReport } from '@/sync/reports/localChanges';

/** Returns the changes on this phone that query data fetched at `dataUpdatedAt` may lack. */
export function useLocalReports(dataUpdatedAt: number): LocalReport[] {
  const drafts = useDrafts(reportDraftKind, dataUpdatedAt);
  return useMemo(() => drafts.map(toLocalReport), [drafts]);
}

export function useOwnReports(): { query: UseInfiniteQueryResult<ReportSummary[]>; reports: OwnReport[] } {
  const query = useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { box: 'mine' } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const localReports = useLocalReports(query.dataUpdatedAt);
  const reports = useMemo(() => mergeOwnReports(query.data ?? [], localReports), [query.data, localReports]);
  return { query, reports };
}

/** Returns the report `id` if this phone has changes to it that the server has not accepted as submitted. */
export function useUnfinishedReport(id: string): LocalReport | undefined {
  return useLocalReports(Infinity).find((report) => report.id === id && report.status !== 'deleted');
}

/** Refetches a list together with the cards above it. */
export function useRefreshReports(): () => Promise<void> {
  const { queryClient } = useAccount();
  return () => invalidateTags(queryClient, ['reports']);
}

export function useSendWithoutPendingFiles(): (id: string) => void {
  const { drafts } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  return (id) => void drafts.sendWithoutPendingFiles(id).catch(handleStorageError);
}

/** Returns a function that shows `message` when the server accepts the submitted report `id`, on whichever screen. */
export function useConfirmWhenSent(): (id: string, message: string) => void {
  const { drafts } = useAccount();
  return (id, message) => {
    const unsubscribe = drafts.store.subscribe(() => {
      const phase = drafts.getDraft(id)?.phase;
      if (phase !== 'submitting') unsubscribe();
      if (phase === 'sent') showToast(message);
    });
  };
}

/** Returns a function that moves a draft's text and files into an unsent edit of another report. */
export function useMergeIntoReport(): (sourceId: string, targetId: string) => Promise<void> {
  const { drafts, queryClient } = useAccount();
  const kindName = reportDraftKind.name;

  function findOpenDraft(id: string): Draft<ReportContent> | undefined {
    const draft = drafts.getDraft(id);
    return draft && !isFinishedDraft(draft) ? (draft as Draft<ReportContent>) : undefined;
  }

  return async (sourceId, targetId) => {
    const targetOptions = { ...getReportOptions({ path: { id: targetId } }), retry: false };
    const target =
      findOpenDraft(targetId) ?? reportDraftKind.toVersion(await queryClient.ensureQueryData(targetOptions));
    const source = findOpenDraft(sourceId);
    if (!source) return;
    await drafts.editDraft({ kindName, id: targetId, base: target }, (content) =>
      mergeContent(content, source.content),
    );
    await drafts.deleteDraft({ kindName, id: sourceId, base: source });
  };
}

import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getApprovalOverviewOptions, listApprovalsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ApprovalBox, ApprovalBoxCounts, ApprovalOverview, ApprovalSummary } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { type ApprovalContent, type FormDetails, toFormDetails } from '@/lib/approvals/approvalContent';
import type { DateInput } from '@/lib/calendarDate';
import { getLocalDraftStatus, isOpenDraft, type LocalDraftStatus, omitLocalRecords } from '@/lib/localDraft';
import { useDrafts } from '@/services/drafts';
import { approvalDraftKind } from '@/sync/drafts/approvalDraftKind';
import type { Draft } from '@/sync/drafts/draft';

/** A row of a box: a document from the server, or a draft on this phone. */
export type ApprovalListItem = FormDetails &
  Pick<ApprovalSummary, 'id' | 'formType' | 'title' | 'state' | 'approverIds' | 'currentStep'> &
  Partial<Pick<ApprovalSummary, 'drafter' | 'currentApprover'>> & {
    /** Set for a draft on this phone. */
    localStatus?: LocalDraftStatus;
    updatedAt: DateInput;
  };

function toListItem(draft: Draft<ApprovalContent>): ApprovalListItem {
  const { id, content, updatedAt } = draft;
  const { formType, title, approverIds } = content;
  return {
    id,
    formType,
    title,
    approverIds,
    updatedAt,
    state: 'draft',
    localStatus: getLocalDraftStatus(draft),
    currentStep: 0,
    ...toFormDetails(content),
  };
}

function mergeLocalDrafts(summaries: ApprovalSummary[], drafts: Draft<ApprovalContent>[]): ApprovalListItem[] {
  const openDrafts = drafts.filter(isOpenDraft).sort((first, second) => second.updatedAt - first.updatedAt);
  return [...openDrafts.map(toListItem), ...omitLocalRecords(summaries, drafts)];
}

export function useApprovalBox(box: ApprovalBox): {
  query: UseInfiniteQueryResult<ApprovalSummary[]>;
  items: ApprovalListItem[];
} {
  const query = useInfiniteQuery({
    ...listApprovalsInfiniteOptions({ query: { box } }),
    ...CURSOR_PAGING,
    select: flattenPages,
  });
  const drafts = useDrafts(approvalDraftKind, query.dataUpdatedAt);
  const items = useMemo(
    () => mergeLocalDrafts(query.data ?? [], box === 'drafted' ? drafts : []),
    [box, query.data, drafts],
  );
  return { query, items };
}

export function useApprovalOverview(): UseQueryResult<ApprovalOverview> {
  return useQuery(getApprovalOverviewOptions());
}

/** The Drafted count includes the drafts that exist only on this phone. */
export function useApprovalBoxCounts(): ApprovalBoxCounts | undefined {
  const { data, dataUpdatedAt } = useApprovalOverview();
  const drafts = useDrafts(approvalDraftKind, dataUpdatedAt);
  const localCount = drafts.filter((draft) => isOpenDraft(draft) && draft.revision === null).length;
  return data && { ...data.counts, drafted: data.counts.drafted + localCount };
}

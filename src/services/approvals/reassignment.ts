import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { reassignApprovalSteps } from '@/api/generated';
import { listApproverWorkloadsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ApproverWorkload, StepReassignmentResult } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';

type Reassignment = { approverId: string; newApproverId: string };

export function useApproverWorkloads(): UseInfiniteQueryResult<ApproverWorkload[]> {
  return useInfiniteQuery({
    ...listApproverWorkloadsInfiniteOptions(),
    ...CURSOR_PAGING,
    select: flattenPages,
    // An admin gets no change events for other members' documents.
    staleTime: 0,
  });
}

export function useReassignSteps(): Mutation<Reassignment, StepReassignmentResult> {
  return useOnlineMutation({
    mutationFn: async ({ approverId, newApproverId }: Reassignment) =>
      (await reassignApprovalSteps({ path: { id: approverId }, body: { approverId: newApproverId } })).data,
    invalidates: ['approvals'],
  });
}

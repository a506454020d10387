import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { actOnApproval, passApprovalStep } from '@/api/generated';
import { getApprovalOptions, getApprovalQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { ApprovalAction, ApprovalView, StepHandover } from '@/api/generated/types.gen';
import { buildBlankContent, toApprovalContent } from '@/lib/approvals/approvalContent';
import { useAccount } from '@/services/account';
import { useDrafts } from '@/services/drafts';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';
import { approvalDraftKind } from '@/sync/drafts/approvalDraftKind';
import { isFinishedDraft } from '@/sync/drafts/draft';

export type ApprovalCommand = ApprovalAction | ({ action: 'pass' } & StepHandover);

/** `isDraft` also covers a document that the server does not have yet. */
export function useApproval(id: string): { query: UseQueryResult<ApprovalView>; isDraft: boolean } {
  const query = useQuery(getApprovalOptions({ path: { id } }));
  const localDraft = useDrafts(approvalDraftKind, query.dataUpdatedAt).find((draft) => draft.id === id);
  const state = query.data?.state;
  if (state && state !== 'draft') return { query, isDraft: false };
  return { query, isDraft: localDraft ? !isFinishedDraft(localDraft) : state === 'draft' };
}

export function useApprovalCommand(id: string): Mutation<ApprovalCommand, ApprovalView> {
  const { queryClient } = useAccount();
  const path = { id };
  return useOnlineMutation({
    async mutationFn(command: ApprovalCommand) {
      const request =
        command.action === 'pass'
          ? passApprovalStep({ path, body: { approverId: command.approverId, comment: command.comment } })
          : actOnApproval({ path, body: command });
      return (await request).data;
    },
    onSuccess: (approval) => queryClient.setQueryData(getApprovalQueryKey({ path }), approval),
    invalidates: ['approvals'],
  });
}

/** Returns a function that copies a document into a new draft and resolves with the id of that draft. */
export function useCopyToDraft(): (approval: ApprovalView) => Promise<string> {
  const { drafts } = useAccount();
  return async (approval) => {
    const id = randomUUID();
    const base = { content: buildBlankContent(approval.formType), revision: null, isSubmitted: false };
    await drafts.editDraft({ kindName: approvalDraftKind.name, id, base }, () => toApprovalContent(approval));
    return id;
  };
}

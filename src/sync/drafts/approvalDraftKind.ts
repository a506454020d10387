import { getApprovalQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { ApprovalCreate, ApprovalView } from '@/api/generated/types.gen';
import { type ApprovalContent, toApprovalContent, toFormDetails } from '@/lib/approvals/approvalContent';

import { type DraftKind, toAttachmentFields } from './draft';

function buildBody(content: ApprovalContent, isSubmit: boolean): Omit<ApprovalCreate, 'id'> {
  const { formType, title, body, approverIds, attachments } = content;
  const state = isSubmit ? 'inProgress' : 'draft';
  return { formType, title, body, approverIds, state, ...toFormDetails(content), ...toAttachmentFields(attachments) };
}

export const approvalDraftKind: DraftKind<ApprovalContent, ApprovalView> = {
  name: 'approval',
  tag: 'approvals',
  getLabel: ({ title }) => title,
  buildCreate: ({ id, content, isSubmit }) => ({
    operation: 'createApproval',
    input: { body: { id, ...buildBody(content, isSubmit) } },
  }),
  buildUpdate: ({ id, content, isSubmit }, version) => ({
    operation: 'updateApproval',
    input: { path: { id }, body: { ...buildBody(content, isSubmit), ...version } },
  }),
  buildDelete: (id) => ({ operation: 'deleteApproval', input: { path: { id } } }),
  buildRead: (id) => ({ operation: 'getApproval', input: { path: { id } } }),
  getQueryKey: (id) => getApprovalQueryKey({ path: { id } }),
  toVersion: (approval) => ({
    content: toApprovalContent(approval),
    revision: approval.revision,
    isSubmitted: approval.state !== 'draft',
  }),
};

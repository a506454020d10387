import type { ApprovalBox } from '@/api/generated/types.gen';

import type { ItemRoutes } from '../types';

export type ApprovalsParams = {
  Approvals: { box?: ApprovalBox } | undefined;
  ApprovalEditor: { approvalId?: string } | undefined;
  ApprovalDetail: { approvalId: string };
  ApprovalReassignment: undefined;
};

export const approvalsItemRoutes: ItemRoutes = {
  approval: ({ sourceId }) => ({ name: 'ApprovalDetail', params: { approvalId: sourceId } }),
};

import { ApprovalDetailScreen } from '@/screens/approvals/ApprovalDetailScreen';
import { ApprovalEditorScreen } from '@/screens/approvals/ApprovalEditorScreen';
import { ApprovalListScreen } from '@/screens/approvals/ApprovalListScreen';
import { ApprovalReassignmentScreen } from '@/screens/approvals/ApprovalReassignmentScreen';

import type { ApprovalsParams } from '../params/approvals';
import type { RouteTable } from '../types';

export const approvalsRoutes: RouteTable<ApprovalsParams> = {
  Approvals: { component: ApprovalListScreen, path: 'approvals' },
  ApprovalEditor: { component: ApprovalEditorScreen, path: 'approvals/new', isModal: true },
  ApprovalDetail: { component: ApprovalDetailScreen, path: 'approvals/:approvalId' },
  ApprovalReassignment: { component: ApprovalReassignmentScreen, path: 'admin/approvers' },
};

import type { ApprovalsParams } from '../params/approvals';
import type { RouteTable } from '../types';

export const approvalsRoutes: RouteTable<ApprovalsParams> = {};

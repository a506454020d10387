import type { ItemRoutes } from '../types';

export type AdminParams = {
  AdminMembers: undefined;
  AdminMember: { memberId: string };
  MemberNew: undefined;
  MemberEdit: { memberId: string };
  MemberImport: undefined;
  AdminDepartments: undefined;
  AdminDevices: undefined;
  CompanySettings: undefined;
  AuditLog: undefined;
};

export const adminItemRoutes: ItemRoutes = { device: () => ({ name: 'AdminDevices', params: undefined }) };

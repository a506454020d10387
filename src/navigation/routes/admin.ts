import { AdminMembersScreen } from '@/screens/admin/AdminMembersScreen';
import { AdminMemberScreen } from '@/screens/admin/AdminMemberScreen';
import { MemberNewScreen } from '@/screens/admin/MemberNewScreen';
import { MemberEditScreen } from '@/screens/admin/MemberEditScreen';
import { MemberImportScreen } from '@/screens/admin/MemberImportScreen';
import { AdminDepartmentsScreen } from '@/screens/admin/AdminDepartmentsScreen';
import { CompanySettingsScreen } from '@/screens/admin/CompanySettingsScreen';
import { AuditLogScreen } from '@/screens/admin/AuditLogScreen';
import { AdminDevicesScreen } from '@/screens/admin/AdminDevicesScreen';

import type { AdminParams } from '../params/admin';
import type { RouteTable } from '../types';

export const adminRoutes: RouteTable<AdminParams> = {
  AdminMembers: { component: AdminMembersScreen, path: 'admin/members' },
  AdminMember: { component: AdminMemberScreen, path: 'admin/members/:memberId' },
  MemberNew: { component: MemberNewScreen, path: 'admin/members/new', isModal: true },
  MemberEdit: { component: MemberEditScreen, path: 'admin/members/:memberId/edit', isModal: true },
  MemberImport: { component: MemberImportScreen, path: 'admin/import' },
  AdminDepartments: { component: AdminDepartmentsScreen, path: 'admin/departments' },
  CompanySettings: { component: CompanySettingsScreen, path: 'admin/company', isModal: true },
  AuditLog: { component: AuditLogScreen, path: 'admin/audit-log' },
  AdminDevices: { component: AdminDevicesScreen, path: 'admin/devices' },
};

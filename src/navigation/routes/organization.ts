import { DepartmentMembersScreen } from '@/screens/organization/DepartmentMembersScreen';
import { MemberCardScreen } from '@/screens/organization/MemberCardScreen';
import { OrganizationChartScreen } from '@/screens/organization/OrganizationChartScreen';

import type { OrganizationParams } from '../params/organization';
import type { RouteTable, TabDefinition } from '../types';

export const organizationRoutes: RouteTable<OrganizationParams> = {
  DepartmentMembers: { component: DepartmentMembersScreen, path: 'members' },
  MemberCard: { component: MemberCardScreen, path: 'members/:memberId' },
};

export const organizationTab: TabDefinition = { component: OrganizationChartScreen };

import type { ItemRoutes } from '../types';

export type OrganizationParams = {
  /** Without `departmentId` it lists the whole company. */
  DepartmentMembers: { departmentId?: string } | undefined;
  MemberCard: { memberId: string };
};

export const organizationItemRoutes: ItemRoutes = {
  member: ({ sourceId }) => ({ name: 'MemberCard', params: { memberId: sourceId } }),
};

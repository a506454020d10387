import type { OrganizationParams } from '../params/organization';
import type { RouteTable, TabDefinition } from '../types';

export const organizationRoutes: RouteTable<OrganizationParams> = {};

export const organizationTab: TabDefinition | null = null;

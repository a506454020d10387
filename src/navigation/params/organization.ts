import type { ItemRoutes } from '../types';

export type OrganizationParams = Record<never, never>;

export const organizationItemRoutes: ItemRoutes = {};

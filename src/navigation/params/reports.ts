import type { ItemRoutes } from '../types';

export type ReportsParams = Record<never, never>;

export const reportsItemRoutes: ItemRoutes = {};

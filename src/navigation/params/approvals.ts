import type { ItemRoutes } from '../types';

export type ApprovalsParams = Record<never, never>;

export const approvalsItemRoutes: ItemRoutes = {};

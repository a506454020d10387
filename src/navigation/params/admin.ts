import type { ItemRoutes } from '../types';

export type AdminParams = Record<never, never>;

export const adminItemRoutes: ItemRoutes = {};

import type { ItemRoutes } from '../types';

export type ChatParams = Record<never, never>;

export const chatItemRoutes: ItemRoutes = {};

import type { ItemRoutes } from '../types';

export type BoardsParams = Record<never, never>;

export const boardsItemRoutes: ItemRoutes = {};

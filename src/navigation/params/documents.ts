import type { ItemRoutes } from '../types';

export type DocumentsParams = Record<never, never>;

export const documentsItemRoutes: ItemRoutes = {};

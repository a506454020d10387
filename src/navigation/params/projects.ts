import type { ItemRoutes } from '../types';

export type ProjectsParams = Record<never, never>;

export const projectsItemRoutes: ItemRoutes = {};

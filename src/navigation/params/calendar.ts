import type { ItemRoutes } from '../types';

export type CalendarParams = Record<never, never>;

export const calendarItemRoutes: ItemRoutes = {};

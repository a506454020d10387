import type { CalendarParams } from '../params/calendar';
import type { RouteTable } from '../types';

export const calendarRoutes: RouteTable<CalendarParams> = {};

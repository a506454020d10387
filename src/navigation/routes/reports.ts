import type { ReportsParams } from '../params/reports';
import type { RouteTable } from '../types';

export const reportsRoutes: RouteTable<ReportsParams> = {};

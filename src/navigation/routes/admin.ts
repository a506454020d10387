import type { AdminParams } from '../params/admin';
import type { RouteTable } from '../types';

export const adminRoutes: RouteTable<AdminParams> = {};

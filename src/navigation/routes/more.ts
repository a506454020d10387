import type { MoreParams } from '../params/more';
import type { RouteTable, TabDefinition } from '../types';

export const moreRoutes: RouteTable<MoreParams> = {};

export const moreTab: TabDefinition | null = null;

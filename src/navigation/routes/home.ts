import type { HomeParams } from '../params/home';
import type { RouteTable, TabDefinition } from '../types';

export const homeRoutes: RouteTable<HomeParams> = {};

export const homeTab: TabDefinition | null = null;

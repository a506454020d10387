import type { SearchParams } from '../params/search';
import type { RouteTable } from '../types';

export const searchRoutes: RouteTable<SearchParams> = {};

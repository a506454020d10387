import { SearchScreen } from '@/screens/search/SearchScreen';

import type { SearchParams } from '../params/search';
import type { RouteTable } from '../types';

export const searchRoutes: RouteTable<SearchParams> = { Search: { component: SearchScreen, path: 'search' } };

import { MoreScreen } from '@/screens/more/MoreScreen';
import { usePendingDeviceCount } from '@/services/devices';

import type { MoreParams } from '../params/more';
import type { RouteTable, TabDefinition } from '../types';

export const moreRoutes: RouteTable<MoreParams> = {};

export const moreTab: TabDefinition = { component: MoreScreen, useBadgeCount: usePendingDeviceCount };

import { HomeScreen } from '@/screens/home/HomeScreen';
import { NotificationSettingsScreen } from '@/screens/home/NotificationSettingsScreen';
import { useUnreadNotificationCount } from '@/services/notifications';

import type { HomeParams } from '../params/home';
import type { RouteTable, TabDefinition } from '../types';

export const homeRoutes: RouteTable<HomeParams> = {
  NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
};

export const homeTab: TabDefinition = { component: HomeScreen, useBadgeCount: useUnreadNotificationCount };

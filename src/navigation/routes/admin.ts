import { AdminDevicesScreen } from '@/screens/admin/AdminDevicesScreen';

import type { AdminParams } from '../params/admin';
import type { RouteTable } from '../types';

export const adminRoutes: RouteTable<AdminParams> = {
  AdminDevices: { component: AdminDevicesScreen, path: 'admin/devices' },
};

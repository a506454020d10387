import { MoreScreen } from '@/screens/more/MoreScreen';
import { OwnProfileScreen } from '@/screens/more/OwnProfileScreen';
import { OwnPhonesScreen } from '@/screens/more/OwnPhonesScreen';
import { OwnPasswordScreen } from '@/screens/more/OwnPasswordScreen';
import { OwnDevicesScreen } from '@/screens/more/OwnDevicesScreen';
import { PermissionStatusScreen } from '@/screens/more/PermissionStatusScreen';
import { usePendingDeviceCount } from '@/services/devices';

import type { MoreParams } from '../params/more';
import type { RouteTable, TabDefinition } from '../types';

export const moreRoutes: RouteTable<MoreParams> = {
  OwnProfile: { component: OwnProfileScreen, path: 'profile' },
  OwnPhones: { component: OwnPhonesScreen, path: 'profile/phones', isModal: true },
  OwnPassword: { component: OwnPasswordScreen, path: 'profile/password' },
  OwnDevices: { component: OwnDevicesScreen, path: 'profile/devices' },
  PermissionStatus: { component: PermissionStatusScreen, path: 'permissions' },
};

export const moreTab: TabDefinition = { component: MoreScreen, useBadgeCount: usePendingDeviceCount };

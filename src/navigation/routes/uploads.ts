import { WaitingToSendScreen } from '@/screens/uploads/WaitingToSendScreen';

import type { UploadsParams } from '../params/uploads';
import type { RouteTable } from '../types';

export const uploadsRoutes: RouteTable<UploadsParams> = {
  WaitingToSend: { component: WaitingToSendScreen, path: 'waiting-to-send' },
};

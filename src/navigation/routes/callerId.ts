import { CallerIdScreen } from '@/screens/callerId/CallerIdScreen';

import type { CallerIdParams } from '../params/callerId';
import type { RouteTable } from '../types';

export const callerIdRoutes: RouteTable<CallerIdParams> = {
  CallerId: { component: CallerIdScreen, path: 'caller-id' },
};

import type { UploadsParams } from '../params/uploads';
import type { RouteTable } from '../types';

export const uploadsRoutes: RouteTable<UploadsParams> = {};

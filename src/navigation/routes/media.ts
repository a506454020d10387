import type { MediaParams } from '../params/media';
import type { RouteTable } from '../types';

export const mediaRoutes: RouteTable<MediaParams> = {};

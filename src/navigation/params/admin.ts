import type { ItemRoutes } from '../types';

export type AdminParams = { AdminDevices: undefined };

export const adminItemRoutes: ItemRoutes = { device: () => ({ name: 'AdminDevices', params: undefined }) };

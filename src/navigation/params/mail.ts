import type { ItemRoutes } from '../types';

export type MailParams = Record<never, never>;

export const mailItemRoutes: ItemRoutes = {};

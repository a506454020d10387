import type { MailParams } from '../params/mail';
import type { RouteTable } from '../types';

export const mailRoutes: RouteTable<MailParams> = {};

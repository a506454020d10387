import type { ChatParams } from '../params/chat';
import type { RouteTable, TabDefinition } from '../types';

export const chatRoutes: RouteTable<ChatParams> = {};

export const chatTab: TabDefinition | null = null;

import type { BoardsParams } from '../params/boards';
import type { RouteTable } from '../types';

export const boardsRoutes: RouteTable<BoardsParams> = {};

import { AdminBoardsScreen } from '@/screens/boards/AdminBoardsScreen';
import { BoardEditScreen } from '@/screens/boards/BoardEditScreen';
import { BoardListScreen } from '@/screens/boards/BoardListScreen';
import { BoardNewScreen } from '@/screens/boards/BoardNewScreen';
import { BoardScreen } from '@/screens/boards/BoardScreen';
import { PostDetailScreen } from '@/screens/boards/PostDetailScreen';
import { PostEditorScreen } from '@/screens/boards/PostEditorScreen';
import { PostReadersScreen } from '@/screens/boards/PostReadersScreen';

import type { BoardsParams } from '../params/boards';
import type { RouteTable } from '../types';

export const boardsRoutes: RouteTable<BoardsParams> = {
  Boards: { component: BoardListScreen, path: 'boards' },
  Board: { component: BoardScreen, path: 'boards/:boardId' },
  PostEditor: { component: PostEditorScreen, path: 'boards/:boardId/write', isModal: true },
  PostDetail: { component: PostDetailScreen, path: 'posts/:postId' },
  PostReaders: { component: PostReadersScreen, path: 'posts/:postId/readers' },
  AdminBoards: { component: AdminBoardsScreen, path: 'admin/boards' },
  BoardNew: { component: BoardNewScreen, path: 'admin/boards/new', isModal: true },
  BoardEdit: { component: BoardEditScreen, path: 'admin/boards/:boardId', isModal: true },
};

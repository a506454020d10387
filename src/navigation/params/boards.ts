import type { ItemRoutes } from '../types';

export type BoardsParams = {
  Boards: undefined;
  Board: { boardId: string };
  PostDetail: { postId: string };
  /** Without `postId` it starts a new post. */
  PostEditor: { boardId: string; postId?: string };
  PostReaders: { postId: string };
  AdminBoards: undefined;
  BoardNew: undefined;
  BoardEdit: { boardId: string };
};

export const boardsItemRoutes: ItemRoutes = {
  post: ({ sourceId }) => ({ name: 'PostDetail', params: { postId: sourceId } }),
};

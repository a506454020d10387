import type { ItemRoutes } from '../types';

export type DocumentsParams = {
  Documents: undefined;
  DocumentTrash: undefined;
  Folder: { folderId: string };
  Document: { documentId: string };
};

export const documentsItemRoutes: ItemRoutes = {
  document: ({ sourceId }) => ({ name: 'Document', params: { documentId: sourceId } }),
};

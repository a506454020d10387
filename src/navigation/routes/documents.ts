import { DocumentScreen } from '@/screens/documents/DocumentScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';
import { DocumentTrashScreen } from '@/screens/documents/DocumentTrashScreen';
import { FolderScreen } from '@/screens/documents/FolderScreen';

import type { DocumentsParams } from '../params/documents';
import type { RouteTable } from '../types';

export const documentsRoutes: RouteTable<DocumentsParams> = {
  Documents: { component: DocumentsScreen, path: 'documents' },
  DocumentTrash: { component: DocumentTrashScreen, path: 'documents/trash' },
  Folder: { component: FolderScreen, path: 'folders/:folderId' },
  Document: { component: DocumentScreen, path: 'documents/:documentId' },
};

import type { DocumentsParams } from '../params/documents';
import type { RouteTable } from '../types';

export const documentsRoutes: RouteTable<DocumentsParams> = {};

import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  DocumentVersionView,
  DocumentView,
  FolderEntryView,
  FolderSort,
  FolderView,
  RootFolderView,
  TrashedEntryView,
} from '@/api/generated';
import {
  getDocumentOptions,
  getFolderOptions,
  listDocumentVersionsInfiniteOptions,
  listFolderEntriesInfiniteOptions,
  listRecentDocumentsOptions,
  listRootFoldersInfiniteOptions,
  listTrashedEntriesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import type { Patched } from '@/lib/recordPatches';

import { usePatchedList, usePatchedRecord } from './patchedQueries';

const RECENT_DOCUMENT_COUNT = 3;

export function useRootFolders(): UseInfiniteQueryResult<RootFolderView[]> {
  const options = listRootFoldersInfiniteOptions();
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<RootFolderView> });
}

export function useRecentDocuments(): UseQueryResult<Patched<FolderEntryView>[]> {
  const options = listRecentDocumentsOptions({ query: { limit: RECENT_DOCUMENT_COUNT } });
  const query = useQuery({ ...options, select: (page) => page.items });
  const isRecent = (entry: FolderEntryView): boolean => query.data?.some(({ id }) => id === entry.id) ?? false;
  return usePatchedList('folderEntry', query, (entries: FolderEntryView[]) => entries.filter(isRecent));
}

export function useFolder(id: string): UseQueryResult<Patched<FolderView>> {
  return usePatchedRecord('folderEntry', useQuery(getFolderOptions({ path: { id } })));
}

export function useFolderEntries(
  id: string,
  sort: FolderSort,
  enabled = true,
): UseInfiniteQueryResult<Patched<FolderEntryView>[]> {
  const options = listFolderEntriesInfiniteOptions({ path: { id }, query: { sort } });
  const query = useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<FolderEntryView>, enabled });
  return usePatchedList('folderEntry', query, (entries: FolderEntryView[]) => {
    const children = entries.filter(({ parentId }) => parentId === id);
    return [...children.filter(({ file }) => !file), ...children.filter(({ file }) => file)];
  });
}

export function useDocument(id: string): UseQueryResult<Patched<DocumentView>> {
  return usePatchedRecord('folderEntry', useQuery(getDocumentOptions({ path: { id } })));
}

export function useDocumentVersions(id: string): UseInfiniteQueryResult<DocumentVersionView[]> {
  const options = listDocumentVersionsInfiniteOptions({ path: { id } });
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<DocumentVersionView> });
}

export function useTrashedEntries(): UseInfiniteQueryResult<Patched<TrashedEntryView>[]> {
  const options = listTrashedEntriesInfiniteOptions();
  const query = useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<TrashedEntryView> });
  return usePatchedList('trashedEntry', query);
}

import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useIsMutating,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createFolder,
  deleteFolderEntry,
  type DocumentVersionView,
  type DocumentView,
  type FolderCreate,
  type FolderEntryView,
  type FolderLink,
  type FolderSort,
  type FolderView,
  moveFolderEntry,
  renameFolderEntry,
  restoreDocumentVersion,
  restoreFolderEntry,
  type RootFolderView,
  type TrashedEntryView,
  trashFolderEntry,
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
import type { ApiTag } from '@/api/tags';
import { i18n } from '@/i18n';
import { getFolderName } from '@/lib/documents/documentText';
import { playHaptic } from '@/lib/haptics';
import { showToast, showUndoToast } from '@/stores/toast';

import { type Mutation, useOnlineMutation } from './useOnlineMutation';

const RECENT_DOCUMENT_COUNT = 3;
const WRITE_OPTIONS = { mutationKey: ['documents'], invalidates: ['documents', 'search'] satisfies ApiTag[] };

export function useRootFolders(): UseInfiniteQueryResult<RootFolderView[]> {
  const options = listRootFoldersInfiniteOptions();
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<RootFolderView> });
}

export function useRecentDocuments(): UseQueryResult<FolderEntryView[]> {
  const options = listRecentDocumentsOptions({ query: { limit: RECENT_DOCUMENT_COUNT } });
  return useQuery({ ...options, select: (page) => page.items });
}

export function useFolder(id: string): UseQueryResult<FolderView> {
  return useQuery(getFolderOptions({ path: { id } }));
}

export function useFolderEntries(
  id: string,
  sort: FolderSort,
  enabled = true,
): UseInfiniteQueryResult<FolderEntryView[]> {
  const options = listFolderEntriesInfiniteOptions({ path: { id }, query: { sort } });
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<FolderEntryView>, enabled });
}

export function useDocument(id: string): UseQueryResult<DocumentView> {
  return useQuery(getDocumentOptions({ path: { id } }));
}

export function useDocumentVersions(id: string): UseInfiniteQueryResult<DocumentVersionView[]> {
  const options = listDocumentVersionsInfiniteOptions({ path: { id } });
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<DocumentVersionView> });
}

export function useTrashedEntries(): UseInfiniteQueryResult<TrashedEntryView[]> {
  const options = listTrashedEntriesInfiniteOptions();
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<TrashedEntryView> });
}

export function useHasPendingWrite(): boolean {
  return useIsMutating({ mutationKey: WRITE_OPTIONS.mutationKey }) > 0;
}

/** Shows no error toast: the name prompt opens again with the error. */
function useNameMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>): Mutation<Variables> {
  return useOnlineMutation({ mutationFn, ...WRITE_OPTIONS, onError: () => playHaptic('error') });
}

export function useCreateFolder(): Mutation<FolderCreate> {
  return useNameMutation((body) => createFolder({ body }));
}

export function useRenameEntry(): Mutation<{ id: string; name: string }> {
  return useNameMutation(({ id, name }) => renameFolderEntry({ path: { id }, body: { name } }));
}

/** `mutationFn` shows its own confirmation, because the row that started it may be unmounted by the change. */
function useEntryMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>): Mutation<Variables> {
  return useOnlineMutation({ mutationFn, ...WRITE_OPTIONS });
}

export function useMoveEntry(): Mutation<{ id: string; destination: FolderLink }> {
  return useEntryMutation(async ({ id, destination }) => {
    await moveFolderEntry({ path: { id }, body: { parentId: destination.id } });
    showToast(i18n.t('documents:move.done', { name: destination.name }));
  });
}

export function useRestoreEntry(): Mutation<string> {
  return useEntryMutation(async (id) => {
    const { data: folder } = await restoreFolderEntry({ path: { id } });
    showToast(i18n.t('documents:trash.restored', { name: getFolderName(folder) }));
  });
}

export function useTrashEntry(): Mutation<{ id: string; onTrashed?: () => void }> {
  const restoreEntry = useRestoreEntry();
  return useEntryMutation(async ({ id, onTrashed }) => {
    await trashFolderEntry({ path: { id } });
    onTrashed?.();
    showUndoToast(i18n.t('documents:trash.moved'), () => restoreEntry.mutate(id));
  });
}

export function useDeleteEntry(): Mutation<string> {
  return useEntryMutation((id) => deleteFolderEntry({ path: { id } }));
}

export function useRestoreVersion(documentId: string): Mutation<DocumentVersionView> {
  return useEntryMutation(async ({ id, version }) => {
    await restoreDocumentVersion({ path: { id: documentId }, body: { sourceVersionId: id } });
    showToast(i18n.t('documents:versions.restored', { version }));
  });
}

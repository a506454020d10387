import { useIsMutating } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  deleteFolderEntry,
  type DocumentVersionView,
  type DocumentView,
  type FolderEntryView,
  type FolderLink,
  type FolderView,
} from '@/api/generated';
import type { OperationCall } from '@/api/operations';
import type { ApiTag } from '@/api/tags';
import { i18n } from '@/i18n';
import { getFolderName } from '@/lib/documents/documentText';
import { playHaptic } from '@/lib/haptics';
import type { RecordPatch } from '@/lib/recordPatches';
import { useCurrentMember } from '@/stores/session';
import { dismissToast, showToast, showUndoToast } from '@/stores/toast';
import type { WriteRequest } from '@/sync/writes/write';
import type { WritePatches } from '@/sync/writes/writePatches';

import { useAccount } from './account';
import { findListedRecord } from './projects/recordChanges';
import { type Mutation, useOnlineMutation } from './useOnlineMutation';
import { getQueuedMessage, type QueuedMutation, useQueuedMutation } from './useQueuedMutation';

const TAGS: ApiTag[] = ['documents', 'search'];
const mutationKey = ['documents'];
/** A refused name shows no toast: its prompt opens again with the error. */
const NAME_OPTIONS = { mutationKey, onRefused: (): void => playHaptic('error') };

type Entry = FolderEntryView | FolderView;

function buildTreeWrite(call: OperationCall, label: string, patches: WritePatches): WriteRequest {
  // Writes to different entries depend on each other: trashing a folder frees its name, and hides what is still in it.
  return { ...call, recordId: 'folderTree', tags: TAGS, label, patches };
}

/** Returns a function that gives the list row of an entry. An open folder has one if its parent's list is loaded. */
function useFindEntryRow(): (entry: Entry) => FolderEntryView | undefined {
  const { queryClient } = useAccount();
  return (entry) => {
    if ('file' in entry) return entry;
    const row = findListedRecord<FolderEntryView>(queryClient, ['listFolderEntries'], entry.id).initialData;
    return row && { ...row, name: entry.name, parentId: entry.parentId ?? row.parentId };
  };
}

function buildAddPatches<Item>(record: Item | undefined): RecordPatch<Item>[] {
  return record ? [{ type: 'add', record }] : [];
}

export function useHasPendingWrite(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}

export function useCreateFolder(): QueuedMutation<{ parent: FolderView; name: string }> {
  const updatedBy = useCurrentMember();
  return useQueuedMutation({
    ...NAME_OPTIONS,
    buildWrite({ parent, name }) {
      const body = { id: randomUUID(), name, parentId: parent.id, scope: parent.scope };
      const record: FolderEntryView = {
        ...body,
        rootId: parent.rootId,
        rootName: (parent.path[0] ?? parent).name,
        file: null,
        version: 0,
        updatedAt: new Date().toISOString(),
        updatedBy,
        folderCount: 0,
        documentCount: 0,
        isReadOnly: false,
        canManage: true,
      };
      const label = i18n.t('sync:labels.createFolder', { name });
      return buildTreeWrite({ operation: 'createFolder', input: { body } }, label, {
        folderEntry: [{ type: 'create', record }],
      });
    },
  });
}

export function useRenameEntry(): QueuedMutation<{ id: string; name: string }> {
  return useQueuedMutation({
    ...NAME_OPTIONS,
    buildWrite: ({ id, name }) =>
      buildTreeWrite(
        { operation: 'renameFolderEntry', input: { path: { id }, body: { name } } },
        i18n.t('sync:labels.rename', { name }),
        { folderEntry: [{ type: 'update', match: { id }, fields: { name } }] },
      ),
  });
}

export function useMoveEntry(): QueuedMutation<{ entry: Entry; destination: FolderLink }> {
  const findRow = useFindEntryRow();
  return useQueuedMutation({
    mutationKey,
    buildWrite({ entry, destination }) {
      const { id, name } = entry;
      const body = { parentId: destination.id };
      return buildTreeWrite(
        { operation: 'moveFolderEntry', input: { path: { id }, body } },
        i18n.t('sync:labels.moveEntry', { name }),
        { folderEntry: [...buildAddPatches(findRow(entry)), { type: 'update', match: { id }, fields: body }] },
      );
    },
    onAcknowledged: (_response, { destination }) =>
      showToast(i18n.t('documents:move.done', { name: destination.name })),
  });
}

export function useRestoreEntry(): QueuedMutation<Entry> {
  const findRow = useFindEntryRow();
  return useQueuedMutation({
    mutationKey,
    buildWrite: (entry) =>
      buildTreeWrite(
        { operation: 'restoreFolderEntry', input: { path: { id: entry.id } } },
        i18n.t('sync:labels.restoreEntry', { name: entry.name }),
        { folderEntry: buildAddPatches(findRow(entry)), trashedEntry: [{ type: 'remove', match: { id: entry.id } }] },
      ),
    onAcknowledged: (folder: FolderView) =>
      showToast(i18n.t('documents:trash.restored', { name: getFolderName(folder) })),
  });
}

/** `onTrashed` is a variable, because the change can unmount the caller, which drops the callbacks of `mutate`. */
export function useTrashEntry(): QueuedMutation<{ entry: Entry; onTrashed?: () => void }> {
  const { writeQueue } = useAccount();
  const trashedBy = useCurrentMember();
  const findRow = useFindEntryRow();
  const restoreEntry = useRestoreEntry();
  return useQueuedMutation({
    mutationKey,
    buildWrite({ entry }) {
      const { id, name } = entry;
      const row = findRow(entry);
      return buildTreeWrite(
        { operation: 'trashFolderEntry', input: { path: { id } } },
        i18n.t('sync:labels.trashEntry', { name }),
        {
          folderEntry: [{ type: 'remove', match: { id } }],
          trashedEntry: buildAddPatches(row && { ...row, trashedBy, trashedAt: new Date().toISOString() }),
        },
      );
    },
    onAcknowledged(_response, { entry, onTrashed }) {
      onTrashed?.();
      showUndoToast(i18n.t('documents:trash.moved'), () => restoreEntry.mutate(entry));
    },
    onQueued(writeId, { entry, onTrashed }) {
      onTrashed?.();
      showUndoToast(getQueuedMessage(), () => {
        if (!writeQueue.cancelWrite(writeId)) restoreEntry.mutate(entry);
      });
    },
  });
}

export function useDeleteEntry(): Mutation<string> {
  return useOnlineMutation({
    mutationKey,
    mutationFn(id: string) {
      // The toast may still offer to undo the move to the trash.
      dismissToast();
      return deleteFolderEntry({ path: { id } });
    },
    invalidates: TAGS,
  });
}

export function useRestoreVersion(): QueuedMutation<{ document: DocumentView; source: DocumentVersionView }> {
  return useQueuedMutation({
    mutationKey,
    buildWrite({ document: { id, name, version: baseVersion }, source }) {
      const body = { id: randomUUID(), sourceVersionId: source.id, baseVersion };
      return buildTreeWrite(
        { operation: 'restoreDocumentVersion', input: { path: { id }, body } },
        i18n.t('sync:labels.restoreVersion', { name, version: source.version }),
        { folderEntry: [{ type: 'update', match: { id }, fields: { file: source.file } }] },
      );
    },
    onAcknowledged: (_response, { source }) =>
      showToast(i18n.t('documents:versions.restored', { version: source.version })),
  });
}

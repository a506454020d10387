import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AttachmentView } from '@/api/generated';
import type { Upload, UploadOwner } from '@/sync/uploads/upload';
import type { UploadQueue } from '@/sync/uploads/uploadQueue';

import { useAccount } from './account';

export function useUploadQueue(): UploadQueue {
  return useAccount().uploads;
}

/** Follows the state and progress of one file. Returns undefined for a file that exists only on the server. */
export function useUpload(fileId: string): Upload | undefined {
  return useStore(useUploadQueue().state, (uploads) => uploads[fileId]);
}

/** Counts the files of `fileIds` that are not on the server yet. Progress causes no render. */
export function usePendingUploadCount(fileIds: readonly string[]): number {
  return useStore(
    useUploadQueue().state,
    (uploads) => fileIds.filter((id) => uploads[id] && uploads[id].state !== 'uploaded').length,
  );
}

/** Lists the queued files of one owner, oldest first. Progress causes no render. */
export function useQueuedFiles(ownerType: UploadOwner['type'], ownerId: string | undefined): AttachmentView[] {
  return useStore(
    useUploadQueue().state,
    useShallow((uploads) =>
      Object.values(uploads)
        .filter(({ owner }) => owner.type === ownerType && owner.id === ownerId)
        .map((upload) => upload.file),
    ),
  );
}

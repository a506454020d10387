import type { AttachmentView } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatFileSize } from '@/lib/formatNumber';
import { playHaptic } from '@/lib/haptics';
import { FileTooLargeError, MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';
import type { CrashReporterAdapter } from '@/platform/crashReporter';
import { showErrorToast } from '@/stores/toast';
import type { UploadOwner } from '@/sync/uploads/upload';
import type { UploadQueue } from '@/sync/uploads/uploadQueue';

import { pickDeviceFiles } from './pickers';

/** Fixed when a picker opens, so the files reach that caller even if another draft is open by the time they arrive. */
export type AttachmentRequest = {
  owner: UploadOwner;
  /** How many more files the owner can take. */
  freeCount: number;
  isPhotoOnly: boolean;
  hasCaptions: boolean;
  /** A folder needs none: its uploads are complete by themselves. */
  onAttach?: (attachments: AttachmentView[]) => void;
};

export function showAttachmentLimit(): void {
  showErrorToast(i18n.t('media:errors.tooMany', { max: MAX_ATTACHMENT_COUNT }));
}

/** The document picker and older Android photo pickers take no selection limit. */
export function limitSelection<File>(selection: File[], freeCount: number): File[] {
  if (selection.length > freeCount) showAttachmentLimit();
  return selection.slice(0, freeCount);
}

/** Returns an empty selection. */
export function reportPickerError(error: unknown, crashReporter: CrashReporterAdapter): never[] {
  crashReporter.recordError(error);
  showErrorToast(i18n.t('media:errors.pickerFailed'));
  return [];
}

/** Runs one file at a time, which bounds memory. A failure is shown by file name and does not stop the others. */
export async function processEachFile<File extends { name: string }, Result>(
  selection: File[],
  processFile: (file: File) => Promise<Result>,
  crashReporter: CrashReporterAdapter,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const file of selection) {
    try {
      results.push(await processFile(file));
    } catch (error) {
      if (error instanceof FileTooLargeError) {
        showErrorToast(i18n.t('media:errors.tooLarge', { name: file.name, max: formatFileSize(MAX_FILE_SIZE_BYTES) }));
      } else {
        crashReporter.recordError(error);
        showErrorToast(i18n.t('media:errors.addFailed', { name: file.name }));
      }
    }
  }
  return results;
}

/** Files from the document picker are attached unchanged, without a review. */
export async function attachDeviceFiles(
  { owner, freeCount, onAttach }: AttachmentRequest,
  uploads: Pick<UploadQueue, 'addFile'>,
  crashReporter: CrashReporterAdapter,
): Promise<void> {
  const selection = await pickDeviceFiles().catch((error: unknown) => reportPickerError(error, crashReporter));
  const attachments = await processEachFile(
    limitSelection(selection, freeCount),
    (file) => uploads.addFile(file, owner),
    crashReporter,
  );
  if (attachments.length === 0) return;
  playHaptic('success');
  onAttach?.(attachments);
}

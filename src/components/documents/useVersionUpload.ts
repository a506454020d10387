import { useTranslation } from 'react-i18next';

import type { DocumentView } from '@/api/generated';
import { getDocumentPath } from '@/lib/documents/documentText';
import { hasExtension, splitEntryName } from '@/lib/documents/entryNames';
import { usePlatform } from '@/platform/PlatformContext';
import { processEachFile, reportPickerError } from '@/services/capture/attachmentRequest';
import { pickDeviceFiles } from '@/services/capture/pickers';
import { useUploadQueue } from '@/services/uploads';
import { showErrorToast } from '@/stores/toast';
import type { UploadOwner } from '@/sync/uploads/upload';

/** Returns a function that asks for a file and uploads it under the document's name, which raises its version. */
export function useVersionUpload(): (document: DocumentView) => Promise<void> {
  const { t } = useTranslation('documents');
  const { crashReporter } = usePlatform();
  const uploads = useUploadQueue();

  return async (document) => {
    const selection = await pickDeviceFiles({ multiple: false }).catch((error: unknown) =>
      reportPickerError(error, crashReporter),
    );
    const { extension } = splitEntryName(document);
    if (selection.some(({ name }) => !hasExtension(name, extension))) {
      return showErrorToast(t('versions.wrongType', { extension }));
    }
    const owner: UploadOwner = { type: 'folder', id: document.parentId, title: getDocumentPath(document).at(-1)?.name };
    await processEachFile(selection, (file) => uploads.addFile({ ...file, name: document.name }, owner), crashReporter);
  };
}

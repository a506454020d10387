import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { formatFileSize } from '@/lib/formatNumber';
import type { CaptureSource } from '@/lib/media/captureItem';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES } from '@/lib/media/limits';
import type { RootNavigation } from '@/navigation/types';
import { useAccount } from '@/services/account';
import { attachDeviceFiles, showAttachmentLimit, type AttachmentRequest } from '@/services/capture/attachmentRequest';
import { openCaptureSession } from '@/services/capture/captureSession';

import { attachStoredDocuments } from './documents/attachStoredDocuments';
import { showActionSheet } from './showActionSheet';

type Options = Pick<AttachmentRequest, 'owner' | 'onAttach'> & {
  /** The attachments that the owner has already. */
  attachments?: AttachmentView[];
};

export type AttachmentPicker = Record<
  'openSheet' | 'openCamera' | 'openLibrary' | 'openFiles' | 'openRecovered',
  () => void
>;

/**
 * `onAttach` receives files that are on the server or in the upload queue. It is the `onAttach` of the render in which
 * the picker was opened, so it must append to the current list and not to one from that render.
 */
export function useAttachmentPicker({ owner, attachments = [], onAttach }: Options): AttachmentPicker {
  const { t } = useTranslation(['media', 'documents']);
  const navigation = useNavigation<RootNavigation>();
  const account = useAccount();
  const { platform, captures, uploads } = account;
  const isProfilePhoto = owner.type === 'member';
  const isRecord = !isProfilePhoto && owner.type !== 'folder';
  const request: AttachmentRequest = {
    owner,
    onAttach,
    freeCount: isProfilePhoto ? 1 : MAX_ATTACHMENT_COUNT - attachments.length,
    isPhotoOnly: isProfilePhoto,
    hasCaptions: isRecord,
  };

  function openCapture(source: CaptureSource): void {
    // A second tap arrives while the capture screen is sliding in.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    const session = openCaptureSession(request, account);
    if (source === 'library') void session.importFromLibrary();
    if (source === 'recovered') session.importRecoveredItems();
    navigation.push('Capture', { sessionId: session.id, source });
  }

  const openCamera = (): void => openCapture('camera');
  const openLibrary = (): void => openCapture('library');
  const openRecovered = (): void => openCapture('recovered');
  const openFiles = (): void => void attachDeviceFiles(request, uploads, platform.crashReporter);

  function openSheet(): void {
    const describe = (text: string): string | undefined => (isProfilePhoto ? undefined : text);
    const filesHint = t('sources.filesHint', { max: formatFileSize(MAX_FILE_SIZE_BYTES) });
    const recoveredCount = isProfilePhoto ? 0 : captures.state.getState().recoveredItems.length;
    showActionSheet({
      actions: [
        recoveredCount > 0 && {
          label: t('sources.recovered'),
          description: t('sources.recoveredHint', { count: recoveredCount }),
          icon: History,
          onPress: openRecovered,
        },
        {
          label: t('sources.camera'),
          description: describe(t('sources.cameraHint')),
          icon: Camera,
          onPress: openCamera,
        },
        {
          label: t('sources.library'),
          description: describe(t('sources.libraryHint')),
          icon: Images,
          onPress: openLibrary,
        },
        !isProfilePhoto && { label: t('sources.files'), description: filesHint, icon: Paperclip, onPress: openFiles },
        isRecord && {
          label: t('documents:attach.source'),
          description: t('documents:attach.sourceHint'),
          icon: Folder,
          onPress: () => attachStoredDocuments(request, attachments),
        },
      ],
    });
  }

  const checkLimit = (open: () => void): (() => void) => (request.freeCount > 0 ? open : showAttachmentLimit);
  return {
    openSheet: checkLimit(openSheet),
    openCamera: checkLimit(openCamera),
    openLibrary: checkLimit(openLibrary),
    openFiles: checkLimit(openFiles),
    openRecovered: checkLimit(openRecovered),
  };
}

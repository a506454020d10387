import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView } from '@/api/generated';
import { useOpenViewer } from '@/components/media/useOpenViewer';
import { useShareToChat } from '@/modals/chat/useShareToChat';
import { useDownload } from '@/services/downloads';

import type { IconAction } from './iconAction';

export type FileActions = {
  /** From 0 to 1 while the file downloads, otherwise null. */
  downloadProgress: number | null;
  cancelDownload: () => void;
  openFile: () => void;
  /** Save to device, Share to chat and Send by mail. */
  shareActions: IconAction[];
};

/** The viewer swipes through the photos and videos of `neighborFiles`, which include `file`. */
export function useFileActions(file: AttachmentView, neighborFiles: AttachmentView[] = [file]): FileActions {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const openViewer = useOpenViewer();
  const shareToChat = useShareToChat();
  const download = useDownload();
  // A virtualized list can give the row to another file while the download runs.
  const [downloadedFileId, setDownloadedFileId] = useState<string>();

  function startDownload(action: 'openFile' | 'saveFile'): void {
    if (download.isDownloading) return;
    setDownloadedFileId(file.id);
    void download[action](file);
  }

  const attachments = [file];
  return {
    downloadProgress: downloadedFileId === file.id ? download.progress : null,
    cancelDownload: download.cancel,
    openFile: () => (file.hasPreview ? openViewer(neighborFiles, file.id) : startDownload('openFile')),
    shareActions: [
      { label: t('file.save'), icon: Download, onPress: () => startDownload('saveFile') },
      { label: t('file.shareToChat'), icon: MessageCircle, onPress: () => shareToChat({ attachments }) },
      { label: t('file.sendByMail'), icon: Mail, onPress: () => navigation.navigate('MailCompose', { attachments }) },
    ],
  };
}

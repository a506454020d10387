import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { formatFileSize } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/formatText';
import { showActionSheet } from '@/modals/showActionSheet';
import { useDownload } from '@/services/downloads';
import { useUpload } from '@/services/uploads';

import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Span } from '../Text';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { ProgressRing } from './ProgressRing';
import { UploadControl } from './UploadControl';

const FRAME_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

type Props = { attachment: AttachmentView; onLongPress?: () => void };

/** A press downloads the file and opens it in the system viewer. */
export function FileRow({ attachment, onLongPress }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const download = useDownload();
  const upload = useUpload(attachment.id);
  const { name } = attachment;
  const thumbnail = <AttachmentThumbnail attachment={attachment} />;
  const sizeText = formatFileSize(attachment.size);

  function showActions(): void {
    showActionSheet({
      title: name,
      subtitle: sizeText,
      leading: thumbnail,
      actions: [
        { label: t('viewer.save'), icon: Download, onPress: () => download.saveFile(attachment) },
        { label: t('common:actions.share'), icon: Share, onPress: () => download.shareFile(attachment) },
      ],
    });
  }

  function renderAction(): ReactNode {
    if (upload && upload.state !== 'uploaded') return <UploadControl upload={upload} label={name} color="link" />;
    if (download.progress !== null) {
      const cancelLabel = t('attachments.cancelDownloadOf', { name });
      return (
        <ProgressRing progress={download.progress} color="link" cancelLabel={cancelLabel} onCancel={download.cancel} />
      );
    }
    return (
      <IconButton
        icon={Download}
        iconSize={20}
        color="foreground-muted"
        label={t('attachments.saveOrShare', { name })}
        onPress={showActions}
      />
    );
  }

  return (
    <View className={FRAME_CLASS_NAME}>
      <ListRow
        title={name}
        titleLines={2}
        subtitle={
          upload?.error ? <Span color="red">{upload.error.message}</Span> : joinDetails(sizeText, attachment.caption)
        }
        subtitleLines={2}
        leading={thumbnail}
        action={renderAction()}
        onPress={() => download.openFile(attachment)}
        onLongPress={onLongPress}
      />
    </View>
  );
}

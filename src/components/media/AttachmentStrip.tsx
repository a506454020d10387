import Camera from 'lucide-react-native/icons/camera';
import Captions from 'lucide-react-native/icons/captions';
import Eye from 'lucide-react-native/icons/eye';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { formatFileSize } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/formatText';
import { getAttachmentLabel } from '@/lib/media/attachmentText';
import { MAX_CAPTION_LENGTH } from '@/lib/media/captureItem';
import { MAX_ATTACHMENT_COUNT } from '@/lib/media/limits';
import { useStableCallback } from '@/lib/useStableCallback';
import { promptText } from '@/modals/promptText';
import { showActionSheet } from '@/modals/showActionSheet';
import { usePlatform } from '@/platform/PlatformContext';
import { useDownload } from '@/services/downloads';
import { usePendingUploadCount, useUploadQueue } from '@/services/uploads';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { AttachmentTile } from './AttachmentTile';
import { useOpenViewer } from './useOpenViewer';

const TILE_STYLE = { width: 82, height: 82 };
const CONTENT_STYLE = { gap: 8, paddingHorizontal: 16 };

type TileProps = { attachment: AttachmentView; onPress: (attachment: AttachmentView) => void };

/** The strip renders on each keystroke in its editor. */
const StripTile = memo(function StripTile({ attachment, onPress }: TileProps): ReactNode {
  return (
    <View style={TILE_STYLE}>
      <AttachmentTile attachment={attachment} showsCaption onPress={() => onPress(attachment)} />
    </View>
  );
});

type Props = {
  attachments: AttachmentView[];
  onChange: (update: (attachments: AttachmentView[]) => AttachmentView[]) => void;
  /** Usually `openSheet` of `useAttachmentPicker`. */
  onAdd: () => void;
};

/** The attachments of a draft. It has its own page margin, so that it scrolls from edge to edge. */
export function AttachmentStrip({ attachments, onChange, onAdd }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { crashReporter } = usePlatform();
  const uploads = useUploadQueue();
  const download = useDownload();
  const openViewer = useOpenViewer();
  const count = attachments.length;
  const uploadedCount = count - usePendingUploadCount(attachments.map(({ id }) => id));
  const handleTilePress = useStableCallback(showActions);
  if (count === 0) return null;

  async function editCaption({ id, caption }: AttachmentView): Promise<void> {
    const text = await promptText({
      title: t(caption ? 'attachments.editCaption' : 'attachments.addCaption'),
      label: t('attachments.caption'),
      initialValue: caption ?? '',
      isOptional: true,
      maxLength: MAX_CAPTION_LENGTH,
    });
    if (text === undefined) return;
    onChange((current) => current.map((file) => (file.id === id ? { ...file, caption: text } : file)));
  }

  function removeAttachment(fileId: string): void {
    onChange((current) => current.filter(({ id }) => id !== fileId));
    uploads.removeUploads([fileId]).catch(crashReporter.recordError);
  }

  function showActions(attachment: AttachmentView): void {
    const upload = uploads.state.getState()[attachment.id];
    showActionSheet({
      title: getAttachmentLabel(attachment),
      subtitle: formatFileSize(attachment.size),
      leading: <AttachmentThumbnail attachment={attachment} />,
      actions: [
        upload?.error && {
          label: t('attachments.retryUpload'),
          description: upload.error.message,
          icon: RotateCw,
          onPress: () => uploads.retryUpload(attachment.id),
        },
        {
          label: t('attachments.view'),
          icon: Eye,
          onPress: () =>
            attachment.hasPreview ? openViewer(attachments, attachment.id) : download.openFile(attachment),
        },
        attachment.hasPreview && {
          label: t(attachment.caption ? 'attachments.editCaption' : 'attachments.addCaption'),
          icon: Captions,
          onPress: () => editCaption(attachment),
        },
        {
          label: t('common:actions.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => removeAttachment(attachment.id),
        },
      ],
    });
  }

  const addButton = (
    <Pressable
      role="button"
      aria-label={t('attachments.add')}
      onPress={() => onAdd()}
      className="items-center justify-center rounded-control border border-dashed border-foreground-muted/40 active:bg-fill"
      style={TILE_STYLE}
    >
      <Icon icon={Camera} size={22} color="link" />
    </Pressable>
  );

  return (
    <View className="gap-2">
      <Text variant="label" color="foreground-muted" aria-live="polite" className="px-[18px]">
        {joinDetails(
          t('attachments.title'),
          uploadedCount < count ? t('attachments.uploadedCount', { uploadedCount, count }) : String(count),
        )}
      </Text>
      <FlatList
        horizontal
        data={attachments}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => <StripTile attachment={item} onPress={handleTilePress} />}
        ListFooterComponent={count < MAX_ATTACHMENT_COUNT ? addButton : null}
      />
    </View>
  );
}

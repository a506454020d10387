import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachmentView } from '@/api/generated';

import { FileRow } from './FileRow';
import { MediaMosaic } from './MediaMosaic';
import { useOpenViewer } from './useOpenViewer';

type Props = {
  attachments: AttachmentView[];
  onLongPress?: () => void;
};

/** The attachments of a sent item: photos and videos as a mosaic that opens the viewer, and other files as rows. */
export function AttachmentGrid({ attachments, onLongPress }: Props): ReactNode {
  const openViewer = useOpenViewer();
  if (attachments.length === 0) return null;

  const media = attachments.filter(({ hasPreview }) => hasPreview);
  const otherFiles = attachments.filter(({ hasPreview }) => !hasPreview);
  return (
    <View className="gap-2">
      <MediaMosaic media={media} onPress={(fileId) => openViewer(media, fileId)} onLongPress={onLongPress} />
      {otherFiles.map((attachment) => (
        <FileRow key={attachment.id} attachment={attachment} onLongPress={onLongPress} />
      ))}
    </View>
  );
}

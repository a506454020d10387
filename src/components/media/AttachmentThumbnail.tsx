import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { useImageSource } from '@/services/fileSources';

import { AttachmentImage } from './AttachmentImage';
import { FileTypeTile } from './FileTypeTile';
import { PictureOutline } from './PictureOutline';

type Props = { attachment: AttachmentView; size?: number };

/** The leading square of a row: the file's picture, or its type icon when it has none. */
export function AttachmentThumbnail({ attachment, size = 40 }: Props): ReactNode {
  const hasPicture = useImageSource(attachment, 'thumbnail') !== null;
  if (!hasPicture) return <FileTypeTile file={attachment} size={size} />;
  return (
    <View className="overflow-hidden rounded-control bg-fill" style={{ width: size, height: size }}>
      <AttachmentImage attachment={attachment} />
      <PictureOutline />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { AttachmentView } from '@/api/generated';

type OpenViewer = (attachments: AttachmentView[], initialFileId: string, watermark?: string) => void;

/** Playing a video downloads it, so a view-only item shows only its photos. */
export function canShowInViewer({ hasPreview, kind }: AttachmentView, watermark?: string): boolean {
  return hasPreview && (watermark === undefined || kind === 'image');
}

/** Returns a function that opens the photos and videos of `attachments`. A `watermark` makes them view-only. */
export function useOpenViewer(): OpenViewer {
  const navigation = useNavigation();
  return (attachments, initialFileId, watermark) => {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', {
      attachments: attachments.filter((attachment) => canShowInViewer(attachment, watermark)),
      initialFileId,
      watermark,
    });
  };
}

import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { AttachmentView } from '@/api/generated';

type OpenViewer = (attachments: AttachmentView[], initialFileId: string) => void;

/** Returns a function that opens the photos and videos of `attachments`. */
export function useOpenViewer(): OpenViewer {
  const navigation = useNavigation();
  return (attachments, initialFileId) => {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', {
      attachments: attachments.filter(({ hasPreview }) => hasPreview),
      initialFileId,
    });
  };
}

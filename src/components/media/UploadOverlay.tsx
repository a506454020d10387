import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachmentView } from '@/api/generated/types.gen';
import { useIsOnline } from '@/services/network';
import { useUpload } from '@/services/uploads';

import { Icon } from '../Icon';
import { UploadControl } from './UploadControl';

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

type Props = { attachment: AttachmentView; label: string };

/** Covers a picture, or a file's icon, until it is on the server. Progress renders only this component. */
export function UploadOverlay({ attachment, label }: Props): ReactNode {
  const { t } = useTranslation('media');
  const upload = useUpload(attachment.id);
  const isOnline = useIsOnline();
  if (!upload || upload.state === 'uploaded') return null;

  if (upload.state === 'waiting' && !isOnline) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('attachments.waitingForConnection')}
        className={`absolute h-6 w-6 items-center justify-center rounded-full bg-black/70 ${attachment.hasPreview ? 'end-1.5 top-1.5' : 'top-5 self-center'}`}
      >
        <Icon icon={CloudOff} size={14} color="white" />
      </View>
    );
  }
  if (!attachment.hasPreview) {
    return (
      <View className="absolute top-2 self-center">
        <UploadControl upload={upload} label={label} color="link" />
      </View>
    );
  }
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/55" style={styles.overlay}>
      <UploadControl upload={upload} label={label} color="white" />
    </View>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/services/network';
import { useUpload } from '@/services/uploads';

import { Icon } from '../Icon';
import { UploadControl } from './UploadControl';

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

type Props = { fileId: string; label: string };

/** Covers a tile until its file is on the server. Progress renders only this component. */
export function UploadOverlay({ fileId, label }: Props): ReactNode {
  const { t } = useTranslation('media');
  const upload = useUpload(fileId);
  const isOnline = useIsOnline();
  if (!upload || upload.state === 'uploaded') return null;

  if (upload.state === 'waiting' && !isOnline) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('attachments.waitingForConnection')}
        className="absolute end-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-black/70"
      >
        <Icon icon={CloudOff} size={14} color="white" />
      </View>
    );
  }
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/55" style={styles.overlay}>
      <UploadControl upload={upload} label={label} color="white" />
    </View>
  );
}

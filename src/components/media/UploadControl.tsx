import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadQueue } from '@/services/uploads';
import type { Upload } from '@/sync/uploads/upload';
import type { ColorName } from '@/theme/colors';

import { IconButton } from '../IconButton';
import { ProgressRing } from './ProgressRing';

type Props = { upload: Upload; label: string; color: ColorName };

/** Progress with a cancel button, or a retry button once the upload has failed or been canceled. */
export function UploadControl({ upload: { file, state, bytesSent }, label, color }: Props): ReactNode {
  const { t } = useTranslation('media');
  const uploads = useUploadQueue();
  if (state === 'failed') {
    return (
      <IconButton
        icon={RotateCw}
        iconSize={18}
        color="white"
        label={t('attachments.retryUploadOf', { name: label })}
        onPress={() => uploads.retryUpload(file.id)}
        className="bg-alert"
      />
    );
  }
  return (
    <ProgressRing
      progress={bytesSent / Math.max(1, file.size)}
      color={color}
      cancelLabel={t('attachments.cancelUploadOf', { name: label })}
      onCancel={() => uploads.cancelUpload(file.id)}
    />
  );
}

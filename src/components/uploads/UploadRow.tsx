import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFileSize } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/formatText';
import { getAttachmentLabel } from '@/lib/media/attachmentText';
import { formatUploadProgress } from '@/lib/media/uploadText';
import { useAccount } from '@/services/account';
import { useIsOnline } from '@/services/network';
import { useUpload } from '@/services/uploads';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { ProgressBar } from '../ProgressBar';
import { RetryButton } from './RetryButton';
import { UnsentStatus } from './UnsentStatus';

type Props = {
  fileId: string;
  /** The chat message that holds the file. It fails with the upload, so Retry sends both again. */
  messageId?: string;
};

export const UploadRow = memo(function UploadRow({ fileId, messageId }: Props): ReactNode {
  const { t } = useTranslation(['uploads', 'media']);
  const { chat, uploads } = useAccount();
  const upload = useUpload(fileId);
  const isOnline = useIsOnline();
  if (!upload) return null;

  const { file, owner, state, bytesSent, secondsLeft } = upload;
  const label = owner.type === 'folder' ? file.name : getAttachmentLabel(file);
  // While offline, the banner explains why a waiting upload is not moving, and Retry could not help.
  const error = isOnline || state === 'failed' ? upload.error : null;
  const statusText =
    state === 'uploading'
      ? formatUploadProgress(bytesSent, file.size, secondsLeft)
      : joinDetails(t(state === 'uploaded' ? 'status.uploaded' : 'status.waiting'), formatFileSize(file.size));

  function retryUpload(): void {
    if (messageId) chat.outbox.retryMessage(messageId);
    else uploads.retryUpload(fileId);
  }

  function renderAction(): ReactNode {
    if (error) return <RetryButton name={label} onPress={retryUpload} />;
    if (state === 'uploaded') {
      return (
        <View className="w-11 items-center">
          <Icon icon={CircleCheck} size={22} color="green" />
        </View>
      );
    }
    return (
      <IconButton
        icon={X}
        color="foreground-muted"
        label={t('media:attachments.cancelUploadOf', { name: label })}
        onPress={() => uploads.cancelUpload(fileId)}
      />
    );
  }

  return (
    <ListRow title={label} leading={<AttachmentThumbnail attachment={file} size={52} />} action={renderAction()}>
      {state === 'uploading' && (
        <ProgressBar progress={bytesSent / Math.max(1, file.size)} label={label} className="mt-[3px]" />
      )}
      <UnsentStatus text={statusText} errorMessage={error?.message} />
    </ListRow>
  );
});

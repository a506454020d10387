import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ProgressRing } from '@/components/media/ProgressRing';

import type { FileActions } from './useFileActions';

type Props = { name: string; fileActions?: FileActions; onPress: () => void };

/** While the row's file downloads, the progress takes the place of the button. */
export function RowMenuButton({ name, fileActions, onPress }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'media']);
  if (fileActions && fileActions.downloadProgress !== null) {
    return (
      <ProgressRing
        progress={fileActions.downloadProgress}
        color="link"
        cancelLabel={t('media:attachments.cancelDownloadOf', { name })}
        onCancel={fileActions.cancelDownload}
      />
    );
  }
  return (
    <IconButton
      icon={EllipsisVertical}
      iconSize={20}
      color="foreground-muted"
      label={t('optionsFor', { name })}
      onPress={onPress}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { FooterBar } from '@/layout/FooterBar';

import { useFileActions } from './useFileActions';

type Props = { file: AttachmentView };

export function DocumentFooter({ file }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { downloadProgress, cancelDownload, openFile, shareActions } = useFileActions(file);
  if (downloadProgress !== null) {
    return (
      <FooterBar>
        <ProgressBar progress={downloadProgress} label={t('file.downloading')} className="me-2 flex-1" />
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={cancelDownload} />
      </FooterBar>
    );
  }
  return (
    <FooterBar>
      {shareActions.map((action) => (
        <IconButton key={action.label} variant="outlined" {...action} />
      ))}
      <Button label={t('file.open')} onPress={openFile} className="flex-1" />
    </FooterBar>
  );
}

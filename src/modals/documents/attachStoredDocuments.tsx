import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView } from '@/api/generated';
import { Button } from '@/components/Button';
import { type AttachmentRequest, limitSelection } from '@/services/capture/attachmentRequest';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { Sheet } from '../Sheet';
import { presentSheet, type SheetControls } from '../sheetStore';
import { type BrowsedFolder, FolderBrowser } from './FolderBrowser';

type Props = {
  controls: SheetControls;
  attachedFiles: AttachmentView[];
  freeCount: number;
  onChoose: (files: AttachmentView[]) => void;
};

function StoredDocumentSheet({ controls, attachedFiles, freeCount, onChoose }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const [path, setPath] = useState<BrowsedFolder[]>([]);
  const [files, setFiles] = useState<AttachmentView[]>([]);

  function toggleFile(file: AttachmentView): void {
    const otherFiles = files.filter(({ id }) => id !== file.id);
    setFiles(otherFiles.length < files.length ? otherFiles : limitSelection([...files, file], freeCount));
  }

  const attachButton = (
    <Button
      size="small"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      label={files.length > 0 ? t('attach.confirmWithCount', { fileCount: files.length }) : t('attach.confirm')}
      isDisabled={files.length === 0}
      onPress={() => onChoose(files)}
    />
  );
  return (
    <Sheet {...controls} size="tall" title={t('attach.title')} action={attachButton}>
      <FolderBrowser path={path} onPathChange={setPath} selection={{ files, attachedFiles, onToggle: toggleFile }} />
    </Sheet>
  );
}

/** Asks for documents and attaches their latest versions. They are on the server already, so nothing is uploaded. */
export async function attachStoredDocuments(
  { freeCount, onAttach }: AttachmentRequest,
  attachedFiles: AttachmentView[],
): Promise<void> {
  const files = await presentSheet<AttachmentView[]>((controls, finish) => (
    <StoredDocumentSheet controls={controls} attachedFiles={attachedFiles} freeCount={freeCount} onChoose={finish} />
  ));
  if (files) onAttach?.(files);
}

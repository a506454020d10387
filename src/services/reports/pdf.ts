import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView, ReportView } from '@/api/generated/types.gen';
import { buildReportDocument } from '@/lib/reports/reportDocument';
import { useAccount } from '@/services/account';
import { showErrorToast } from '@/stores/toast';
import type { Account } from '@/sync/account';
import { DownloadError, downloadToCache } from '@/sync/downloads';

/** Sharp at half the width of a page, and small enough for fifty photos in one document. */
const PDF_PHOTO_WIDTH = 900;

async function loadPhotoDataUri(account: Account, { id, width }: AttachmentView): Promise<string> {
  const remoteFile = { path: `/files/${id}/display`, name: `${id}.jpg`, mime: 'image/jpeg' };
  const uri = await downloadToCache(account, remoteFile, {
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.min(width ?? PDF_PHOTO_WIDTH, PDF_PHOTO_WIDTH) })
    .renderAsync();
  const { base64 } = await image.saveAsync({ base64: true, compress: 0.7, format: SaveFormat.JPEG });
  image.release();
  return `data:image/jpeg;base64,${base64}`;
}

export function useShareReportPdf(): { sharePdf: (report: ReportView) => Promise<void>; isPreparing: boolean } {
  const { t } = useTranslation('reports');
  const account = useAccount();
  const { printer, transfer, crashReporter } = account.platform;
  const [isPreparing, setIsPreparing] = useState(false);

  async function sharePdf(report: ReportView): Promise<void> {
    setIsPreparing(true);
    try {
      const photoUris = new Map<string, string>();
      for (const photo of report.attachments.filter(({ kind, hasPreview }) => kind === 'image' && hasPreview)) {
        photoUris.set(photo.id, await loadPhotoDataUri(account, photo));
      }
      await transfer.shareFile(await printer.createPdf(buildReportDocument(report, photoUris), report.title));
    } catch (error) {
      const isDownloadError = error instanceof DownloadError;
      if (!isDownloadError) crashReporter.recordError(error);
      showErrorToast(t(isDownloadError ? 'pdf.photosFailed' : 'pdf.failed'));
    } finally {
      setIsPreparing(false);
    }
  }

  return { sharePdf, isPreparing };
}

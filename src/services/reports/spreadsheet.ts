import axios from 'axios';
import { useTranslation } from 'react-i18next';

import type { ExportReportsData } from '@/api/generated/types.gen';
import { getToday } from '@/lib/calendarDate';
import { SPREADSHEET_MIME } from '@/lib/media/mimeTypes';
import { useDownload } from '@/services/downloads';

import type { ReportFilter } from './reading';

const EXPORT_URL: ExportReportsData['url'] = '/reports/export';

export function useExportReports(): { exportReports: (filter: ReportFilter) => Promise<void>; isExporting: boolean } {
  const { t } = useTranslation('reports');
  const download = useDownload();
  return {
    isExporting: download.isDownloading,
    exportReports: (filter) =>
      download.saveFile({
        path: axios.getUri({ url: EXPORT_URL, params: filter }),
        name: `${t('title')} ${getToday()}.xlsx`,
        mime: SPREADSHEET_MIME,
      }),
  };
}

import type { ReportView } from '@/api/generated/types.gen';
import { getLanguage, i18n } from '@/i18n';
import { joinDetails } from '@/lib/formatText';
import { buildBulletList, escapeHtml } from '@/lib/richText/html';
import { PRINT_CSS } from '@/theme/print';

import { removeBlankSections } from './template';

/** Returns the HTML of a report's PDF. An attachment that is not in `photoUris` is listed by name. */
export function buildReportDocument(report: ReportView, photoUris: ReadonlyMap<string, string>): string {
  const headerRows = [
    [i18n.t('reports:pdf.from'), joinDetails(report.author.name, report.departmentName)],
    [i18n.t('reports:editor.to'), report.recipients.map(({ member }) => member.name).join(', ')],
    [i18n.t('reports:editor.date'), report.date],
  ] as const;
  const figures = report.attachments.flatMap(({ id, caption }) =>
    photoUris.has(id)
      ? `<figure><img src="${photoUris.get(id)}"><figcaption>${escapeHtml(caption ?? '')}</figcaption></figure>`
      : [],
  );
  const fileNames = report.attachments
    .filter(({ id }) => !photoUris.has(id))
    .map(({ name, caption }) => joinDetails(name, caption));
  return `<!DOCTYPE html>
    <html lang="${getLanguage()}">
      <head><meta charset="utf-8"><title>${escapeHtml(report.title)}</title><style>${PRINT_CSS}</style></head>
      <body>
        <header>
          <small>${joinDetails(i18n.t(`reports:typeTitles.${report.type}`), report.editedAt && i18n.t('reports:edited'))}</small>
          <h1>${escapeHtml(report.title)}</h1>
          <table>${headerRows.map(([label, value]) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`).join('')}</table>
        </header>
        ${removeBlankSections(report.body)}
        <section>${figures.join('')}</section>
        ${fileNames.length > 0 ? `<h3>${i18n.t('reports:pdf.otherFiles')}</h3>${buildBulletList(fileNames)}` : ''}
      </body>
    </html>`;
}

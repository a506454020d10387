import { z } from 'zod/v3';

import type { ReportOverview, ReportType, ReportView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import { bodySchema, titleSchema } from '@/lib/richText/contentSchemas';
import { getTextLines } from '@/lib/richText/html';

import { getDefaultTemplate } from './template';

export type ReportContent = Pick<ReportView, 'type' | 'date' | 'title' | 'body' | 'recipientIds' | 'attachments'>;

/** The fields that decide a report's default title and body. */
export type ReportKind = { type: ReportType; date: CalendarDate };

function getDefaultTitle({ type, date }: ReportKind): string {
  return type === 'daily' ? i18n.t('reports:editor.dailyTitle', { date: formatShortDate(date) }) : '';
}

export function getTemplate(overview: ReportOverview | undefined): string {
  return overview?.rule?.template || getDefaultTemplate();
}

export function buildNewReport(kind: ReportKind, overview: ReportOverview | undefined): ReportContent {
  return {
    ...kind,
    title: getDefaultTitle(kind),
    body: kind.type === 'daily' ? getTemplate(overview) : '',
    recipientIds: overview?.defaultRecipientIds ?? [],
    attachments: [],
  };
}

/** Changes the type or the date. A title that the author has not changed follows. */
export function changeReportKind(content: ReportContent, changes: Partial<ReportKind>): ReportContent {
  const changedContent = { ...content, ...changes };
  if (content.title !== getDefaultTitle(content)) return changedContent;
  const adhocTitle = i18n.t('reports:editor.adhocTitle', { date: formatShortDate(changedContent.date) });
  return { ...changedContent, title: getDefaultTitle(changedContent) || (content.title && adhocTitle) };
}

function hasOwnText(body: string, template: string): boolean {
  const templateLines = getTextLines(template);
  return getTextLines(body).some((line) => !templateLines.includes(line));
}

/** `isDuplicate` means that the author is known to have another daily report for the date. */
export function buildReportSchema({
  template,
  isDuplicate,
}: {
  template: string;
  isDuplicate: boolean;
}): z.ZodType<object> {
  return z
    .object({
      date: z.string().refine(() => !isDuplicate),
      title: titleSchema,
      body: bodySchema,
      recipientIds: z.array(z.string()).min(1, i18n.t('reports:editor.recipientsRequired')),
      attachments: z.array(z.unknown()),
    })
    .refine(
      // A template can be a checklist, which is filled in without typing.
      ({ body, attachments }) =>
        attachments.length > 0 || body.includes('data-checked="true"') || hasOwnText(body, template),
      { path: ['body'], message: i18n.t('reports:editor.contentRequired') },
    );
}

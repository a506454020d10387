import type { RecentDailyReport } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { CalendarDate } from '@/lib/calendarDate';
import {
  buildBulletList,
  getTextLines,
  isRichTextEmpty,
  joinSections,
  removeLines,
  splitSections,
} from '@/lib/richText/html';
import { mergeRichText } from '@/lib/richText/mergeContent';

const PLAN_HEADING_PATTERN = /\b(plans?|tomorrow|next)\b|계획|예정|내일|명일|익일/i;

export function getDefaultTemplate(): string {
  const emptyList = buildBulletList(['']);
  return [
    `<h3>${i18n.t('reports:template.done')}</h3>${emptyList}`,
    `<h3>${i18n.t('reports:template.plan')}</h3>${emptyList}`,
    `<h3>${i18n.t('reports:template.blockers')}</h3><p></p>`,
  ].join('');
}

export type PreviousPlan = { date: CalendarDate; html: string };

/** Returns the plan section of the latest report before `date`. `recentReports` is newest first. */
export function findPreviousPlan(recentReports: readonly RecentDailyReport[], date: CalendarDate): PreviousPlan | null {
  const report = recentReports.find((recentReport) => recentReport.date < date);
  if (!report) return null;
  const planSections = splitSections(report.body).filter(({ headingText }) => PLAN_HEADING_PATTERN.test(headingText));
  const html = planSections.at(-1)?.contentHtml ?? '';
  return isRichTextEmpty(html) ? null : { date: report.date, html };
}

export function containsBlocks(body: string, blocksHtml: string): boolean {
  return isRichTextEmpty(removeLines(blocksHtml, getTextLines(body)));
}

/** The first section of a daily report is the day's work. */
export function insertIntoFirstSection(body: string, blocksHtml: string): string {
  return mergeRichText(body, (splitSections(body)[0]?.headingHtml ?? '') + blocksHtml);
}

/** Hides the sections that the author left blank, and empty bullets. A body that has only headings keeps them. */
export function removeBlankSections(body: string): string {
  const sections = splitSections(body).filter(({ contentHtml }) => contentHtml === '' || !isRichTextEmpty(contentHtml));
  return (joinSections(sections) || body).replaceAll('<li><p></p></li>', '');
}

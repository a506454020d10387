import type { ReportSummary } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { addCalendarDays, type CalendarDate, type DateInput, getWeekStart, toCalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import { groupIntoSections, type Section } from '@/lib/sections';

import type { LocalReport } from './localReport';

type Counts = 'attachmentCount' | 'photoCount' | 'videoCount' | 'commentCount' | 'recipientCount' | 'readCount';

/** A row of the author's history. */
export type OwnReport = Pick<ReportSummary, 'id' | 'type' | 'date' | 'title' | Counts> & {
  status: LocalReport['status'];
  writtenAt: DateInput;
};

function describeLocalReport({ id, content, status, updatedAt }: LocalReport, listedReport?: OwnReport): OwnReport {
  const { type, date, title, attachments, recipientIds } = content;
  return {
    id,
    type,
    date,
    title,
    status,
    writtenAt: updatedAt,
    attachmentCount: attachments.length,
    photoCount: attachments.filter(({ kind }) => kind === 'image').length,
    videoCount: attachments.filter(({ kind }) => kind === 'video').length,
    commentCount: listedReport?.commentCount ?? 0,
    recipientCount: recipientIds.length,
    readCount: 0,
  };
}

/** Applies this phone's drafts to the server's list, newest date first. */
export function mergeOwnReports(
  summaries: readonly ReportSummary[],
  localReports: readonly LocalReport[],
): OwnReport[] {
  const localReportsById = new Map(localReports.map((report) => [report.id, report]));
  const listedReports = summaries.map((summary) => {
    const report = { ...summary, status: summary.state, writtenAt: summary.submittedAt ?? summary.updatedAt };
    const localReport = localReportsById.get(summary.id);
    return localReport ? describeLocalReport(localReport, report) : report;
  });
  const unlistedReports = localReports
    .filter(({ id }) => !summaries.some((summary) => summary.id === id))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map((report) => describeLocalReport(report));
  return [...unlistedReports, ...listedReports]
    .filter(({ status }) => status !== 'deleted')
    .sort((first, second) => Number(first.date < second.date) - Number(first.date > second.date));
}

/** A report that was written on another day shows its own date, not the time of writing. */
export function getDisplayTime({ date, writtenAt }: OwnReport): DateInput {
  return toCalendarDate(writtenAt) === date ? writtenAt : date;
}

export function groupByWeek(reports: readonly OwnReport[], today: CalendarDate): Section<OwnReport>[] {
  const currentWeekStart = getWeekStart(today);
  return groupIntoSections(
    reports,
    ({ date }) => getWeekStart(date),
    (weekStart) => {
      if (weekStart === currentWeekStart) return i18n.t('reports:mine.thisWeek');
      if (weekStart === addCalendarDays(currentWeekStart, -7)) return i18n.t('reports:mine.lastWeek');
      return `${formatShortDate(weekStart)} – ${formatShortDate(addCalendarDays(weekStart, 6))}`;
    },
  );
}

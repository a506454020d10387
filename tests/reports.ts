import type { ReportDay, ReportOverview, ReportSummary, ReportView } from '@/api/generated/types.gen';
import type { LocalReport } from '@/lib/reports/localReport';
import type { ReportContent } from '@/lib/reports/reportContent';

export function buildReportContent(fields: Partial<ReportContent> = {}): ReportContent {
  return {
    type: 'daily',
    date: '2027-01-08',
    title: 'Rack relabeling',
    body: '<p>Done</p>',
    recipientIds: ['mina'],
    attachments: [],
    ...fields,
  };
}

export function buildLocalReport(
  id: string,
  status: LocalReport['status'],
  content: Partial<ReportContent> = {},
): LocalReport {
  return {
    id,
    status,
    content: buildReportContent(content),
    isSubmitted: false,
    refusalMessage: undefined,
    updatedAt: 0,
  };
}

/** Has the fields of both the list and the detail response. */
export function buildReport(id: string, fields: Partial<ReportView & ReportSummary> = {}): ReportView & ReportSummary {
  const time = '2027-01-08T17:00:00Z';
  return {
    ...buildReportContent(),
    id,
    authorId: 'member-1',
    author: { id: 'member-1', name: 'Jun Park', photoFileId: null },
    departmentName: null,
    state: 'submitted',
    revision: 1,
    version: 1,
    createdAt: time,
    updatedAt: time,
    submittedAt: time,
    editedAt: null,
    isUnread: false,
    recipients: [],
    readBy: [],
    fileIds: [],
    preview: '',
    thumbnails: [],
    commentCount: 0,
    recipientCount: 1,
    readCount: 0,
    attachmentCount: 0,
    photoCount: 0,
    videoCount: 0,
    ...fields,
  };
}

/** A day on which a report is expected at 18:00 UTC and none exists. */
export function buildReportDay(date: string, fields: Partial<ReportDay> = {}): ReportDay {
  return {
    date,
    isExpected: true,
    dueAt: `${date}T18:00:00Z`,
    isDayOff: false,
    reportId: null,
    state: null,
    ...fields,
  };
}

export function buildOverview(fields: Partial<ReportOverview> = {}): ReportOverview {
  return {
    rule: null,
    defaultRecipientIds: ['mina'],
    recentDailyReports: [],
    days: [],
    unreadIds: [],
    unreadCount: 0,
    draftCount: 0,
    hasTeam: false,
    ...fields,
  };
}

import { getReportQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { ReportCreate, ReportView } from '@/api/generated/types.gen';
import type { ReportContent } from '@/lib/reports/reportContent';

import { type DraftKind, toAttachmentFields } from './draft';

function buildBody({ attachments, ...fields }: ReportContent, isSubmit: boolean): Omit<ReportCreate, 'id'> {
  return { ...fields, ...toAttachmentFields(attachments), state: isSubmit ? 'submitted' : 'draft' };
}

export const reportDraftKind: DraftKind<ReportContent, ReportView> = {
  name: 'report',
  tag: 'reports',
  getLabel: ({ title }) => title,
  buildCreate: ({ id, content, isSubmit }) => ({
    operation: 'createReport',
    input: { body: { id, ...buildBody(content, isSubmit) } },
  }),
  buildUpdate: ({ id, content, isSubmit }, version) => ({
    operation: 'updateReport',
    input: { path: { id }, body: { ...buildBody(content, isSubmit), ...version } },
  }),
  buildDelete: (id) => ({ operation: 'deleteReport', input: { path: { id } } }),
  buildRead: (id) => ({ operation: 'getReport', input: { path: { id } } }),
  getQueryKey: (id) => getReportQueryKey({ path: { id } }),
  toVersion: ({ type, date, title, body, recipientIds, attachments, revision, state }) => ({
    content: { type, date, title, body, recipientIds, attachments },
    revision,
    isSubmitted: state === 'submitted',
  }),
};

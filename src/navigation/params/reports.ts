import type { ReportBox, ReportType } from '@/api/generated/types.gen';
import type { CalendarDate } from '@/lib/calendarDate';
import type { ItemRoutes } from '@/navigation/types';

export type ReportsParams = {
  /** `authorId` filters the received reports. */
  Reports: { box?: ReportBox; authorId?: string } | undefined;
  /** Without `reportId` it starts a new report: by default today's daily one. */
  ReportEditor: { reportId?: string; type?: ReportType; date?: CalendarDate } | undefined;
  ReportDetail: { reportId: string };
  ReportVersions: { reportId: string };
  ReportMonth: undefined;
  ReportTeam: { date?: CalendarDate } | undefined;
  ReportingRules: undefined;
  ReportingRuleForm: { deptId: string };
};

export const reportsItemRoutes: ItemRoutes = {
  report: ({ sourceId }) => ({ name: 'ReportDetail', params: { reportId: sourceId } }),
  reportReminder: () => ({ name: 'Reports', params: { box: 'mine' } }),
};

import type { ReportsParams } from '@/navigation/params/reports';
import type { RouteTable } from '@/navigation/types';
import { ReportDetailScreen } from '@/screens/reports/ReportDetailScreen';
import { ReportEditorScreen } from '@/screens/reports/ReportEditorScreen';
import { ReportingRuleFormScreen } from '@/screens/reports/ReportingRuleFormScreen';
import { ReportingRulesScreen } from '@/screens/reports/ReportingRulesScreen';
import { ReportMonthScreen } from '@/screens/reports/ReportMonthScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { ReportTeamScreen } from '@/screens/reports/ReportTeamScreen';
import { ReportVersionsScreen } from '@/screens/reports/ReportVersionsScreen';

export const reportsRoutes: RouteTable<ReportsParams> = {
  Reports: { component: ReportsScreen, path: 'reports' },
  ReportEditor: { component: ReportEditorScreen, path: 'reports/write', isModal: true },
  ReportMonth: { component: ReportMonthScreen, path: 'reports/month' },
  ReportTeam: { component: ReportTeamScreen, path: 'reports/team' },
  ReportDetail: { component: ReportDetailScreen, path: 'reports/:reportId' },
  ReportVersions: { component: ReportVersionsScreen, path: 'reports/:reportId/versions' },
  ReportingRules: { component: ReportingRulesScreen, path: 'admin/reporting-rules' },
  ReportingRuleForm: { component: ReportingRuleFormScreen, path: 'admin/reporting-rules/:deptId', isModal: true },
};

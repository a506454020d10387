import type { ReactNode } from 'react';

import { SubmittedReport } from '@/components/reports/SubmittedReport';
import { UnsentReport } from '@/components/reports/UnsentReport';
import type { ScreenProps } from '@/navigation/types';
import { useUnfinishedReport } from '@/services/reports/ownReports';

export function ReportDetailScreen({ route, navigation }: ScreenProps<'ReportDetail'>): ReactNode {
  const { reportId } = route.params;
  const localReport = useUnfinishedReport(reportId);
  if (localReport && localReport.status !== 'edited') return <UnsentReport report={localReport} />;
  // "Next unread" replaces the report in this screen, so one Back returns to the list.
  return (
    <SubmittedReport
      key={reportId}
      reportId={reportId}
      unsavedEdit={localReport}
      onShowReport={(nextId) => navigation.setParams({ reportId: nextId })}
    />
  );
}

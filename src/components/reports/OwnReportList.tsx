import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowsSkeleton } from '@/components/Skeleton';
import { QueryList } from '@/layout/QueryList';
import { groupByWeek } from '@/lib/reports/ownReports';
import { useToday } from '@/services/clock';
import { useOwnReports, useRefreshReports } from '@/services/reports/ownReports';

import { OwnReportRow } from './OwnReportRow';
import { TodayCard } from './TodayCard';

export function OwnReportList(): ReactNode {
  const { t } = useTranslation('reports');
  const { query, reports } = useOwnReports();
  const refetch = useRefreshReports();
  const today = useToday();
  const sections = groupByWeek(reports, today);
  return (
    <QueryList
      query={{ ...query, refetch }}
      sections={sections}
      getKey={({ id }) => id}
      renderItem={(report) => <OwnReportRow report={report} />}
      listHeader={<TodayCard />}
      skeleton={<RowsSkeleton rowCount={4} />}
      empty={{ icon: FileText, title: t('mine.emptyTitle'), message: t('mine.emptyMessage') }}
      errorTitle={t('loadError')}
    />
  );
}

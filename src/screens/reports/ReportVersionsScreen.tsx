import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ReportArticle } from '@/components/reports/ReportArticle';
import { CardsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { formatDateTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { ScreenProps } from '@/navigation/types';
import { useReportVersions } from '@/services/reports/reading';

export function ReportVersionsScreen({ route }: ScreenProps<'ReportVersions'>): ReactNode {
  const { t } = useTranslation('reports');
  const query = useReportVersions(route.params.reportId);
  return (
    <ListScaffold
      header={<ScreenHeader title={t('versions.title')} />}
      query={query}
      errorTitle={t('versions.loadError')}
      sections={query.data?.map((version) => ({
        key: version.id,
        title: joinDetails(t('versions.label', { version: version.version }), formatDateTime(version.createdAt)),
        items: [version],
      }))}
      rowStyle="cards"
      getKey={({ id }) => id}
      renderItem={(version) => (
        <Card>
          <ReportArticle report={version} />
        </Card>
      )}
      skeleton={<CardsSkeleton cardCount={2} />}
      empty={{ icon: History, title: t('versions.emptyTitle'), message: t('versions.emptyMessage') }}
      unavailableTitle={t('detail.unavailable')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardsSkeleton } from '@/components/Skeleton';
import type { StateViewProps } from '@/components/StateView';
import { QueryList } from '@/layout/QueryList';
import { getToday } from '@/lib/calendarDate';
import { groupByDay } from '@/lib/sections';
import { useRefreshReports } from '@/services/reports/ownReports';
import {
  isFilterActive,
  type ReportFilter,
  usePrefetchUnreadReports,
  useReceivedReports,
} from '@/services/reports/reading';
import { useHasTeam } from '@/services/reports/team';

import { ReceivedReportCard } from './ReceivedReportCard';
import { ReportFilterChips } from './ReportFilterChips';
import { TeamStatusCard } from './TeamStatusCard';

type Props = { filter: ReportFilter; onFilterChange: (filter: ReportFilter) => void };

export function ReceivedReportList({ filter, onFilterChange }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { query, reports } = useReceivedReports(filter);
  const refetch = useRefreshReports();
  const [teamDate, setTeamDate] = useState(getToday);
  const hasTeam = useHasTeam(teamDate);
  const isFiltered = isFilterActive(filter);
  usePrefetchUnreadReports();

  function getEmptyState(): StateViewProps {
    if (!isFiltered) return { icon: Inbox, title: t('received.emptyTitle'), message: t('received.emptyMessage') };
    const secondaryAction = { label: t('received.showAll'), onPress: () => onFilterChange({}) };
    return isFilterActive({ ...filter, unread: undefined })
      ? { icon: SearchX, tone: 'gray', title: t('received.noMatchTitle'), secondaryAction }
      : { icon: CheckCheck, tone: 'green', title: t('received.allReadTitle'), secondaryAction };
  }

  return (
    <QueryList
      query={{ ...query, refetch }}
      sections={groupByDay(reports, ({ date }) => date)}
      rowStyle="cards"
      getKey={({ id }) => id}
      renderItem={(report) => <ReceivedReportCard report={report} />}
      listHeader={
        <>
          {hasTeam && (
            <TeamStatusCard
              date={teamDate}
              onDateChange={setTeamDate}
              onShowMembers={() => navigation.navigate('ReportTeam', { date: teamDate })}
            />
          )}
          {(isFiltered || reports.length > 0) && <ReportFilterChips filter={filter} onChange={onFilterChange} />}
        </>
      }
      skeleton={<CardsSkeleton />}
      empty={getEmptyState()}
      errorTitle={t('loadError')}
    />
  );
}

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMemberDay } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { TeamStatusCard } from '@/components/reports/TeamStatusCard';
import { RowsSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { getToday, toCalendarDate } from '@/lib/calendarDate';
import { findDepartmentName } from '@/lib/directory/directoryIndex';
import { formatFullDate, formatShortDate, formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { openItem } from '@/navigation/openItem';
import type { ScreenProps } from '@/navigation/types';
import { useDirectory } from '@/services/directory';
import { useTeamDay } from '@/services/reports/team';

const STATUS_ORDER = ['missing', 'reported', 'dayOff'] as const;

export function ReportTeamScreen({ route }: ScreenProps<'ReportTeam'>): ReactNode {
  const { t } = useTranslation('reports');
  const [date, setDate] = useState(route.params?.date ?? getToday());
  const query = useTeamDay(date);
  const directory = useDirectory().data;
  const sections = STATUS_ORDER.map((status) => {
    const items = query.data?.members.filter((memberDay) => memberDay.status === status) ?? [];
    return { key: status, title: joinDetails(t(`team.statuses.${status}`), String(items.length)), items };
  });

  function renderMember({ member, submittedAt, reportId }: TeamMemberDay): ReactNode {
    return (
      <ListRow
        leading={<Avatar member={member} />}
        title={member.name}
        subtitle={joinDetails(directory?.membersById.get(member.id)?.title, findDepartmentName(directory, member.id))}
        badge={
          submittedAt !== null && (
            <Text variant="caption" color="foreground-muted">
              {toCalendarDate(submittedAt) === date ? formatTime(submittedAt) : formatShortDate(submittedAt)}
            </Text>
          )
        }
        onPress={() =>
          openItem(
            reportId ? { sourceType: 'report', sourceId: reportId } : { sourceType: 'member', sourceId: member.id },
          )
        }
      />
    );
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('team.title')} subtitle={formatFullDate(date)} />}
      listHeader={<TeamStatusCard date={date} onDateChange={setDate} />}
      query={query}
      errorTitle={t('loadError')}
      sections={sections}
      getKey={({ member }) => member.id}
      renderItem={renderMember}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={{ icon: CalendarOff, tone: 'gray', title: t('team.emptyTitle'), message: t('team.emptyMessage') }}
    />
  );
}

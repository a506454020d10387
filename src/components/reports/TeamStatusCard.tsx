import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TeamDay } from '@/api/generated/types.gen';
import { AvatarStack } from '@/components/AvatarStack';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton, SkeletonLine } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useQueryState } from '@/layout/queryState';
import { addCalendarDays, type CalendarDate, getDaysFromToday, getToday } from '@/lib/calendarDate';
import { formatShortNames } from '@/lib/directory/formatNames';
import { formatDayLabel, formatShortDate } from '@/lib/formatDate';
import { useDateTimePickers } from '@/modals/useDateTimePickers';
import { useRemindTeam, useTeamDay } from '@/services/reports/team';
import { useCurrentMember } from '@/stores/session';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { useLineLimit } from '@/theme/useLineLimit';

type DateProps = { date: CalendarDate; onDateChange: (date: CalendarDate) => void };

function DateStepper({ date, onDateChange }: DateProps): ReactNode {
  const { t } = useTranslation('reports');
  const { pickDate } = useDateTimePickers();
  const isLargeText = useIsLargeText();
  const today = getToday();
  const buttonProps = { iconSize: 18, color: 'foreground-secondary' } as const;
  return (
    <View className={`-me-3.5 flex-row items-center justify-between ${isLargeText ? '-ms-3.5' : ''}`}>
      <IconButton
        {...buttonProps}
        icon={ChevronLeft}
        label={t('team.previousDay')}
        onPress={() => onDateChange(addCalendarDays(date, -1))}
      />
      <Pressable
        role="button"
        onPress={async () =>
          onDateChange((await pickDate({ title: t('editor.date'), value: date, maxDate: today })) ?? date)
        }
        className="-mx-1.5 min-h-11 min-w-11 items-center justify-center active:opacity-60"
      >
        <Text variant="secondary" weight="medium" color="foreground-secondary">
          {getDaysFromToday(date) === 0 ? formatDayLabel(date) : formatShortDate(date)}
        </Text>
      </Pressable>
      <IconButton
        {...buttonProps}
        icon={ChevronRight}
        label={t('team.nextDay')}
        isDisabled={date >= today}
        onPress={() => onDateChange(addCalendarDays(date, 1))}
      />
    </View>
  );
}

type MissingProps = { teamDay: TeamDay; onShowMembers?: () => void };

function MissingMembers({ teamDay, onShowMembers }: MissingProps): ReactNode {
  const { t } = useTranslation('reports');
  const currentMemberId = useCurrentMember().id;
  const isLargeText = useIsLargeText();
  const lineLimit = useLineLimit(2);
  const { remindTeam, isReminding } = useRemindTeam();
  const missingMembers = teamDay.members.filter(({ status }) => status === 'missing').map(({ member }) => member);
  const missingColleagues = missingMembers.filter(({ id }) => id !== currentMemberId);
  const isOwnReportMissing = missingColleagues.length < missingMembers.length;
  const missingNames = isOwnReportMissing ? [{ name: t('team.you') }, ...missingColleagues] : missingColleagues;
  const isComplete = missingMembers.length === 0;
  const canRemind = teamDay.members.some((memberDay) => memberDay.canRemind);
  return (
    <View className={`gap-2 ${isLargeText ? 'pb-1.5' : 'flex-row items-center'}`}>
      <Pressable
        role={onShowMembers && 'button'}
        disabled={!onShowMembers}
        onPress={onShowMembers}
        className={`min-h-11 flex-row items-center gap-2 active:opacity-60 ${isLargeText ? '' : 'flex-1'}`}
      >
        <AvatarStack
          members={isComplete ? teamDay.members.map(({ member }) => member) : missingMembers}
          maxVisible={isComplete ? 4 : 2}
        />
        <Text variant="secondary" color="foreground-muted" numberOfLines={lineLimit} className="flex-1">
          {isComplete ? t('team.complete') : t('team.waitingFor', { names: formatShortNames(missingNames, 3) })}
        </Text>
      </Pressable>
      {canRemind && (
        <Button
          label={t('team.remind')}
          icon={BellRing}
          variant="secondary"
          size="small"
          isLoading={isReminding}
          onPress={() => remindTeam(teamDay)}
        />
      )}
      {!canRemind && missingColleagues.length > 0 && (
        <Badge label={t('team.reminded')} icon={Check} className={isLargeText ? 'self-start' : ''} />
      )}
    </View>
  );
}

type Props = DateProps & Pick<MissingProps, 'onShowMembers'>;

/** Who has reported on `date`. Its height is the same in every state, so stepping through days moves nothing. */
export function TeamStatusCard({ date, onDateChange, onShowMembers }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const isLargeText = useIsLargeText();
  const query = useTeamDay(date);
  const state = useQueryState(query);
  const members = query.data?.members ?? [];
  const reportedCount = members.filter(({ status }) => status === 'reported').length;
  const expectedCount = members.filter(({ status }) => status !== 'dayOff').length;
  const title = expectedCount > 0 ? t('team.progress', { reportedCount, expectedCount }) : t('team.title');

  function renderDetails(): ReactNode {
    if (query.data && expectedCount > 0) return <MissingMembers teamDay={query.data} onShowMembers={onShowMembers} />;
    if (state === 'loading') {
      return (
        <Skeleton>
          <SkeletonLine widthPercent={60} />
        </Skeleton>
      );
    }
    return (
      <Text variant="secondary" color="foreground-muted">
        {t(state === 'ready' ? 'team.noneDue' : 'team.loadError')}
      </Text>
    );
  }

  return (
    <Card padding="none" className="px-4 pb-2.5 pt-1.5">
      <View className={isLargeText ? 'pt-2' : 'flex-row items-center justify-between'}>
        <Text role="heading" variant="header" className="shrink">
          {title}
        </Text>
        <DateStepper date={date} onDateChange={onDateChange} />
      </View>
      <ProgressBar progress={reportedCount / Math.max(expectedCount, 1)} label={title} />
      <View className="mt-1.5 min-h-11 justify-center">{renderDetails()}</View>
    </Card>
  );
}

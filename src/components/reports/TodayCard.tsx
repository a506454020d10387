import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock, SkeletonLine } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatFullDate, formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { type DayState, isOutstanding } from '@/lib/reports/reportDays';
import { useCurrentReportDay, useDaySources, useReportOverview, useSetDayOff } from '@/services/reports/reportDays';

import { DAY_STYLES } from './dayStyles';
import { useDayStatusLabel } from './useDayStatusLabel';
import { useOpenReportDay } from './useOpenReportDay';
import { WeekStrip } from './WeekStrip';

function DayActions({ day, onOpen }: { day: DayState; onOpen: () => void }): ReactNode {
  const { t } = useTranslation('reports');
  const setDayOff = useSetDayOff();
  switch (day.status) {
    case 'draft':
      return <Button label={t('today.continue')} onPress={onOpen} />;
    case 'sending':
    case 'submitted':
      return <Button label={t('today.view')} variant="tinted" onPress={onOpen} />;
    case 'dayOff':
      return <Button label={t('dayOff.remove')} variant="secondary" onPress={() => setDayOff(day.date, false)} />;
    default:
      return (
        <View className="flex-row flex-wrap gap-2">
          <Button label={t('today.write')} onPress={onOpen} className="grow" />
          {isOutstanding(day) && (
            <Button
              label={t('days.dayOff')}
              icon={TreePalm}
              variant="secondary"
              onPress={() => setDayOff(day.date, true)}
            />
          )}
        </View>
      );
  }
}

export function TodayCard(): ReactNode {
  const { t } = useTranslation('reports');
  const sources = useDaySources(useReportOverview());
  const day = useCurrentReportDay();
  const statusLabel = useDayStatusLabel(day?.status);
  const openDay = useOpenReportDay();

  if (!day) {
    return (
      <Skeleton>
        <Card className="gap-3">
          <SkeletonLine widthPercent={40} />
          <SkeletonLine widthPercent={56} />
          <SkeletonBlock className="mt-1.5 h-14 rounded-control" />
          <SkeletonBlock className="h-12 rounded-control" />
        </Card>
      </Skeleton>
    );
  }

  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="header" className="shrink">
            {t(day.date === sources.today ? 'today.title' : 'today.yesterdayTitle')}
          </Text>
          {statusLabel !== null && <Badge label={statusLabel} {...DAY_STYLES[day.status]} />}
        </View>
        <Text variant="secondary" color="foreground-muted">
          {joinDetails(
            formatFullDate(day.date),
            day.dueAt && isOutstanding(day) && t('today.due', { time: formatTime(day.dueAt) }),
          )}
        </Text>
      </View>
      <WeekStrip currentDate={day.date} sources={sources} onOpenDay={openDay} />
      <DayActions day={day} onOpen={() => openDay(day)} />
    </Card>
  );
}

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { type DayMarking, MonthGrid } from '@/components/MonthGrid';
import { MonthSwitcher } from '@/components/MonthSwitcher';
import { DAY_STYLES } from '@/components/reports/dayStyles';
import { ReminderSwitch } from '@/components/reports/ReminderSwitch';
import { useOpenReportDay } from '@/components/reports/useOpenReportDay';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { QueryFallback } from '@/layout/QueryFallback';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { type CalendarDate, getMonthEnd, getMonthStart, getToday } from '@/lib/calendarDate';
import { formatFullDate } from '@/lib/formatDate';
import { resolveDay } from '@/lib/reports/reportDays';
import { useDaySources, useReportDays, useReportOverview, useSetDayOff } from '@/services/reports/reportDays';
import { useExportReports } from '@/services/reports/spreadsheet';

const COUNTED_STATUSES = ['submitted', 'missing', 'dayOff'] as const;

export function ReportMonthScreen(): ReactNode {
  const { t } = useTranslation('reports');
  const [month, setMonth] = useState(() => getMonthStart(getToday()));
  const range = { start: month, end: getMonthEnd(month) };
  const query = useReportDays(range);
  const sources = useDaySources(query);
  const hasRule = Boolean(useReportOverview().data?.rule);
  const openDay = useOpenReportDay();
  const setDayOff = useSetDayOff();
  const { exportReports, isExporting } = useExportReports();
  const days = sources.serverDays.map(({ date }) => resolveDay(date, sources));
  const missingDays = days.filter(({ status }) => status === 'missing');

  function getMarking(date: CalendarDate): DayMarking {
    const status = days.find((day) => day.date === date)?.status;
    if (!status) return { isDisabled: true };
    return {
      tone: DAY_STYLES[status].tone,
      isOutlined: status === 'missing',
      isDisabled: date > sources.today && status === 'free',
      description: t(`days.${status}`),
    };
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('month.title')} />}>
      <ScrollBody onRefresh={query.refetch}>
        <Card padding="none" className="gap-1 px-1.5 pb-3.5 pt-1.5">
          <MonthSwitcher month={month} onChange={setMonth} />
          <QueryFallback
            query={query}
            errorTitle={t('month.loadError')}
            skeleton={
              <Skeleton>
                <SkeletonBlock className="mx-2 h-[278px] rounded-control" />
              </Skeleton>
            }
          />
          {query.data && (
            <>
              <MonthGrid
                month={month}
                getMarking={getMarking}
                onSelect={(date) => openDay(resolveDay(date, sources))}
              />
              <View className="flex-row flex-wrap justify-center gap-2">
                {COUNTED_STATUSES.map((status) => (
                  <Badge
                    key={status}
                    label={t(`month.counts.${status}`, { count: days.filter((day) => day.status === status).length })}
                    {...DAY_STYLES[status]}
                  />
                ))}
              </View>
            </>
          )}
        </Card>
        {missingDays.length > 0 && (
          <View className="-mt-3">
            <SectionHeader title={t('days.missing')} />
            <RowGroup>
              {missingDays.map((day) => (
                <ListRow
                  key={day.date}
                  title={formatFullDate(day.date)}
                  subtitle={t('month.writeHint')}
                  onPress={() => openDay(day)}
                  action={
                    <Button
                      label={t('days.dayOff')}
                      variant="secondary"
                      size="small"
                      onPress={() => setDayOff(day.date, true)}
                      className="me-2.5"
                    />
                  }
                />
              ))}
            </RowGroup>
          </View>
        )}
        {hasRule && (
          <RowGroup>
            <ReminderSwitch />
          </RowGroup>
        )}
        <Button
          label={t('month.export')}
          icon={FileSpreadsheet}
          variant="secondary"
          isLoading={isExporting}
          onPress={() => exportReports({ box: 'mine', ...range })}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

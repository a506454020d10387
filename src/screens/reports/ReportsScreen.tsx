import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { OwnReportList } from '@/components/reports/OwnReportList';
import { ReceivedReportList } from '@/components/reports/ReceivedReportList';
import { useStartReport } from '@/components/reports/useStartReport';
import { SearchButton } from '@/components/search/SearchButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ReportFilterSheet } from '@/modals/reports/ReportFilterSheet';
import type { ScreenProps } from '@/navigation/types';
import { type ReportFilter, useUnreadReports } from '@/services/reports/reading';

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation('reports');
  const { authorId, box = authorId ? 'received' : 'mine' } = route.params ?? {};
  const [filter, setFilter] = useState<ReportFilter>({ authorId });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const unreadCount = useUnreadReports().count;
  const startReport = useStartReport();
  const isMine = box === 'mine';

  const boxAction = isMine ? (
    <IconButton icon={CalendarDays} label={t('month.title')} onPress={() => navigation.navigate('ReportMonth')} />
  ) : (
    <IconButton icon={SlidersHorizontal} label={t('filter.title')} onPress={() => setIsFilterOpen(true)} />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <>
              {boxAction}
              <SearchButton scope="report" />
            </>
          }
        />
      }
      toolbar={
        <SegmentedControl
          options={[
            { value: 'mine', label: t('boxes.mine') },
            { value: 'received', label: t('boxes.received'), count: unreadCount },
          ]}
          value={box}
          onChange={(newBox) => navigation.setParams({ box: newBox })}
        />
      }
      floatingButton={isMine ? { label: t('mine.new'), onPress: startReport } : undefined}
    >
      {isMine ? <OwnReportList /> : <ReceivedReportList filter={filter} onFilterChange={setFilter} />}
      <ReportFilterSheet
        filter={filter}
        onChange={setFilter}
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      />
    </ScreenFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/lib/calendarDate';
import { formatFullDate } from '@/lib/formatDate';
import type { DayState } from '@/lib/reports/reportDays';
import { showActionSheet } from '@/modals/showActionSheet';
import { useSetDayOff } from '@/services/reports/reportDays';

/** Returns a function that opens or starts a day's report. A day off or a future day gets a menu instead. */
export function useOpenReportDay(): (day: DayState) => void {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const setDayOff = useSetDayOff();

  return ({ date, status, reportId }) => {
    if (reportId) return navigation.navigate(status === 'draft' ? 'ReportEditor' : 'ReportDetail', { reportId });
    const canWrite = date <= getToday();
    const startReport = (): void => navigation.navigate('ReportEditor', { date });
    if (canWrite && status !== 'dayOff') return startReport();
    showActionSheet({
      title: formatFullDate(date),
      actions: [
        canWrite && { label: t('today.write'), icon: Pencil, onPress: startReport },
        status === 'dayOff'
          ? { label: t('dayOff.remove'), icon: Undo2, onPress: () => setDayOff(date, false) }
          : { label: t('dayOff.mark'), icon: TreePalm, onPress: () => setDayOff(date, true) },
      ],
    });
  };
}

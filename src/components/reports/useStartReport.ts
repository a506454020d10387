import { useNavigation } from '@react-navigation/native';

import { useCurrentReportDay } from '@/services/reports/reportDays';

/** Returns a function that starts the current daily report, or an ad-hoc one when that exists. */
export function useStartReport(): () => void {
  const navigation = useNavigation();
  const day = useCurrentReportDay();
  return () => navigation.navigate('ReportEditor', day?.reportId ? { type: 'adhoc' } : { date: day?.date });
}

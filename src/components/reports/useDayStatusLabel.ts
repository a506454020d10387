import { useTranslation } from 'react-i18next';

import type { DayStatus } from '@/lib/reports/reportDays';
import { useIsOnline } from '@/services/network';
import { useReportOverview } from '@/services/reports/reportDays';

/** Says how far the current day's report is. Returns null when that is unknown because the days failed to load. */
export function useDayStatusLabel(status: DayStatus = 'free'): string | null {
  const { t } = useTranslation(['reports', 'common']);
  const isOnline = useIsOnline();
  const hasDays = useReportOverview().data !== undefined;
  if (status === 'due' || status === 'free') return hasDays ? t('today.notStarted') : null;
  return status === 'sending' && !isOnline ? t('common:status.waiting') : t(`days.${status}`);
}

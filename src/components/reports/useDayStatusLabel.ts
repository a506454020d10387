import { useTranslation } from 'react-i18next';

import type { DayStatus } from '@/lib/reports/reportDays';
import { useIsOnline } from '@/services/network';

/** Says how far the current day's report is. */
export function useDayStatusLabel(status: DayStatus = 'free'): string {
  const { t } = useTranslation(['reports', 'common']);
  const isOnline = useIsOnline();
  if (status === 'due' || status === 'free') return t('today.notStarted');
  return status === 'sending' && !isOnline ? t('common:status.waiting') : t(`days.${status}`);
}

import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/home/SummaryCard';
import { getToday } from '@/lib/calendarDate';
import { useCurrentReportDay } from '@/services/reports/reportDays';

import { useDayStatusLabel } from './useDayStatusLabel';
import { useOpenReportDay } from './useOpenReportDay';

/** Home's card, which opens the current day's report directly. */
export function ReportSummaryCard(): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const day = useCurrentReportDay();
  const statusLabel = useDayStatusLabel(day?.status);
  const openDay = useOpenReportDay();
  return (
    <SummaryCard
      icon={day?.status === 'submitted' ? FileCheck : FilePenLine}
      tone="blue"
      label={t(day && day.date < getToday() ? 'today.yesterdayTitle' : 'today.title')}
      value={day && (statusLabel ?? '–')}
      onPress={() => (day ? openDay(day) : navigation.navigate('Reports'))}
    />
  );
}

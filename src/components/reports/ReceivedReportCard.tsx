import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '@/api/generated/types.gen';
import { FeedCard } from '@/components/FeedCard';
import { toCalendarDate } from '@/lib/calendarDate';
import { formatShortDate, formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

type Props = { report: ReportSummary };

export const ReceivedReportCard = memo(function ReceivedReportCard({ report }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const submittedAt = report.submittedAt ?? report.createdAt;
  const timeText =
    toCalendarDate(submittedAt) === report.date
      ? formatTime(submittedAt)
      : t('sentAt', { date: formatShortDate(submittedAt) });
  const mediaCount = report.photoCount + report.videoCount;
  return (
    <FeedCard
      item={report}
      details={joinDetails(t(`types.${report.type}`), timeText, report.editedAt && t('edited'))}
      isUnread={report.isUnread}
      mediaCount={mediaCount}
      fileCount={report.attachmentCount - mediaCount}
      commentCount={report.commentCount}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    />
  );
});

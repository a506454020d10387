import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon, type IconComponent } from '@/components/Icon';
import { ThumbnailRow } from '@/components/media/ThumbnailRow';
import { Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import { toCalendarDate } from '@/lib/calendarDate';
import { formatShortDate, formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

function CountLabel({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={14} />
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
    </View>
  );
}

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
  const fileCount = report.attachmentCount - mediaCount;
  return (
    <Card padding="row" className="gap-2" onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}>
      <View className="flex-row items-center gap-3">
        <Avatar member={report.author} size={36} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {report.author.name}
          </Text>
          <Text variant="secondary" color="foreground-muted" numberOfLines={1}>
            {joinDetails(t(`types.${report.type}`), timeText, report.editedAt && t('edited'))}
          </Text>
        </View>
        {report.isUnread && <UnreadDot />}
      </View>
      <View>
        <Text weight="semibold" numberOfLines={2}>
          {report.title}
        </Text>
        {report.preview ? (
          <Text variant="secondary" color="foreground-secondary" numberOfLines={2}>
            {report.preview}
          </Text>
        ) : null}
      </View>
      <ThumbnailRow attachments={report.thumbnails} mediaCount={mediaCount} />
      {(fileCount > 0 || report.commentCount > 0) && (
        <View className="flex-row gap-3">
          {fileCount > 0 && <CountLabel icon={Paperclip} label={t('counts.files', { count: fileCount })} />}
          {report.commentCount > 0 && (
            <CountLabel icon={MessageSquare} label={t('counts.comments', { count: report.commentCount })} />
          )}
        </View>
      )}
    </Card>
  );
});

import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ReportView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { toCalendarDate } from '@/lib/calendarDate';
import { formatDateTime, formatMediumDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { openMemberCard } from '@/navigation/openItem';
import { useIsLargeText } from '@/theme/useIsLargeText';

type Props = { report: ReportView };

export function ReportByline({ report }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const submittedAt = report.submittedAt ?? report.createdAt;
  const isForAnotherDay = toCalendarDate(submittedAt) !== report.date;
  return (
    <View className={isLargeText ? '' : 'flex-row items-center gap-2'}>
      <Pressable
        role="button"
        onPress={() => openMemberCard(report.authorId)}
        className={`min-h-11 flex-row items-center gap-3 active:opacity-60 ${isLargeText ? '' : 'flex-1'}`}
      >
        <Avatar member={report.author} />
        <View className="flex-1">
          <Text weight="semibold">{report.author.name}</Text>
          <Text variant="secondary" color="foreground-muted">
            {joinDetails(
              report.departmentName,
              formatDateTime(submittedAt),
              isForAnotherDay && t('detail.forDate', { date: formatMediumDate(report.date) }),
            )}
          </Text>
        </View>
      </Pressable>
      {report.editedAt ? (
        <Pressable
          role="button"
          aria-label={`${t('edited')}, ${t('versions.title')}`}
          onPress={() => navigation.navigate('ReportVersions', { reportId: report.id })}
          className="min-h-11 items-start justify-center active:opacity-60"
        >
          <Badge label={t('edited')} icon={History} />
        </Pressable>
      ) : null}
    </View>
  );
}

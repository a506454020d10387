import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/formatText';
import { useUnreadReports } from '@/services/reports/reading';
import { useCurrentReportDay, useReportOverview } from '@/services/reports/reportDays';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useOpenReportDay } from './useOpenReportDay';
import { useStartReport } from './useStartReport';

export function ReportsWorkCard(): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const unreadCount = useUnreadReports().count;
  const draftCount = useReportOverview().data?.draftCount ?? 0;
  const day = useCurrentReportDay();
  const openDay = useOpenReportDay();
  const startReport = useStartReport();
  const isLargeText = useIsLargeText();
  const summary = joinDetails(
    unreadCount > 0 && t('work.unread', { count: unreadCount }),
    draftCount > 0 && t('work.drafts', { count: draftCount }),
  );
  return (
    <Card padding="none" className={isLargeText ? '' : 'flex-row items-center'}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Reports', { box: unreadCount > 0 ? 'received' : 'mine' })}
        className={`flex-row items-center gap-3 p-3.5 pe-2 active:opacity-60 ${isLargeText ? '' : 'flex-1'}`}
      >
        <IconTile icon={FileText} size={48} />
        <View className="flex-1">
          <Text variant="header">{t('title')}</Text>
          <Text variant="secondary" color="foreground-muted">
            {summary || t('work.idle')}
          </Text>
        </View>
      </Pressable>
      <Button
        label={t('work.write')}
        icon={Pencil}
        size="small"
        onPress={day?.status === 'draft' ? () => openDay(day) : startReport}
        className={isLargeText ? 'mx-3.5 mb-3.5' : 'me-3.5'}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { formatNames } from '@/lib/directory/formatNames';
import { formatFullDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { LocalReport } from '@/lib/reports/localReport';
import { useMembers } from '@/services/directory';
import { useIsOnline } from '@/services/network';
import { useSendWithoutPendingFiles } from '@/services/reports/ownReports';
import { usePendingUploadCount } from '@/services/uploads';

import { ReportArticle } from './ReportArticle';

type Props = { report: LocalReport };

function DeliveryBanner({ report, onEdit }: Props & { onEdit: () => void }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const isOnline = useIsOnline();
  const sendNow = useSendWithoutPendingFiles();
  const count = usePendingUploadCount(report.content.attachments.map(({ id }) => id));
  const editAction = { label: t('detail.continueEditing'), onPress: onEdit };

  if (report.refusalMessage)
    return <Banner tone="red" icon={CircleAlert} message={report.refusalMessage} action={editAction} />;
  if (report.status === 'draft') return <Banner icon={Pencil} message={t('delivery.draft')} action={editAction} />;
  if (!isOnline) return <Banner icon={WifiOff} message={t('delivery.offline')} />;
  if (count === 0) return <Banner tone="blue" icon={ArrowUp} message={t('delivery.sending')} />;
  if (report.isSubmitted) return <Banner tone="blue" icon={ArrowUp} message={t('delivery.filesFollow', { count })} />;
  return (
    <Banner
      tone="blue"
      icon={ArrowUp}
      message={t('delivery.waitingForFiles', { count })}
      action={{ label: t('delivery.sendNow'), onPress: () => sendNow(report.id) }}
    />
  );
}

/** The author's view of a report that the server does not have in full yet. */
export function UnsentReport({ report }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const { type, date, recipientIds } = report.content;
  const recipients = useMembers(recipientIds);
  const openEditor = (): void => navigation.navigate('ReportEditor', { reportId: report.id });
  return (
    <ScreenFrame
      background="surface"
      offlineMessage={null}
      header={
        <ScreenHeader
          title={t(`typeTitles.${type}`)}
          actions={<IconButton icon={Pencil} iconSize={20} label={t('common:actions.edit')} onPress={openEditor} />}
        />
      }
    >
      <ScrollBody>
        <DeliveryBanner report={report} onEdit={openEditor} />
        <ReportArticle report={report.content}>
          <Text variant="secondary" color="foreground-muted" className="-mt-2">
            {joinDetails(
              formatFullDate(date),
              recipients.length > 0 && t('editor.toNames', { names: formatNames(recipients) }),
            )}
          </Text>
        </ReportArticle>
      </ScrollBody>
    </ScreenFrame>
  );
}

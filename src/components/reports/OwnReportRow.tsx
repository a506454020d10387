import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { LocalDraftBadge } from '@/components/LocalDraftBadge';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { getDisplayTime, type OwnReport } from '@/lib/reports/ownReports';

const TYPE_TILES = { daily: { icon: FileText, tone: 'blue' }, adhoc: { icon: Zap, tone: 'violet' } } as const;

type Props = { report: OwnReport };

function ReportBadge({ report: { status, readCount, recipientCount } }: Props): ReactNode {
  const { t } = useTranslation('reports');
  if (status !== 'submitted') return <LocalDraftBadge status={status} />;
  if (readCount === 0) return <Badge label={t('mine.notRead')} />;
  if (readCount === recipientCount) return <Badge label={t('mine.readByAll')} tone="green" />;
  return <Badge label={t('mine.readCount', { readCount, recipientCount })} />;
}

/** Compared by value, because every keystroke in an open editor rebuilds the list's items. */
export const OwnReportRow = memo(
  function OwnReportRow({ report }: Props): ReactNode {
    const { t } = useTranslation(['reports', 'sync', 'common']);
    const navigation = useNavigation();
    const { id, type, title, status, attachmentCount, photoCount, videoCount, commentCount } = report;
    const fileCount = attachmentCount - photoCount - videoCount;
    const countTexts = [
      photoCount > 0 && t('counts.photos', { count: photoCount }),
      videoCount > 0 && t('counts.videos', { count: videoCount }),
      fileCount > 0 && t('common:counts.files', { count: fileCount }),
    ].filter(Boolean);
    return (
      <ListRow
        leading={<IconTile {...TYPE_TILES[type]} />}
        title={title || t('sync:untitled')}
        titleLines={2}
        subtitle={joinDetails(
          t(`types.${type}`),
          commentCount > 0 ? t('common:counts.comments', { count: commentCount }) : countTexts.join(', '),
        )}
        meta={formatListTime(getDisplayTime(report))}
        status={<ReportBadge report={report} />}
        onPress={() =>
          navigation.navigate(status === 'draft' || status === 'refused' ? 'ReportEditor' : 'ReportDetail', {
            reportId: id,
          })
        }
      />
    );
  },
  (previous, next) => shallow(previous.report, next.report),
);

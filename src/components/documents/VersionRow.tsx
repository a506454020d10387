import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentVersionView, DocumentView } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { AttachmentThumbnail } from '@/components/media/AttachmentThumbnail';
import { Text } from '@/components/Text';
import { formatVersion } from '@/lib/documents/documentText';
import { addLineBreakOpportunities } from '@/lib/documents/entryNames';
import { formatDateTime } from '@/lib/formatDate';
import { formatFileSize } from '@/lib/formatNumber';
import { joinDetails } from '@/lib/formatText';
import { showActionSheet } from '@/modals/showActionSheet';
import { useRestoreVersion } from '@/services/documentWrites';

import { RowMenuButton } from './RowMenuButton';
import { useFileActions } from './useFileActions';

type Props = { document: DocumentView | undefined; version: DocumentVersionView; isLatest: boolean };

export const VersionRow = memo(function VersionRow({ document, version, isLatest }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { file, uploader, restoredFromVersion } = version;
  const fileActions = useFileActions(file);
  const restoreVersion = useRestoreVersion();
  const title = formatVersion(version.version);
  const canRestore = !isLatest && document !== undefined && !document.isReadOnly;

  function showMenu(): void {
    showActionSheet({
      title: addLineBreakOpportunities(file.name),
      subtitle: joinDetails(uploader.name, title),
      leading: <AttachmentThumbnail attachment={file} />,
      actions: [
        ...fileActions.shareActions,
        canRestore && {
          label: t('versions.restore'),
          description: t('versions.restoreHint'),
          icon: RotateCcw,
          isDisabled: restoreVersion.isPending,
          onPress: () => restoreVersion.mutate({ document, source: version }),
        },
      ],
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(uploader.name, formatFileSize(file.size))}
      subtitleLines={2}
      leading={<Avatar member={uploader} />}
      badge={isLatest && <Badge label={t('versions.latest')} tone="blue" />}
      action={<RowMenuButton name={title} fileActions={fileActions} onPress={showMenu} />}
      onPress={fileActions.openFile}
      onLongPress={showMenu}
    >
      <Text variant="caption" color="foreground-muted">
        {joinDetails(
          formatDateTime(version.createdAt),
          restoredFromVersion !== null && t('versions.restoredFrom', { version: restoredFromVersion }),
        )}
      </Text>
    </ListRow>
  );
});

import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView, FolderEntryView } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { AttachmentThumbnail } from '@/components/media/AttachmentThumbnail';
import { UnsentBadge } from '@/components/uploads/UnsentBadge';
import { describeEntry, formatVersion } from '@/lib/documents/documentText';
import { addLineBreakOpportunities } from '@/lib/documents/entryNames';
import { joinDetails } from '@/lib/formatText';
import type { Patched } from '@/lib/recordPatches';
import { showActionSheet } from '@/modals/showActionSheet';

import { RowMenuButton } from './RowMenuButton';
import { useEntryActions } from './useEntryActions';
import { useFileActions } from './useFileActions';

type Props = {
  entry: Patched<FolderEntryView>;
  file: AttachmentView;
  neighborFiles?: AttachmentView[];
  subtitle?: string;
};

export const DocumentRow = memo(function DocumentRow({ entry, file, neighborFiles, subtitle }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const fileActions = useFileActions(file, neighborFiles);
  const entryActions = useEntryActions(entry);
  const title = addLineBreakOpportunities(entry.name);
  const thumbnail = <AttachmentThumbnail attachment={file} />;

  function showMenu(): void {
    showActionSheet({
      title,
      subtitle: joinDetails(entry.updatedBy.name, formatVersion(entry.version)),
      leading: thumbnail,
      actions: [
        ...fileActions.shareActions,
        {
          label: t('versions.title'),
          icon: History,
          onPress: () => navigation.navigate('Document', { documentId: entry.id }),
        },
        ...entryActions,
      ],
    });
  }

  return (
    <ListRow
      title={title}
      titleLines={2}
      subtitle={subtitle ?? describeEntry(entry)}
      status={entry.isUnsent && <UnsentBadge />}
      leading={thumbnail}
      action={<RowMenuButton name={entry.name} fileActions={fileActions} onPress={showMenu} />}
      onPress={fileActions.openFile}
      onLongPress={showMenu}
    />
  );
});

import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FolderSort } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Breadcrumbs } from '@/components/documents/Breadcrumbs';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { FolderMenuButton } from '@/components/documents/FolderMenuButton';
import { FolderRow } from '@/components/documents/FolderRow';
import { FolderUploads } from '@/components/documents/FolderUploads';
import { PendingWriteSpinner } from '@/components/documents/PendingWriteSpinner';
import { useFolderAdditions } from '@/components/documents/useFolderAdditions';
import { useOpenFolder } from '@/components/documents/useOpenFolder';
import { IconButton } from '@/components/IconButton';
import { SearchButton } from '@/components/search/SearchButton';
import { Text } from '@/components/Text';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { ListScaffold } from '@/layout/ListScaffold';
import { getAvailableData } from '@/layout/queryState';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { describeAudience, describeContents, getFolderName, getFolderPath } from '@/lib/documents/documentText';
import type { ScreenProps } from '@/navigation/types';
import { useFolder, useFolderEntries } from '@/services/documents';
import { useQueuedFiles } from '@/services/uploads';
import { useMemberValue } from '@/services/useMemberValue';

export function FolderScreen({ route }: ScreenProps<'Folder'>): ReactNode {
  const { folderId } = route.params;
  const { t } = useTranslation('documents');
  const openFolder = useOpenFolder();
  const [sort, setSort, isSortLoaded] = useMemberValue<FolderSort>('documents.sort', 'name');
  const entries = useFolderEntries(folderId, sort, isSortLoaded);
  const files = useMemo(() => entries.data?.flatMap(({ file }) => file ?? []), [entries.data]);
  const queuedFiles = useQueuedFiles('folder', folderId);
  const folderQuery = useFolder(folderId);
  const folder = getAvailableData(folderQuery);
  const additions = useFolderAdditions(folderId, folder);
  const emptyActions = queuedFiles.length === 0 ? additions : undefined;

  const actions = folder && (
    <>
      <PendingWriteSpinner />
      <SearchButton scope="document" />
      {additions && <IconButton {...additions.upload} />}
      <FolderMenuButton folder={folder} newFolderAction={additions?.newFolder} sort={sort} onSortChange={setSort} />
    </>
  );
  const toolbar = (
    <>
      <View className="-my-2 min-h-11">
        {folder && <Breadcrumbs path={getFolderPath(folder)} currentId={folderId} onOpen={openFolder} />}
      </View>
      {folder?.isUnsent && <UnsentChangeBanner />}
      {folder?.isReadOnly && <Banner tone="gray" icon={Lock} message={t('folder.readOnly')} />}
    </>
  );
  const audience = folder && describeAudience(folder.scope, (folder.path[0] ?? folder).name);
  const audienceNote = Boolean(entries.data?.length) && (
    <Text variant="label" weight="regular" color="foreground-muted" className="text-center">
      {audience}
    </Text>
  );

  return (
    <ListScaffold
      header={<ScreenHeader title={folder ? getFolderName(folder) : t('title')} actions={actions} />}
      toolbar={toolbar}
      listHeader={queuedFiles.length > 0 && <FolderUploads files={queuedFiles} />}
      listFooter={audienceNote}
      query={{ ...entries, refetch: () => Promise.all([entries.refetch(), folderQuery.refetch()]) }}
      items={entries.data}
      getKey={({ id }) => id}
      renderItem={(entry) =>
        entry.file ? (
          <DocumentRow entry={entry} file={entry.file} neighborFiles={files} />
        ) : (
          <FolderRow entry={entry} subtitle={describeContents(entry)} />
        )
      }
      empty={{
        icon: FolderOpen,
        tone: 'amber',
        title: t('folder.emptyTitle'),
        message: audience,
        action: emptyActions?.upload,
        secondaryAction: emptyActions?.newFolder,
      }}
      errorTitle={t('folder.loadError')}
      unavailableTitle={t('folder.unavailable')}
    />
  );
}

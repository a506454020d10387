import Folder from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FolderEntryView, RootFolderView } from '@/api/generated';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { PendingWriteSpinner } from '@/components/documents/PendingWriteSpinner';
import { RootFolderRow } from '@/components/documents/RootFolderRow';
import { IconButton } from '@/components/IconButton';
import { SearchButton } from '@/components/search/SearchButton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { getRootName } from '@/lib/documents/documentText';
import { groupRootFolders } from '@/lib/documents/rootSections';
import { formatRelativeTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { Section } from '@/lib/sections';
import type { ScreenProps } from '@/navigation/types';
import { useRecentDocuments, useRootFolders } from '@/services/documents';

type Item = FolderEntryView | RootFolderView;

function renderItem(item: Item): ReactNode {
  if (!('file' in item)) return <RootFolderRow root={item} />;
  const subtitle = joinDetails(getRootName(item.scope, item.rootName), formatRelativeTime(item.updatedAt));
  return item.file && <DocumentRow entry={item} file={item.file} subtitle={subtitle} />;
}

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation('documents');
  const roots = useRootFolders();
  const recentDocuments = useRecentDocuments();
  const sections: Section<Item>[] = [
    { key: 'recent', title: t('sections.recent'), items: recentDocuments.data ?? [] },
    ...groupRootFolders(roots.data ?? []),
  ];
  const actions = (
    <>
      <PendingWriteSpinner />
      <SearchButton scope="document" />
      <IconButton icon={Trash} label={t('trash.title')} onPress={() => navigation.navigate('DocumentTrash')} />
    </>
  );
  return (
    <ListScaffold
      header={<ScreenHeader title={t('title')} actions={actions} />}
      query={roots}
      onRefresh={() => Promise.all([roots.refetch(), recentDocuments.refetch()])}
      sections={roots.data && sections}
      getKey={({ id }) => id}
      renderItem={renderItem}
      empty={{ icon: Folder, tone: 'gray', title: t('tile.empty') }}
      errorTitle={t('loadError')}
    />
  );
}

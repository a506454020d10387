import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Breadcrumbs } from '@/components/documents/Breadcrumbs';
import { DocumentFooter } from '@/components/documents/DocumentFooter';
import { DocumentMenuButton } from '@/components/documents/DocumentMenuButton';
import { DocumentSummary } from '@/components/documents/DocumentSummary';
import { FolderUploads } from '@/components/documents/FolderUploads';
import { PendingWriteSpinner } from '@/components/documents/PendingWriteSpinner';
import { useOpenFolder } from '@/components/documents/useOpenFolder';
import { useVersionUpload } from '@/components/documents/useVersionUpload';
import { VersionRow } from '@/components/documents/VersionRow';
import { RowsSkeleton, SummarySkeleton } from '@/components/Skeleton';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { ListScaffold } from '@/layout/ListScaffold';
import { getAvailableData } from '@/layout/queryState';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { getDocumentPath } from '@/lib/documents/documentText';
import type { ScreenProps } from '@/navigation/types';
import { useDocument, useDocumentVersions } from '@/services/documents';
import { useQueuedFiles } from '@/services/uploads';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation('documents');
  const openFolder = useOpenFolder();
  const uploadVersion = useVersionUpload();
  const versions = useDocumentVersions(documentId);
  const documentQuery = useDocument(documentId);
  const document = getAvailableData(documentQuery);
  const queuedFiles = useQueuedFiles('folder', document?.parentId).filter(({ name }) => name === document?.name);

  // An upload finds its document by folder and name, which a queued write may be about to change.
  const uploadAction =
    document && !document.isReadOnly && !document.isUnsent
      ? { label: t('versions.upload'), onPress: () => uploadVersion(document) }
      : undefined;
  const actions = document && (
    <>
      <PendingWriteSpinner />
      <DocumentMenuButton document={document} />
    </>
  );
  const toolbar = document && (
    <View className="-my-2">
      <Breadcrumbs path={getDocumentPath(document)} onOpen={openFolder} />
    </View>
  );
  const listHeader = document && (
    <>
      {document.isUnsent && <UnsentChangeBanner />}
      <DocumentSummary document={document} />
      {queuedFiles.length > 0 && <FolderUploads files={queuedFiles} />}
    </>
  );

  return (
    <ListScaffold
      header={<ScreenHeader title={t('file.title')} actions={actions} />}
      toolbar={toolbar}
      listHeader={listHeader}
      footer={document && <DocumentFooter file={document.file} />}
      query={{ ...versions, refetch: () => Promise.all([versions.refetch(), documentQuery.refetch()]) }}
      sections={[{ key: 'versions', title: t('versions.title'), action: uploadAction, items: versions.data ?? [] }]}
      getKey={({ id }) => id}
      renderItem={(version) => (
        <VersionRow document={document} version={version} isLatest={version === versions.data?.[0]} />
      )}
      empty={{ icon: History, tone: 'gray', title: t('file.unavailable') }}
      skeleton={document ? <RowsSkeleton leading="avatar" rowCount={3} /> : <SummarySkeleton leading="avatar" />}
      errorTitle={t('file.loadError')}
      unavailableTitle={t('file.unavailable')}
    />
  );
}

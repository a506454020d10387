import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachmentView, FolderEntryView, FolderLink, FolderScope } from '@/api/generated';
import { Breadcrumbs } from '@/components/documents/Breadcrumbs';
import { FolderTile } from '@/components/documents/FolderTile';
import { AttachmentThumbnail } from '@/components/media/AttachmentThumbnail';
import { RowsSkeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { useHardwareBack } from '@/components/useHardwareBack';
import { QueryFallback } from '@/layout/QueryFallback';
import { describeContents, describeEntry, getRootName } from '@/lib/documents/documentText';
import { addLineBreakOpportunities } from '@/lib/documents/entryNames';
import type { Patched } from '@/lib/recordPatches';
import { useFolderEntries, useRootFolders } from '@/services/documents';

import { SheetList } from '../SheetList';
import { SheetRow } from '../SheetRow';

export type BrowsedFolder = FolderLink & { scope: FolderScope };

type Props = {
  /** The open folder and those above it, starting with the root. Empty for the list of root folders. */
  path: BrowsedFolder[];
  onPathChange: (path: BrowsedFolder[]) => void;
  isFolderDisabled?: (folder: { id: string; isReadOnly: boolean }) => boolean;
  /** Without it, documents are listed but cannot be chosen. */
  selection?: { files: AttachmentView[]; attachedFiles: AttachmentView[]; onToggle: (file: AttachmentView) => void };
};

type ListProps<Item> = { query: UseInfiniteQueryResult<Item[]>; renderRow: (item: Item) => ReactElement };

function BrowserList<Item extends { id: string }>({ query, renderRow }: ListProps<Item>): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <SheetList
      data={query.data}
      keyExtractor={({ id }) => id}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={
        <View className="px-5">
          {query.data && <StateView icon={FolderOpen} tone="amber" title={t('folder.emptyTitle')} />}
          <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={4} />} errorTitle={t('folder.loadError')} />
        </View>
      }
    />
  );
}

function RootList({ onPathChange, isFolderDisabled }: Props): ReactNode {
  return (
    <BrowserList
      query={useRootFolders()}
      renderRow={(root) => {
        const name = getRootName(root.scope, root.name);
        return (
          <SheetRow
            label={name}
            description={describeContents(root)}
            leading={<FolderTile rootScope={root.scope} />}
            isDisabled={isFolderDisabled?.(root)}
            onPress={() => onPathChange([{ ...root, name }])}
          />
        );
      }}
    />
  );
}

function EntryList({
  folderId,
  path,
  onPathChange,
  isFolderDisabled,
  selection,
}: Props & { folderId: string }): ReactNode {
  function renderRow(entry: Patched<FolderEntryView>): ReactElement {
    const { file } = entry;
    const text = { label: addLineBreakOpportunities(entry.name), description: describeEntry(entry) };
    if (!file) {
      const openFolder = (): void => onPathChange([...path, entry]);
      return (
        <SheetRow
          {...text}
          leading={<FolderTile />}
          isDisabled={entry.isLocalOnly || isFolderDisabled?.(entry)}
          onPress={openFolder}
        />
      );
    }
    const isAttached = selection?.attachedFiles.some(({ id }) => id === file.id);
    return (
      <SheetRow
        {...text}
        role={selection ? 'checkbox' : 'button'}
        leading={<AttachmentThumbnail attachment={file} />}
        isChecked={isAttached || selection?.files.some(({ id }) => id === file.id)}
        isDisabled={!selection || isAttached}
        onPress={() => selection?.onToggle(file)}
      />
    );
  }
  return <BrowserList query={useFolderEntries(folderId, 'name')} renderRow={renderRow} />;
}

/** The folder tree, for a tall sheet. */
export function FolderBrowser(props: Props): ReactNode {
  const { path, onPathChange } = props;
  const folderId = path.at(-1)?.id ?? null;
  useHardwareBack(path.length > 0, () => onPathChange(path.slice(0, -1)));

  function openAncestor(ancestorId: string | null): void {
    onPathChange(path.slice(0, path.findIndex(({ id }) => id === ancestorId) + 1));
  }

  return (
    <>
      <View className="border-b border-border px-5">
        <Breadcrumbs path={path} currentId={folderId} onOpen={openAncestor} />
      </View>
      <View className="flex-1 pt-2">
        {folderId ? <EntryList key={folderId} folderId={folderId} {...props} /> : <RootList {...props} />}
      </View>
    </>
  );
}

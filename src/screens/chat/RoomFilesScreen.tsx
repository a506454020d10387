import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SharedFile, SharedFileFilter } from '@/api/generated';
import { AttachmentTile } from '@/components/media/AttachmentTile';
import { FileRow } from '@/components/media/FileRow';
import { useOpenViewer } from '@/components/media/useOpenViewer';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PhotoGridSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { groupByDay } from '@/lib/sections';
import type { ScreenProps } from '@/navigation/types';
import { useSharedFiles } from '@/services/chat/rooms';

const FILTERS: SharedFileFilter[] = ['media', 'documents'];
const MEDIA_COLUMN_COUNT = 3;

type FileGridRow = (SharedFile | undefined)[];

/** The last row is padded, so that its cells keep their width. */
function splitIntoRows(files: SharedFile[], columnCount: number): FileGridRow[] {
  return Array.from({ length: Math.ceil(files.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) => files[rowIndex * columnCount + columnIndex]),
  );
}

export function RoomFilesScreen({ route, navigation }: ScreenProps<'RoomFiles'>): ReactNode {
  const { t } = useTranslation('chat');
  const { roomId, filter = 'media' } = route.params;
  const query = useSharedFiles(roomId, filter);
  const openViewer = useOpenViewer();
  const files = query.data ?? [];
  const isMedia = filter === 'media';
  const sections = groupByDay(files, (file) => file.createdAt).map((section) => ({
    ...section,
    items: splitIntoRows(section.items, isMedia ? MEDIA_COLUMN_COUNT : 1),
  }));

  function renderFile({ attachment }: SharedFile): ReactNode {
    // The key keeps a recycled row from showing the download of its previous file.
    if (!isMedia) return <FileRow key={attachment.id} attachment={attachment} />;
    return (
      <View className="aspect-square">
        <AttachmentTile
          attachment={attachment}
          onPress={() =>
            openViewer(
              files.map((file) => file.attachment),
              attachment.id,
            )
          }
        />
      </View>
    );
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('files.title')} />}
      toolbar={
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`files.${value}`) }))}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      }
      query={query}
      sections={sections}
      rowStyle="plain"
      getKey={([file]) => `${file?.messageId}:${file?.attachment.id}`}
      renderItem={(row) => (
        <View className="flex-row gap-2 pb-2">
          {row.map((file, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {file && renderFile(file)}
            </View>
          ))}
        </View>
      )}
      empty={{
        icon: isMedia ? Images : Paperclip,
        title: t(`files.empty.${filter}`),
        message: t('files.emptyMessage'),
      }}
      skeleton={isMedia ? <PhotoGridSkeleton /> : undefined}
      errorTitle={t('files.loadError')}
      unavailableTitle={t('room.unavailable')}
    />
  );
}

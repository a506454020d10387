import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FolderEntryView, FolderLink, FolderView } from '@/api/generated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { describeAudience } from '@/lib/documents/documentText';

import { Sheet } from '../Sheet';
import { presentSheet, type SheetControls } from '../sheetStore';
import { type BrowsedFolder, FolderBrowser } from './FolderBrowser';

type Props = { controls: SheetControls; entry: FolderEntryView | FolderView; onChoose: (folder: FolderLink) => void };

function DestinationSheet({ controls, entry, onChoose }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const [path, setPath] = useState<BrowsedFolder[]>([]);
  const [root] = path;
  const destination = path.at(-1);
  return (
    <Sheet {...controls} size="tall" title={t('move.title')}>
      <FolderBrowser
        path={path}
        onPathChange={setPath}
        isFolderDisabled={({ id, isReadOnly }) => isReadOnly || id === entry.id}
      />
      <View className="gap-2.5 border-t border-border px-5 py-3">
        <Text variant="secondary" color="foreground-muted" className="text-center">
          {root ? describeAudience(root.scope, root.name) : t('move.hint')}
        </Text>
        <Button
          label={t('move.confirm')}
          isDisabled={!destination || destination.id === entry.parentId}
          onPress={() => destination && onChoose(destination)}
        />
      </View>
    </Sheet>
  );
}

/** Asks where to move `entry`. Resolves with `undefined` if the sheet is dismissed. */
export function pickDestinationFolder(entry: FolderEntryView | FolderView): Promise<FolderLink | undefined> {
  return presentSheet<FolderLink>((controls, finish) => (
    <DestinationSheet controls={controls} entry={entry} onChoose={finish} />
  ));
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootFolderView } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { describeContents, getRootName } from '@/lib/documents/documentText';

import { FolderTile } from './FolderTile';
import { useOpenFolder } from './useOpenFolder';

type Props = { root: RootFolderView };

export const RootFolderRow = memo(function RootFolderRow({ root }: Props): ReactNode {
  const { t } = useTranslation();
  const openFolder = useOpenFolder();
  return (
    <ListRow
      title={getRootName(root.scope, root.name)}
      subtitle={describeContents(root)}
      leading={<FolderTile rootScope={root.scope} />}
      badge={root.isReadOnly && <Badge label={t('status.closed')} />}
      hasChevron
      onPress={() => openFolder(root.id)}
    />
  );
});

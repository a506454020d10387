import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { PendingWriteSpinner } from '@/components/documents/PendingWriteSpinner';
import { TrashRow } from '@/components/documents/TrashRow';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { useTrashedEntries } from '@/services/documents';

export function DocumentTrashScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const query = useTrashedEntries();
  return (
    <ListScaffold
      header={<ScreenHeader title={t('trash.title')} actions={<PendingWriteSpinner />} />}
      listHeader={Boolean(query.data?.length) && <Banner tone="gray" icon={Trash} message={t('trash.retention')} />}
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderItem={(entry) => <TrashRow entry={entry} />}
      empty={{ icon: Trash, tone: 'gray', title: t('trash.emptyTitle'), message: t('trash.emptyMessage') }}
      errorTitle={t('trash.loadError')}
    />
  );
}

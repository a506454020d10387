import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { useOwnershipTransfer } from '@/components/projects/useOwnershipTransfer';
import { RowsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { joinDetails } from '@/lib/formatText';
import { useProjectOwnerships } from '@/services/projects/projects';

/** Lets an admin transfer any project of the company, including those that the admin does not belong to. */
export function ProjectOwnersScreen(): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const query = useProjectOwnerships();
  const { pickNewOwner } = useOwnershipTransfer();
  return (
    <ListScaffold
      header={<ScreenHeader title={t('owners.title')} />}
      listHeader={Boolean(query.data?.length) && <Banner tone="blue" icon={Info} message={t('owners.hint')} />}
      query={query}
      items={query.data}
      getKey={(project) => project.id}
      renderItem={(project) => (
        <ListRow
          leading={<Avatar member={project.owner} />}
          title={project.name}
          subtitle={joinDetails(project.owner.name, project.status === 'closed' && t('common:status.closed'))}
          badge={project.owner.status === 'disabled' && <Badge tone="red" label={t('owners.ownerLeft')} />}
          hasChevron
          onPress={() => pickNewOwner(project)}
        />
      )}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={{
        icon: FolderKanban,
        tone: 'green',
        title: t('list.active.emptyTitle'),
        message: t('owners.emptyMessage'),
      }}
      errorTitle={t('list.loadError')}
    />
  );
}

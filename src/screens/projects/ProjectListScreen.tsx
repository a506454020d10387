import Archive from 'lucide-react-native/icons/archive';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import UserCog from 'lucide-react-native/icons/user-cog';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectStatus } from '@/api/generated/types.gen';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { useDueTaskSummary } from '@/components/projects/useDueTaskSummary';
import { SearchButton } from '@/components/search/SearchButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CardsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useProjectsWithProgress } from '@/services/projects/projects';
import { useIsAdmin } from '@/stores/session';

const PROJECT_STATUSES = ['active', 'closed'] as const;

export function ProjectListScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const [status, setStatus] = useState<ProjectStatus>('active');
  const { items, query } = useProjectsWithProgress(status);
  const dueSummary = useDueTaskSummary();
  const isAdmin = useIsAdmin();
  const isActive = status === 'active';
  const openForm = (): void => navigation.navigate('ProjectNew');

  const ownersButton = (
    <IconButton icon={UserCog} label={t('owners.title')} onPress={() => navigation.navigate('ProjectOwners')} />
  );
  return (
    <ListScaffold
      header={
        <ScreenHeader
          title={t('list.title')}
          actions={
            <>
              {isAdmin && ownersButton}
              <SearchButton scope="task" />
            </>
          }
        />
      }
      toolbar={
        <SegmentedControl
          options={PROJECT_STATUSES.map((value) => ({ value, label: t(`list.${value}.label`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      listHeader={
        isActive && (
          <Card padding="none">
            <ListRow
              leading={<IconTile icon={SquareCheckBig} tone="blue" />}
              title={t('overview.title')}
              subtitle={dueSummary ?? t('summary.unavailable')}
              hasChevron
              onPress={() => navigation.navigate('WorkOverview')}
            />
          </Card>
        )
      }
      floatingButton={{ label: t('project.new'), onPress: openForm }}
      query={query}
      items={items}
      getKey={(project) => project.id}
      renderItem={(project) => <ProjectCard project={project} />}
      rowStyle="cards"
      skeleton={<CardsSkeleton />}
      empty={{
        icon: isActive ? FolderKanban : Archive,
        tone: isActive ? 'green' : 'gray',
        title: t(`list.${status}.emptyTitle`),
        message: t(`list.${status}.emptyMessage`),
        action: isActive ? { label: t('list.start'), onPress: openForm } : undefined,
      }}
      errorTitle={t('list.loadError')}
    />
  );
}

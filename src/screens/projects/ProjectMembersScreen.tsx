import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProjectMemberRow } from '@/components/projects/ProjectMemberRow';
import { RowsSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { ListScaffold } from '@/layout/ListScaffold';
import { getAvailableData } from '@/layout/queryState';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { findMembers } from '@/lib/directory/directoryIndex';
import { pickMembers } from '@/modals/members/pickMembers';
import type { ScreenProps } from '@/navigation/types';
import { useDirectory } from '@/services/directory';
import { useProject } from '@/services/projects/projects';
import { useAddProjectMembers } from '@/services/projects/projectWrites';
import { useCurrentMember } from '@/stores/session';

export function ProjectMembersScreen({ route }: ScreenProps<'ProjectMembers'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation(['projects', 'common']);
  const projectQuery = useProject(projectId);
  const directoryQuery = useDirectory();
  const addMembers = useAddProjectMembers();
  const project = getAvailableData(projectQuery);
  const canManage = useCurrentMember().id === project?.ownerId && project.status === 'active';

  const getRank = (member: MemberView): number => (member.id === project?.ownerId ? 0 : 1);
  const members = findMembers(directoryQuery.data, project?.memberIds ?? []).sort(
    (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );

  async function pickNewMembers(): Promise<void> {
    const memberIds = await pickMembers({
      title: t('members.add'),
      confirmLabel: t('common:actions.add'),
      isRequired: true,
      excludedIds: project?.memberIds,
    });
    if (project && memberIds) addMembers.mutate({ project, memberIds });
  }

  return (
    <ListScaffold
      header={<ScreenHeader title={t('members.title')} />}
      toolbar={project?.isUnsent && <UnsentChangeBanner />}
      listHeader={
        project && (
          <Card className="gap-1">
            <Text variant="header">{project.name}</Text>
            <Text variant="secondary" color="foreground-secondary" selectable>
              {project.description || t('members.hint')}
            </Text>
            {canManage && (
              <Button
                label={t('members.add')}
                icon={UserPlus}
                variant="tinted"
                isLoading={addMembers.isPending}
                onPress={pickNewMembers}
                className="mt-2"
              />
            )}
          </Card>
        )
      }
      query={project && !directoryQuery.data ? directoryQuery : projectQuery}
      sections={[{ key: 'members', title: t('members.count', { count: members.length }), items: members }]}
      getKey={(member) => member.id}
      renderItem={(member) => project && <ProjectMemberRow project={project} member={member} canManage={canManage} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={{ icon: Users, title: t('members.loadError') }}
      errorTitle={t('members.loadError')}
      unavailableTitle={t('project.unavailable')}
    />
  );
}

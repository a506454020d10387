import { useNavigation } from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectView } from '@/api/generated/types.gen';
import { AvatarStack } from '@/components/AvatarStack';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { UnsentBadge } from '@/components/uploads/UnsentBadge';
import { formatTaskProgress } from '@/lib/projects/taskRules';
import type { Patched } from '@/lib/recordPatches';
import { showLocalOnlyToast } from '@/stores/toast';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { useLineLimit } from '@/theme/useLineLimit';

import { DueBadge } from './DueBadge';
import { TaskProgressBar } from './TaskProgressBar';

type Props = { project: Patched<ProjectView> };

export const ProjectCard = memo(function ProjectCard({ project }: Props): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const nameLineLimit = useLineLimit(2);
  const isClosed = project.status === 'closed';
  return (
    <Card
      padding="row"
      className="gap-3"
      onPress={
        project.isLocalOnly ? showLocalOnlyToast : () => navigation.navigate('ProjectDetail', { projectId: project.id })
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={FolderKanban} tone={isClosed ? 'gray' : 'green'} />
        <View className="flex-1 items-start">
          <Text variant="header" numberOfLines={nameLineLimit}>
            {project.name}
          </Text>
          <Text variant="secondary" color="foreground-muted">
            {formatTaskProgress(project.taskCounts)}
          </Text>
          {project.isUnsent && isLargeText && <UnsentBadge />}
        </View>
        {project.isUnsent && !isLargeText && <UnsentBadge />}
      </View>
      <TaskProgressBar counts={project.taskCounts} />
      <View className="-mb-0.5 flex-row flex-wrap items-center justify-between gap-2">
        <AvatarStack members={project.firstMembers} totalCount={project.memberIds.length} />
        {isClosed ? (
          <StatusBadge status="closed" />
        ) : (
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="foreground-muted">
              {t(project.nextDue ? 'due.next' : 'due.nothing')}
            </Text>
            {project.nextDue ? <DueBadge due={project.nextDue} /> : null}
          </View>
        )}
      </View>
    </Card>
  );
});

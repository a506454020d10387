import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectView } from '@/api/generated/types.gen';
import { AvatarStack } from '@/components/AvatarStack';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { joinDetails } from '@/lib/formatText';
import { formatTaskProgress } from '@/lib/projects/taskRules';
import type { Patched } from '@/lib/recordPatches';
import { useSetProjectStatus } from '@/services/projects/projectWrites';
import { useCurrentMember } from '@/stores/session';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { TaskProgressBar } from './TaskProgressBar';

type Props = { project: Patched<ProjectView> };

export function ProjectSummary({ project }: Props): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const setStatus = useSetProjectStatus(project);
  const isLargeText = useIsLargeText();
  const isOwner = useCurrentMember().id === project.ownerId;
  const reopenAction = { label: t('project.reopenShort'), onPress: () => setStatus.mutate('active') };
  return (
    <>
      {project.isUnsent && <UnsentChangeBanner />}
      {project.status === 'closed' && (
        <Banner tone="gray" icon={Lock} message={t('project.readOnly')} action={isOwner ? reopenAction : undefined} />
      )}
      <Card className="gap-2.5" onPress={() => navigation.navigate('ProjectMembers', { projectId: project.id })}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="header">{formatTaskProgress(project.taskCounts)}</Text>
            <Text variant="secondary" color="foreground-muted">
              {joinDetails(
                t('project.ownerName', { name: project.owner.name }),
                t('members.count', { count: project.memberIds.length }),
              )}
            </Text>
          </View>
          {!isLargeText && <AvatarStack members={project.firstMembers} />}
        </View>
        <TaskProgressBar counts={project.taskCounts} />
      </Card>
    </>
  );
}

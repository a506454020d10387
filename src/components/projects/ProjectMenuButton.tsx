import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useLeaveProject, useSetProjectStatus } from '@/services/projects/projectWrites';
import { useCurrentMember, useIsAdmin } from '@/stores/session';

import { useOwnershipTransfer } from './useOwnershipTransfer';

type Props = { project: ProjectView };

export function ProjectMenuButton({ project }: Props): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const memberId = useCurrentMember().id;
  const isAdmin = useIsAdmin();
  const setStatus = useSetProjectStatus(project);
  const leaveProject = useLeaveProject(project);
  const { pickNewOwner } = useOwnershipTransfer();
  const isOwner = memberId === project.ownerId;
  const isActive = project.status === 'active';

  async function confirmClose(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('project.closeTitle'),
      message: t('project.closeMessage'),
      confirmLabel: t('project.close'),
    });
    if (isConfirmed) setStatus.mutate('closed');
  }

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('project.leaveTitle'),
      message: t('project.leaveMessage'),
      confirmLabel: t('project.leave'),
      isDestructive: true,
    });
    if (isConfirmed) leaveProject.mutate(undefined, { onSuccess: closeScreen });
  }

  function showMenu(): void {
    const params = { projectId: project.id };
    showActionSheet({
      title: project.name,
      actions: [
        { label: t('members.title'), icon: Users, onPress: () => navigation.navigate('ProjectMembers', params) },
        isOwner &&
          isActive && {
            label: t('project.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('ProjectEdit', params),
          },
        (isOwner || isAdmin) && {
          label: t('transfer.action'),
          icon: ArrowRightLeft,
          onPress: () => pickNewOwner(project),
        },
        isOwner && isActive && { label: t('project.close'), icon: Archive, onPress: confirmClose },
        isOwner &&
          !isActive && { label: t('project.reopen'), icon: ArchiveRestore, onPress: () => setStatus.mutate('active') },
        !isOwner && isActive && { label: t('project.leave'), icon: LogOut, isDestructive: true, onPress: confirmLeave },
      ],
    });
  }

  return <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={showMenu} />;
}

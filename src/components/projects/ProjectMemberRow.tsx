import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView, ProjectView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { confirmAction } from '@/modals/confirmAction';
import { showActionSheet } from '@/modals/showActionSheet';
import { openMemberCard } from '@/navigation/openItem';
import { useRemoveProjectMember } from '@/services/projects/projectWrites';

import { useOwnershipTransfer } from './useOwnershipTransfer';

type Props = { project: ProjectView; member: MemberView; canManage: boolean };

export function ProjectMemberRow({ project, member, canManage }: Props): ReactNode {
  const { t } = useTranslation('projects');
  const removeMember = useRemoveProjectMember(project);
  const { confirmTransfer } = useOwnershipTransfer();
  const isOwner = member.id === project.ownerId;
  const isActive = member.status === 'active';
  const identity = {
    title: member.name,
    subtitle: isActive ? member.title : t('members.leftCompany'),
    leading: <Avatar member={member} />,
  };

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('members.removeTitle', { name: member.name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate(member);
  }

  function showMenu(): void {
    showActionSheet({
      ...identity,
      actions: [
        isActive && {
          label: t('transfer.makeOwner'),
          icon: ArrowRightLeft,
          onPress: () => confirmTransfer(project, member),
        },
        { label: t('members.remove'), icon: UserMinus, isDestructive: true, onPress: confirmRemoval },
      ],
    });
  }

  return (
    <ListRow
      {...identity}
      badge={isOwner && <Badge label={t('project.owner')} tone="blue" />}
      action={
        canManage &&
        !isOwner && (
          <IconButton
            icon={EllipsisVertical}
            color="foreground-muted"
            label={t('members.manage', { name: member.name })}
            onPress={showMenu}
          />
        )
      }
      onPress={() => openMemberCard(member.id)}
    />
  );
}

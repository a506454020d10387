import { useTranslation } from 'react-i18next';

import type { MemberSummary, ProjectOwnership } from '@/api/generated/types.gen';
import { findMembers } from '@/lib/directory/directoryIndex';
import { confirmAction } from '@/modals/confirmAction';
import { pickMember } from '@/modals/members/pickMembers';
import { useDirectory } from '@/services/directory';
import { useTransferProject } from '@/services/projects/projectWrites';
import { showErrorToast, showToast } from '@/stores/toast';

type OwnershipTransfer = {
  confirmTransfer: (project: ProjectOwnership, newOwner: MemberSummary) => Promise<void>;
  pickNewOwner: (project: ProjectOwnership) => Promise<void>;
};

export function useOwnershipTransfer(): OwnershipTransfer {
  const { t } = useTranslation('projects');
  const directory = useDirectory().data;
  const transferProject = useTransferProject();

  async function confirmTransfer(project: ProjectOwnership, owner: MemberSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('transfer.confirmTitle', { name: owner.name }),
      message: t('transfer.confirmMessage', { project: project.name }),
      confirmLabel: t('transfer.action'),
    });
    if (isConfirmed) transferProject({ project, owner });
  }

  async function pickNewOwner(project: ProjectOwnership): Promise<void> {
    if (!directory) return showErrorToast(t('transfer.directoryMissing'));
    const candidateIds = findMembers(directory, project.memberIds)
      .filter((member) => member.status === 'active' && member.id !== project.ownerId)
      .map((member) => member.id);
    if (candidateIds.length === 0 && project.owner.status === 'active') return showToast(t('transfer.noCandidates'));
    // A project with no active member left can go to anyone in the company.
    const allowedIds = candidateIds.length > 0 ? candidateIds : undefined;
    const ownerId = await pickMember({ title: t('transfer.pickTitle'), allowedIds });
    const newOwner = ownerId && directory.membersById.get(ownerId);
    if (newOwner) await confirmTransfer(project, newOwner);
  }

  return { confirmTransfer, pickNewOwner };
}

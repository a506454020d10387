import { useNavigation } from '@react-navigation/native';
import Network from 'lucide-react-native/icons/network';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { findDepartmentName } from '@/lib/directory/directoryIndex';
import { pickDepartment } from '@/modals/admin/pickDepartment';
import { confirmAction } from '@/modals/confirmAction';
import { pickOption } from '@/modals/pickOption';
import type { RootNavigation } from '@/navigation/types';
import { useUpdateMember } from '@/services/admin/organization';
import { useDirectory } from '@/services/directory';
import { useCurrentMember } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { buildRoleOptions } from './roleOptions';

type Props = { member: MemberView };

export function MemberAssignmentRows({ member }: Props): ReactNode {
  const { t } = useTranslation(['admin', 'organization']);
  const navigation = useNavigation<RootNavigation>();
  const directory = useDirectory().data;
  const update = useUpdateMember(member.id);
  const isOwnAccount = useCurrentMember().id === member.id;
  const departmentLabel = t('organization:fields.department');
  const noneLabel = t('organization:noDepartment');

  async function changeDepartment(): Promise<void> {
    if (!directory) return;
    const deptId = await pickDepartment({ title: departmentLabel, directory, value: member.deptId, noneLabel });
    if (deptId === undefined || deptId === member.deptId) return;
    update.mutate({ deptId }, { onSuccess: () => showToast(t('members.moved')) });
  }

  function confirmOwnDemotion(): Promise<boolean> {
    return confirmAction({
      title: t('roles.demoteSelfTitle'),
      message: t('roles.demoteSelfMessage'),
      confirmLabel: t('roles.demoteSelf'),
      isDestructive: true,
    });
  }

  function finishRoleChange(): void {
    showToast(t('roles.changed'));
    if (isOwnAccount) navigation.popToTop();
  }

  async function changeRole(): Promise<void> {
    const role = await pickOption({ title: t('roles.title'), options: buildRoleOptions(), value: member.role });
    if (!role || role === member.role) return;
    if (!isOwnAccount || (await confirmOwnDemotion())) update.mutate({ role }, { onSuccess: finishRoleChange });
  }

  return (
    <RowGroup>
      <SelectRow
        icon={Network}
        tone="green"
        label={departmentLabel}
        value={findDepartmentName(directory, member.id) ?? noneLabel}
        onPress={changeDepartment}
      />
      <SelectRow
        icon={ShieldCheck}
        label={t('roles.title')}
        value={t(`roles.${member.role}.name`)}
        onPress={changeRole}
      />
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { DepartmentNode, DirectoryIndex } from '@/lib/directory/directoryIndex';
import { hasSiblingNamed } from '@/lib/organization/departmentTree';
import { MAX_NAME_LENGTH } from '@/lib/organization/formSchemas';
import { pickDepartment } from '@/modals/admin/pickDepartment';
import { confirmAction } from '@/modals/confirmAction';
import { promptText } from '@/modals/promptText';
import { showActionSheet } from '@/modals/showActionSheet';
import { useAddDepartment, useChangeDepartment, useRemoveDepartment } from '@/services/admin/organization';
import { showErrorToast, showToast } from '@/stores/toast';

type DepartmentActions = {
  promptNewDepartment: (parent?: DepartmentNode) => Promise<void>;
  showDepartmentMenu: (department: DepartmentNode) => void;
};

export function useDepartmentActions(directory: DirectoryIndex | undefined): DepartmentActions {
  const { t } = useTranslation(['admin', 'organization', 'common']);
  const navigation = useNavigation();
  const addition = useAddDepartment();
  const change = useChangeDepartment();
  const removal = useRemoveDepartment();

  function promptName(
    title: string,
    department: Pick<DepartmentNode, 'id' | 'parentId' | 'name'>,
  ): Promise<string | undefined> {
    return promptText({
      title,
      label: t('departments.name'),
      initialValue: department.name,
      maxLength: MAX_NAME_LENGTH,
      validate: (name) =>
        directory && hasSiblingNamed(directory, department, name) ? t('departments.nameTaken') : undefined,
    });
  }

  async function promptNewDepartment(parent?: DepartmentNode): Promise<void> {
    const department = { id: randomUUID(), parentId: parent?.id ?? null, name: '' };
    const name = await promptName(
      parent ? t('departments.addTo', { name: parent.name }) : t('departments.add'),
      department,
    );
    if (name) addition.mutate({ ...department, name }, { onSuccess: () => showToast(t('departments.added')) });
  }

  async function promptRename(department: DepartmentNode): Promise<void> {
    const name = await promptName(t('common:actions.rename'), department);
    if (name) change.mutate({ id: department.id, name });
  }

  async function pickNewParent({ id, name, parentId: value }: DepartmentNode): Promise<void> {
    if (!directory) return;
    const title = t('departments.moveTitle', { name });
    const parentId = await pickDepartment({
      title,
      directory,
      value,
      excludedId: id,
      noneLabel: t('departments.topLevel'),
    });
    if (parentId === undefined || parentId === value) return;
    change.mutate({ id, parentId }, { onSuccess: () => showToast(t('departments.moved')) });
  }

  async function confirmRemoval({ id, name, members, children }: DepartmentNode): Promise<void> {
    if (members.length > 0 || children.length > 0) return showErrorToast(t('departments.inUse'));
    const isConfirmed = await confirmAction({
      title: t('departments.deleteTitle', { name }),
      message: t('departments.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(id, { onSuccess: () => showToast(t('departments.deleted')) });
  }

  function showDepartmentMenu(department: DepartmentNode): void {
    showActionSheet({
      title: department.name,
      subtitle: t('organization:memberCount', { count: department.members.length }),
      actions: [
        {
          label: t('departments.viewMembers'),
          icon: Users,
          onPress: () => navigation.navigate('DepartmentMembers', { departmentId: department.id }),
        },
        { label: t('departments.addChild'), icon: Plus, onPress: () => promptNewDepartment(department) },
        { label: t('common:actions.rename'), icon: Pencil, onPress: () => promptRename(department) },
        { label: t('departments.move'), icon: CornerDownRight, onPress: () => pickNewParent(department) },
        {
          label: t('common:actions.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmRemoval(department),
        },
      ],
    });
  }

  return { promptNewDepartment, showDepartmentMenu };
}

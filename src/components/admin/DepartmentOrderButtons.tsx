import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { DepartmentNode, DirectoryIndex } from '@/lib/directory/directoryIndex';
import { listChildDepartments } from '@/lib/organization/departmentTree';

type Props = {
  directory: DirectoryIndex;
  department: DepartmentNode;
  isDisabled: boolean;
  /** Receives the department's new index among its siblings. */
  onMove: (index: number) => void;
};

export function DepartmentOrderButtons({ directory, department, isDisabled, onMove }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const siblings = listChildDepartments(directory, department.parentId);
  const index = siblings.indexOf(department);
  return (
    <>
      <IconButton
        icon={ArrowUp}
        iconSize={20}
        color="link"
        label={t('departments.moveUp', { name: department.name })}
        isDisabled={isDisabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        iconSize={20}
        color="link"
        label={t('departments.moveDown', { name: department.name })}
        isDisabled={isDisabled || index === siblings.length - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}

import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Network from 'lucide-react-native/icons/network';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDepartmentActions } from '@/components/admin/useDepartmentActions';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getTreeIndent } from '@/components/organization/treeIndent';
import { ReorderButtons } from '@/components/ReorderButtons';
import { useHardwareBack } from '@/components/useHardwareBack';
import { HeaderButton } from '@/layout/HeaderButton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { type DepartmentNode, flattenDepartments } from '@/lib/directory/directoryIndex';
import { listChildDepartments } from '@/lib/organization/departmentTree';
import { useChangeDepartment } from '@/services/admin/organization';
import { useDirectory } from '@/services/directory';

export function AdminDepartmentsScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'organization', 'common']);
  const [isReordering, setIsReordering] = useState(false);
  const query = useDirectory();
  const directory = query.data;
  const rows = flattenDepartments(directory?.rootDepartments ?? []);
  const { promptNewDepartment, showDepartmentMenu } = useDepartmentActions(directory);
  const reorder = useChangeDepartment();
  const stopReordering = (): void => setIsReordering(false);
  useHardwareBack(isReordering, stopReordering);

  function renderRow({ department, depth }: { department: DepartmentNode; depth: number }): ReactNode {
    const rowProps = {
      title: department.name,
      titleLines: 2,
      subtitle: t('organization:memberCount', { count: department.members.length }),
      leading: (
        <View style={{ paddingStart: getTreeIndent(depth) }}>
          <IconTile icon={Users} tone={depth === 0 ? 'green' : 'gray'} size={32} />
        </View>
      ),
    };
    if (!isReordering || !directory) {
      return (
        <ListRow
          {...rowProps}
          trailing={<Icon icon={EllipsisVertical} />}
          onPress={() => showDepartmentMenu(department)}
        />
      );
    }
    const siblings = listChildDepartments(directory, department.parentId);
    return (
      <ListRow
        {...rowProps}
        action={
          <ReorderButtons
            name={department.name}
            index={siblings.indexOf(department)}
            itemCount={siblings.length}
            // An index is meaningful only in the order that the server has.
            isDisabled={reorder.isPending || query.fetchStatus === 'fetching'}
            onMove={(sort) => reorder.mutate({ id: department.id, sort })}
          />
        }
      />
    );
  }

  const reorderButton = isReordering ? (
    <HeaderButton label={t('common:actions.done')} onPress={stopReordering} />
  ) : (
    rows.length > 1 && (
      <IconButton icon={ArrowUpDown} label={t('departments.reorder')} onPress={() => setIsReordering(true)} />
    )
  );

  return (
    <ListScaffold
      header={<ScreenHeader title={t('organization:departments')} actions={reorderButton} />}
      floatingButton={
        directory && !isReordering ? { label: t('departments.add'), onPress: () => promptNewDepartment() } : undefined
      }
      query={query}
      items={rows}
      getKey={({ department }) => department.id}
      renderItem={renderRow}
      empty={{
        icon: Network,
        tone: 'green',
        title: t('departments.emptyTitle'),
        message: t('departments.emptyMessage'),
      }}
      errorTitle={t('organization:loadError')}
    />
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { type DepartmentNode, type DirectoryIndex, getDepartmentPath } from '@/lib/directory/directoryIndex';
import { searchByName, searchMembers } from '@/lib/directory/searchDirectory';
import { toggleIds } from '@/lib/idLists';
import { listVisibleDepartments, type TreeRow } from '@/lib/organization/departmentTree';
import type { Section } from '@/lib/sections';
import { useMemberValue } from '@/services/useMemberValue';
import { useCurrentMember } from '@/stores/session';

export type ChartItem = { key: string } & (
  | { type: 'company'; memberCount: number }
  | ({ type: 'treeRow' } & TreeRow)
  | { type: 'departmentMatch'; department: DepartmentNode }
  | { type: 'member'; member: MemberView }
);

type ChartSections = { sections: Section<ChartItem>[]; toggleDepartment: (departmentId: string) => void };

const toMemberItem = (member: MemberView): ChartItem => ({ type: 'member', key: member.id, member });
const toTreeItem = (row: TreeRow): ChartItem => ({ type: 'treeRow', key: row.department.id, ...row });
const toMatchItem = (department: DepartmentNode): ChartItem => ({
  type: 'departmentMatch',
  key: department.id,
  department,
});

/** The tree and the member's own colleagues, or what matches `searchText`. */
export function useChartSections(directory: DirectoryIndex | undefined, searchText: string): ChartSections {
  const { t } = useTranslation('organization');
  const ownDepartmentId = useCurrentMember().deptId;
  const [storedExpandedIds, setExpandedIds] = useMemberValue<string[] | null>('organization.expandedIds', null);
  const expandedIds = useMemo(
    () => storedExpandedIds ?? (directory ? getDepartmentPath(directory, ownDepartmentId).map(({ id }) => id) : []),
    [storedExpandedIds, directory, ownDepartmentId],
  );

  const sections = useMemo((): Section<ChartItem>[] => {
    if (!directory) return [];
    const { activeMembers, departmentsById, rootDepartments } = directory;
    if (searchText) {
      const departments = searchByName([...departmentsById.values()], searchText);
      return [
        { key: 'departments', title: t('departments'), items: departments.map(toMatchItem) },
        { key: 'members', title: t('members'), items: searchMembers(activeMembers, searchText).map(toMemberItem) },
      ];
    }
    const treeItems = listVisibleDepartments(rootDepartments, expandedIds).map(toTreeItem);
    const unassignedTitle = t(rootDepartments.length > 0 ? 'noDepartment' : 'members');
    return [
      { key: 'tree', items: [{ type: 'company', key: 'company', memberCount: activeMembers.length }, ...treeItems] },
      {
        key: 'colleagues',
        title: ownDepartmentId ? t('chart.ownDepartment') : unassignedTitle,
        items: activeMembers.filter(({ deptId }) => deptId === ownDepartmentId).map(toMemberItem),
      },
    ];
  }, [directory, searchText, expandedIds, ownDepartmentId, t]);

  return { sections, toggleDepartment: (departmentId) => setExpandedIds(toggleIds(expandedIds, [departmentId])) };
}

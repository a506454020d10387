import type { MemberView } from '@/api/generated/types.gen';

import { type DepartmentNode, type DirectoryIndex, listActiveMembers } from './directoryIndex';
import { searchByName, searchMembers } from './searchDirectory';

export type MemberScope = {
  /** Offers only these members, as one list without departments. */
  allowedIds?: readonly string[];
  excludedIds?: readonly string[];
};

export type PickerRow =
  | { type: 'header'; key: 'departments' | 'members' }
  | { type: 'member'; key: string; member: MemberView }
  | { type: 'department' | 'openDepartment'; key: string; department: DepartmentNode; memberIds: string[] };

type PickerView = MemberScope & {
  query: string;
  /** The department being browsed. */
  department?: DepartmentNode;
  /** Listed first at the top level, however deep it is. */
  ownDepartmentId?: string | null;
};

function listDepartments(directory: DirectoryIndex, view: PickerView): DepartmentNode[] {
  if (view.allowedIds) return [];
  if (view.query) return searchByName([...directory.departmentsById.values()], view.query);
  if (view.department) return view.department.children;
  const ownDepartment = directory.departmentsById.get(view.ownDepartmentId ?? '');
  return [...new Set([...(ownDepartment ? [ownDepartment] : []), ...directory.rootDepartments])];
}

function listMembers(directory: DirectoryIndex, view: PickerView): MemberView[] {
  const members = listActiveMembers(directory, view.allowedIds);
  return view.query ? searchMembers(members, view.query) : (view.department?.members ?? members);
}

/** A search covers the whole organization, whichever department is open. */
export function buildPickerRows(directory: DirectoryIndex, view: PickerView): PickerRow[] {
  const excludedIds = new Set(view.excludedIds);
  const isOffered = ({ id }: MemberView): boolean => !excludedIds.has(id);

  function buildDepartmentRows(type: 'department' | 'openDepartment', departments: DepartmentNode[]): PickerRow[] {
    return departments
      .map((department) => ({
        type,
        key: department.id,
        department,
        memberIds: department.members.filter(isOffered).map(({ id }) => id),
      }))
      .filter(({ memberIds }) => memberIds.length > 0);
  }

  const openRows = buildDepartmentRows('openDepartment', view.department && !view.query ? [view.department] : []);
  const departmentRows = buildDepartmentRows('department', listDepartments(directory, view));
  const memberRows = listMembers(directory, view)
    .filter(isOffered)
    .map((member): PickerRow => ({ type: 'member', key: member.id, member }));
  if (departmentRows.length === 0 || memberRows.length === 0) return [...openRows, ...departmentRows, ...memberRows];
  return [
    ...openRows,
    { type: 'header', key: 'departments' },
    ...departmentRows,
    { type: 'header', key: 'members' },
    ...memberRows,
  ];
}

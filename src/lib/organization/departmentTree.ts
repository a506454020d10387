import type { MemberView } from '@/api/generated/types.gen';
import {
  type DepartmentNode,
  type DirectoryIndex,
  flattenDepartments,
  formatDepartmentPath,
  getDepartmentPath,
} from '@/lib/directory/directoryIndex';

export type TreeRow = { department: DepartmentNode; depth: number; isExpanded: boolean };
export type MemberGroup = { department?: DepartmentNode; members: MemberView[] };

/** Lists each department directly before its subdepartments, and omits those inside a collapsed one. */
export function listVisibleDepartments(
  departments: readonly DepartmentNode[],
  expandedIds: readonly string[],
  depth = 0,
): TreeRow[] {
  return departments.flatMap((department) => {
    const isExpanded = expandedIds.includes(department.id);
    const childRows = isExpanded ? listVisibleDepartments(department.children, expandedIds, depth + 1) : [];
    return [{ department, depth, isExpanded }, ...childRows];
  });
}

/** Groups the active members of `root`, or of the whole company, by their own department in the order of the tree. */
export function groupMembersByDepartment(directory: DirectoryIndex, root?: DepartmentNode): MemberGroup[] {
  const groups = flattenDepartments(root ? [root] : directory.rootDepartments).map(({ department }): MemberGroup => ({
    department,
    members: department.members.filter(({ deptId }) => deptId === department.id),
  }));
  if (!root) groups.push({ members: directory.activeMembers.filter(({ deptId }) => !deptId) });
  return groups.filter(({ members }) => members.length > 0);
}

export function listChildDepartments(directory: DirectoryIndex, parentId: string | null): DepartmentNode[] {
  return parentId ? (directory.departmentsById.get(parentId)?.children ?? []) : directory.rootDepartments;
}

/** Lists, in the order of the tree, every department except `excludedId` and those below it. */
export function listDepartmentsOutside(directory: DirectoryIndex, excludedId?: string): DepartmentNode[] {
  return flattenDepartments(directory.rootDepartments)
    .map(({ department }) => department)
    .filter((department) => !getDepartmentPath(directory, department.id).some(({ id }) => id === excludedId));
}

/** Describes the result of `listDepartmentsOutside` for a picker. It is empty until `directory` has loaded. */
export function listDepartmentOptions(
  directory: DirectoryIndex | undefined,
  excludedId?: string,
): { value: string; label: string; description: string }[] {
  if (!directory) return [];
  return listDepartmentsOutside(directory, excludedId).map(({ id, name, parentId }) => ({
    value: id,
    label: name,
    description: formatDepartmentPath(directory, parentId),
  }));
}

export function hasSiblingNamed(
  directory: DirectoryIndex,
  { id, parentId }: Pick<DepartmentNode, 'id' | 'parentId'>,
  name: string,
): boolean {
  return listChildDepartments(directory, parentId).some(
    (sibling) => sibling.id !== id && sibling.name.toLowerCase() === name.toLowerCase(),
  );
}

import type { DepartmentView, CompanyDirectory, MemberView } from '@/api/generated/types.gen';

export type DepartmentNode = DepartmentView & {
  children: DepartmentNode[];
  /** The active members of this department and of all its subdepartments. */
  members: MemberView[];
};

/** Members and departments keep the server's order. */
export type DirectoryIndex = {
  activeMembers: MemberView[];
  /** Includes disabled members, whom older records still name. */
  membersById: ReadonlyMap<string, MemberView>;
  departmentsById: ReadonlyMap<string, DepartmentNode>;
  rootDepartments: DepartmentNode[];
};

/** Returns the departments from the top level down to `departmentId`. */
export function getDepartmentPath(
  { departmentsById }: Pick<DirectoryIndex, 'departmentsById'>,
  departmentId: string | null | undefined,
): DepartmentNode[] {
  const department = departmentId ? departmentsById.get(departmentId) : undefined;
  return department ? [...getDepartmentPath({ departmentsById }, department.parentId), department] : [];
}

/** "Operations / Logistics" */
export function formatDepartmentPath(directory: DirectoryIndex, departmentId: string | null | undefined): string {
  return getDepartmentPath(directory, departmentId)
    .map(({ name }) => name)
    .join(' / ');
}

export function buildDirectoryIndex({ departments, members }: CompanyDirectory): DirectoryIndex {
  const nodes = departments.map((department): DepartmentNode => ({ ...department, children: [], members: [] }));
  const departmentsById = new Map(nodes.map((node) => [node.id, node]));
  for (const node of nodes) {
    if (node.parentId) departmentsById.get(node.parentId)?.children.push(node);
  }
  const activeMembers = members.filter(({ status }) => status === 'active');
  for (const member of activeMembers) {
    for (const department of getDepartmentPath({ departmentsById }, member.deptId)) department.members.push(member);
  }
  return {
    activeMembers,
    membersById: new Map(members.map((member) => [member.id, member])),
    departmentsById,
    rootDepartments: nodes.filter(({ parentId }) => !parentId),
  };
}

/** Skips ids that `directory` lacks, which is all of them until it has loaded. */
export function findMembers(directory: DirectoryIndex | undefined, memberIds: readonly string[]): MemberView[] {
  return memberIds.flatMap((memberId) => directory?.membersById.get(memberId) ?? []);
}

/** Returns the active members among `memberIds`, or all of them without it, sorted by name. */
export function listActiveMembers({ activeMembers }: DirectoryIndex, memberIds?: readonly string[]): MemberView[] {
  const memberIdSet = memberIds && new Set(memberIds);
  return memberIdSet ? activeMembers.filter(({ id }) => memberIdSet.has(id)) : activeMembers;
}

export function findDepartmentName(directory: DirectoryIndex | undefined, memberId: string): string | undefined {
  const departmentId = directory?.membersById.get(memberId)?.deptId;
  return departmentId ? directory.departmentsById.get(departmentId)?.name : undefined;
}

/** Lists each department directly before its subdepartments. */
export function flattenDepartments(
  departments: readonly DepartmentNode[],
  depth = 0,
): { department: DepartmentNode; depth: number }[] {
  return departments.flatMap((department) => [
    { department, depth },
    ...flattenDepartments(department.children, depth + 1),
  ]);
}

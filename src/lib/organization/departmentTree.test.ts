import { buildDirectory, buildMember } from '@tests/directory';

import { buildDirectoryIndex } from '@/lib/directory/directoryIndex';

import {
  groupMembersByDepartment,
  hasSiblingNamed,
  listDepartmentsOutside,
  listVisibleDepartments,
} from './departmentTree';

const { departments, members } = buildDirectory();
const directory = buildDirectoryIndex({ departments, members: [...members, buildMember('zoe', 'Zoe Hart')] });

function listGroupIds(rootId = '') {
  const groups = groupMembersByDepartment(directory, directory.departmentsById.get(rootId));
  return groups.map((group) => [group.department?.id, group.members.map(({ id }) => id)]);
}

test.each([
  [[], ['operations', 'sales']],
  [['operations'], ['operations', 'logistics', 'sales']],
])('expanding %j shows %j', (expandedIds, expectedIds) => {
  const rows = listVisibleDepartments(directory.rootDepartments, expandedIds);

  expect(rows.map(({ department }) => department.id)).toEqual(expectedIds);
});

test('a department lists its own active members before those of its subdepartments', () => {
  expect(listGroupIds('operations')).toEqual([
    ['operations', ['omar']],
    ['logistics', ['member-1', 'mina']],
  ]);
});

test('the whole company ends with the members who have no department', () => {
  expect(listGroupIds().at(-1)).toEqual([undefined, ['zoe']]);
});

test('a department is offered neither itself nor its subdepartments as a parent', () => {
  expect(listDepartmentsOutside(directory, 'operations').map(({ id }) => id)).toEqual(['sales']);
});

test.each([
  ['OPERATIONS', true],
  ['Sales', false],
  ['Logistics', false],
])('renaming Sales to %s conflicts: %s', (name, isConflict) => {
  expect(hasSiblingNamed(directory, { id: 'sales', parentId: null }, name)).toBe(isConflict);
});

import { buildMember } from '@tests/directory';

import { filterMembers } from './filterMembers';

const MEMBERS = [
  buildMember('ana', 'Ana Silva', { role: 'admin', status: 'disabled' }),
  buildMember('leo', 'Leo Rossi', { loginId: 'e1001' }),
  buildMember('mina', 'Mina Kim', { role: 'admin', deptId: 'logistics' }),
];

test.each([
  ['admins', '', ['mina']],
  ['unassigned', '', ['leo']],
  ['disabled', '', ['ana']],
  ['all', 'E100', ['leo']],
  ['all', 'mina', ['mina']],
] as const)('filter %s with search text "%s" gives %j', (filter, searchText, expectedIds) => {
  expect(filterMembers(MEMBERS, filter, searchText).map(({ id }) => id)).toEqual(expectedIds);
});

import { buildRootFolder } from '@tests/documents';

import { groupRootFolders } from './rootSections';

test('separates an admin’s own departments from the others', () => {
  const roots = [true, false].map((isMember) => buildRootFolder({ scope: 'department', isMember }));

  expect(groupRootFolders(roots).map(({ title }) => title)).toEqual(['My departments', 'Other departments']);
});

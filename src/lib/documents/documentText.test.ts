import { buildDocumentEntry, buildFolder } from '@tests/documents';

import { describeContents, describeEntry, getFolderPath } from './documentText';

test.each([
  ['company', 'Company'],
  ['personal', 'My files'],
  ['project', 'Harbor Supply'],
] as const)('a path in the %s scope starts with "%s"', (scope, expectedName) => {
  expect(getFolderPath(buildFolder({ scope })).map(({ name }) => name)).toEqual([expectedName, 'Finance']);
});

test.each([
  [0, 0, 'Empty'],
  [0, 12, '12 files'],
  [2, 1, '2 folders · 1 file'],
])('%i folders and %i documents are described as "%s"', (folderCount, documentCount, expectedText) => {
  expect(describeContents({ folderCount, documentCount })).toBe(expectedText);
});

test('a document’s description names its version only after the first', () => {
  expect(describeEntry(buildDocumentEntry({ version: 1 }))).toMatch(/^2 KB · /);
  expect(describeEntry(buildDocumentEntry({ version: 3 }))).toMatch(/^Version 3 · 2 KB · /);
});

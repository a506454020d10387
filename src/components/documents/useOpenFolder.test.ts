import { countScreensAboveFolder } from './useOpenFolder';

const buildFolderRoute = (folderId: string) => ({ name: 'Folder', params: { folderId } });
const ROUTES = [{ name: 'Tabs' }, { name: 'Documents' }, buildFolderRoute('company'), buildFolderRoute('finance')];

test.each([
  ['finance', 0],
  ['company', 1],
  [null, 2],
  ['contracts', null],
])('folder %s has %s screens above it', (folderId, expectedCount) => {
  expect(countScreensAboveFolder(ROUTES, folderId)).toBe(expectedCount);
});

test('ignores a folder that is below a form in progress', () => {
  const routes = [...ROUTES, { name: 'MailCompose' }, { name: 'Document' }];

  expect(countScreensAboveFolder(routes, 'finance')).toBeNull();
});

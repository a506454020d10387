import { buildDocumentEntry, buildFolder } from '@tests/documents';

import { appendExtension, splitEntryName } from './entryNames';

test('splits a document’s name at its last dot', () => {
  expect(splitEntryName(buildDocumentEntry({ name: 'Plan v1.2.pdf' }))).toEqual({
    stem: 'Plan v1.2',
    extension: '.pdf',
  });
});

test('a folder’s name has no extension', () => {
  expect(splitEntryName(buildFolder({ name: '2027.01' }))).toEqual({ stem: '2027.01', extension: '' });
});

test('does not repeat an extension that the user typed', () => {
  expect(appendExtension('Plan.PDF', '.pdf')).toBe('Plan.PDF');
});

import { patchList, patchRecord, type QueuedPatch } from './recordPatches';

type Folder = { id: string; name: string; parentId: string };

const FINANCE: Folder = { id: 'a', name: 'Finance', parentId: 'root' };
const LEGAL: Folder = { id: 'b', name: 'Legal', parentId: 'root' };
const CREATION: QueuedPatch<Folder> = { type: 'create', record: FINANCE, isUnsent: true };
const REMOVAL: QueuedPatch<Folder> = { type: 'remove', match: { id: 'a' }, isUnsent: true };

const buildUpdate = (fields: Partial<Folder>): QueuedPatch<Folder> => ({
  type: 'update',
  match: { id: 'a' },
  fields,
  isUnsent: true,
});

test('a second update keeps the fields of the first', () => {
  const patches = [buildUpdate({ name: 'Budget' }), buildUpdate({ parentId: 'b' })];

  expect(patchRecord(FINANCE, patches)).toEqual({ id: 'a', name: 'Budget', parentId: 'b', isUnsent: true });
});

test('a record that no patch matches keeps its identity', () => {
  expect(patchList([LEGAL], [buildUpdate({ name: 'Budget' })])[0]).toBe(LEGAL);
});

test('a created record is local only until its write is acknowledged', () => {
  expect(patchList([], [CREATION])).toMatchObject([{ isLocalOnly: true }]);
  expect(patchList([], [{ ...CREATION, isUnsent: false }])).toMatchObject([{ isLocalOnly: false }]);
});

test('a created record that the server already lists is not repeated', () => {
  expect(patchList([FINANCE], [CREATION])).toEqual([FINANCE]);
});

test('a removed record leaves its list', () => {
  expect(patchList([FINANCE, LEGAL], [REMOVAL])).toEqual([LEGAL]);
});

test('a removed record stays on its own screen, marked as unsent', () => {
  expect(patchRecord(FINANCE, [REMOVAL])).toEqual({ ...FINANCE, isUnsent: true });
});

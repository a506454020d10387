import { findUnusedFileName, sanitizeFileName } from './fileNames';

test.each(['회의록.pdf', '현장 📷 100%.jpg', 'a b.docx', 'a%20b.docx'])('sanitizeFileName keeps %s', (name) => {
  expect(sanitizeFileName(name)).toBe(name);
});

test.each([
  ['../../token', '_._.._token'],
  ['..', '_.'],
  ['Q1: plan?.xlsx', 'Q1_ plan_.xlsx'],
])('sanitizeFileName makes %s one path segment', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('sanitizeFileName shortens a long Korean name and keeps its extension', () => {
  expect(sanitizeFileName(`${'가'.repeat(250)}.pdf`)).toBe(`${'가'.repeat(76)}.pdf`);
});

test('findUnusedFileName takes the first free copy number', () => {
  expect(findUnusedFileName('Plan.pdf', ['plan.PDF', 'Plan (2).pdf'])).toBe('Plan (3).pdf');
});

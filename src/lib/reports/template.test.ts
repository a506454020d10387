import { buildBulletList, getTextLines } from '@/lib/richText/html';

import { findPreviousPlan, getDefaultTemplate, insertIntoFirstSection, removeBlankSections } from './template';

const PLAN = buildBulletList(['Recount bay C']);

test.each(['Plan for tomorrow', 'Next steps', '내일 계획'])('finds the plan under %j', (heading) => {
  const reports = [{ date: '2027-01-07', body: `<h3>Done</h3><p>Aisle 7</p><h3>${heading}</h3>${PLAN}` }];

  expect(findPreviousPlan(reports, '2027-01-08')).toEqual({ date: '2027-01-07', html: PLAN });
});

test('a report for an earlier day is not offered a later plan', () => {
  expect(findPreviousPlan([{ date: '2027-01-07', body: `<h3>Plan</h3>${PLAN}` }], '2027-01-05')).toBeNull();
});

test("inserted text goes under the template's first heading", () => {
  const body = insertIntoFirstSection(getDefaultTemplate(), PLAN);

  expect(getTextLines(body)).toEqual(['Done today', 'Recount bay C', 'Plan for tomorrow', 'Blockers']);
});

test('sections that were left blank are not shown to readers', () => {
  const body = insertIntoFirstSection(getDefaultTemplate(), PLAN);

  expect(removeBlankSections(body)).toBe(`<h3>Done today</h3>${PLAN}`);
});

test('a report that consists of headings is shown in full', () => {
  const body = '<h3>Dock 3 is closed</h3><p></p>';

  expect(removeBlankSections(body)).toBe(body);
});

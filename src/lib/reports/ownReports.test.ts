import { buildLocalReport, buildReport } from '@tests/reports';

import { groupByWeek, mergeOwnReports } from './ownReports';

test('a report that exists only on the phone is listed by its date', () => {
  const summaries = [buildReport('friday'), buildReport('monday', { date: '2027-01-04' })];

  const reports = mergeOwnReports(summaries, [buildLocalReport('tuesday', 'sending', { date: '2027-01-05' })]);

  expect(reports.map(({ id }) => id)).toEqual(['friday', 'tuesday', 'monday']);
});

test("the phone's version of a draft replaces the listed one", () => {
  const reports = mergeOwnReports(
    [buildReport('draft-1', { state: 'draft' })],
    [buildLocalReport('draft-1', 'draft', { title: 'Newer' })],
  );

  expect(reports).toMatchObject([{ title: 'Newer' }]);
});

test('a draft whose deletion can still be undone is hidden', () => {
  expect(mergeOwnReports([buildReport('draft-1')], [buildLocalReport('draft-1', 'deleted')])).toEqual([]);
});

test('a Sunday belongs to the week before its Monday', () => {
  const reports = mergeOwnReports(
    [buildReport('monday', { date: '2027-01-04' }), buildReport('sunday', { date: '2027-01-03' })],
    [],
  );

  expect(groupByWeek(reports, '2027-01-08').map(({ title }) => title)).toEqual(['This week', 'Last week']);
});

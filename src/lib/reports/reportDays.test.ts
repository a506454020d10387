import { buildLocalReport, buildReportDay } from '@tests/reports';

import { type DaySources, resolveCurrentDay, resolveDay } from './reportDays';

const YESTERDAY = '2027-01-07';
const TODAY = '2027-01-08';

function buildSources(fields: Partial<DaySources> = {}): DaySources {
  return {
    serverDays: [buildReportDay(YESTERDAY), buildReportDay(TODAY)],
    localReports: [],
    queuedDaysOff: {},
    today: TODAY,
    ...fields,
  };
}

describe('resolveDay', () => {
  test.each([
    [YESTERDAY, 'missing'],
    [TODAY, 'due'],
  ])('an expected report for %s is %s', (date, expectedStatus) => {
    expect(resolveDay(date, buildSources()).status).toBe(expectedStatus);
  });

  test('without a rule, a past day is not missing', () => {
    const serverDays = [buildReportDay(YESTERDAY, { isExpected: false, dueAt: null })];

    expect(resolveDay(YESTERDAY, buildSources({ serverDays })).status).toBe('free');
  });

  test('a day off that is still queued counts at once', () => {
    expect(resolveDay(YESTERDAY, buildSources({ queuedDaysOff: { [YESTERDAY]: true } })).status).toBe('dayOff');
  });

  test('a report that waits on the phone fills its day', () => {
    const day = resolveDay(TODAY, buildSources({ localReports: [buildLocalReport('local', 'sending')] }));

    expect(day).toMatchObject({ status: 'sending', reportId: 'local' });
  });

  test.each([
    ['deleted', buildLocalReport('draft-1', 'deleted')],
    ['changed to ad-hoc', buildLocalReport('draft-1', 'draft', { type: 'adhoc' })],
    ['moved to another date', buildLocalReport('draft-1', 'draft', { date: YESTERDAY })],
  ])('a stored draft that was %s on the phone frees its day', (_change, localReport) => {
    const serverDays = [buildReportDay(TODAY, { reportId: 'draft-1', state: 'draft' })];

    expect(resolveDay(TODAY, buildSources({ serverDays, localReports: [localReport] })).status).toBe('due');
  });

  test("a refused second report does not replace the day's submitted one", () => {
    const serverDays = [buildReportDay(TODAY, { reportId: 'first', state: 'submitted' })];

    const day = resolveDay(TODAY, buildSources({ serverDays, localReports: [buildLocalReport('second', 'refused')] }));

    expect(day).toMatchObject({ status: 'submitted', reportId: 'first' });
  });
});

describe('resolveCurrentDay', () => {
  test.each([
    ['05:59', YESTERDAY],
    ['06:00', TODAY],
  ])('with yesterday missing, %s offers %s', (time, expectedDate) => {
    expect(resolveCurrentDay(new Date(`${TODAY}T${time}`), buildSources()).date).toBe(expectedDate);
  });

  test("offers today before 06:00 once yesterday's report is submitted", () => {
    const serverDays = [buildReportDay(YESTERDAY, { reportId: 'report-1', state: 'submitted' })];

    expect(resolveCurrentDay(new Date(`${TODAY}T01:00`), buildSources({ serverDays })).date).toBe(TODAY);
  });
});

import { checkDailyLimit } from './dailyLimit';

const date = '2027-01-08';
const DAILY_REPORT = { type: 'daily', date } as const;
const NOTHING_KNOWN = { serverDays: [], savedReport: undefined, duplicateId: undefined };

test('an ad-hoc report has no limit', () => {
  expect(checkDailyLimit({ type: 'adhoc', date }, NOTHING_KNOWN)).toBe('allowed');
});

test.each([
  ['the server lists the day without a report', 'allowed', { serverDays: [{ date, reportId: null }] }],
  ['the server has accepted this draft for the date', 'allowed', { savedReport: DAILY_REPORT }],
  ['the server lists another report', 'exceeded', { serverDays: [{ date, reportId: 'other' }], duplicateId: 'other' }],
  ['the day has not been loaded', 'unknown', {}],
  [
    'the server does not list the duplicate',
    'unknown',
    { serverDays: [{ date, reportId: null }], duplicateId: 'other' },
  ],
])('when %s, the result is %s', (_, expectedResult, knownReports) => {
  expect(checkDailyLimit(DAILY_REPORT, { ...NOTHING_KNOWN, ...knownReports })).toBe(expectedResult);
});

import { buildProfile } from '@tests/profile';

import { useSessionStore } from '@/stores/session';

import { addCalendarMonths, getMonthWeeks, getWeekStart, toLocalDate } from './calendarDate';

afterEach(() => useSessionStore.setState({ profile: null }));

test('a calendar date is read as local midnight', () => {
  expect(toLocalDate('2027-01-08')).toEqual(new Date(2027, 0, 8));
});

test('Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('adding a month to the 31st stops at the end of a shorter month', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2027-01-08', '2026-12-28', '2027-01-31'],
  ['2027-02-10', '2027-02-01', '2027-02-28'],
  ['2027-05-01', '2027-04-26', '2027-06-06'],
])('the month grid of %s runs from %s to %s', (date, firstDate, lastDate) => {
  const dates = getMonthWeeks(date).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test('weeks follow an organization that starts them on Sunday', () => {
  const profile = buildProfile();
  useSessionStore.setState({ profile: { ...profile, organization: { ...profile.organization, firstDayOfWeek: 7 } } });

  expect(getWeekStart('2027-01-08')).toBe('2027-01-03');
});

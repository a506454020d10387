import { i18n } from '@/i18n';

import {
  formatDateTime,
  formatDayLabel,
  formatListTime,
  formatRelativeTime,
  formatShortDate,
  formatTimeRange,
} from './formatDate';
import { groupByDay } from './sections';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.useFakeTimers({ now: new Date('2027-01-08T17:42:00') });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07T23:59:00', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-04', 'Monday, Jan 4'],
])('formatDayLabel(%s) is %s', (value, expected) => {
  expect(formatDayLabel(value)).toBe(expected);
});

test.each([
  ['2027-01-08T09:05:00', '9:05\u00a0AM'],
  ['2027-01-02T09:05:00', 'Sat'],
  ['2027-01-01T09:05:00', 'Jan 1'],
])('formatListTime(%s) is %s', (value, expected) => {
  expect(formatListTime(value)).toBe(expected);
});

test.each([
  ['2027-01-08T17:45:00', 'just now'],
  ['2027-01-08T17:38:00', '4 min ago'],
  ['2027-01-08T15:30:00', '2 h ago'],
  ['2027-01-07T15:30:00', '1 day ago'],
  ['2027-01-01T15:30:00', 'Jan 1'],
])('formatRelativeTime(%s) is %s', (value, expected) => {
  expect(formatRelativeTime(value)).toBe(expected);
});

test('a time range that ends when it starts is one time', () => {
  expect(formatTimeRange('2027-01-08T15:00:00', '2027-01-08T15:00:00')).toBe('3:00\u00a0PM');
});

test('a date in another year includes the year', () => {
  expect(formatShortDate('2026-12-31')).toBe('Dec 31, 2026');
});

test('Korean uses its own word order', async () => {
  await i18n.changeLanguage('ko');

  expect(formatDateTime('2027-01-04T17:42:00')).toBe('1월 4일 (월) 오후\u00a05:42');
});

test('groupByDay splits at local midnight', () => {
  const times = ['2027-01-08T09:00:00', '2027-01-08T00:00:00', '2027-01-07T23:59:00'];

  const sections = groupByDay(times, (time) => new Date(time).toISOString());

  expect(sections.map(({ title, items }) => [title, items.length])).toEqual([
    ['Today', 2],
    ['Yesterday', 1],
  ]);
});

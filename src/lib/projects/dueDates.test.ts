import { buildTodo } from '@tests/projects';

import { compareByDate, countDueThisWeek, describeDueDate, getDueGroup } from './dueDates';

const FRIDAY = '2027-01-08';

test('open items sort by due date, before undated and then finished ones', () => {
  const expectedOrder = [
    buildTodo({ due: '2027-01-07' }),
    buildTodo({ due: '2027-01-09' }),
    buildTodo({ due: null }),
    buildTodo({ due: '2027-01-02', completedAt: '2027-01-06T10:00:00Z' }),
    buildTodo({ due: '2027-01-01', completedAt: '2027-01-05T10:00:00Z' }),
  ];

  expect([...expectedOrder].reverse().sort(compareByDate)).toEqual(expectedOrder);
});

test.each([
  ['2027-01-07', 'overdue'],
  [FRIDAY, 'today'],
  ['2027-01-09', 'upcoming'],
  [null, 'undated'],
])('an open item with due=%s is in the group %s', (due, expectedGroup) => {
  expect(getDueGroup(buildTodo({ due }), FRIDAY)).toBe(expectedGroup);
});

test('a finished item is never overdue', () => {
  expect(getDueGroup(buildTodo({ due: '2027-01-01', completedAt: '2027-01-05T10:00:00Z' }), FRIDAY)).toBe('done');
});

test('the weekly count covers overdue items and those due by Sunday', () => {
  const items = ['2026-12-01', '2027-01-10', '2027-01-11', null].map((due) => buildTodo({ due }));

  expect(countDueThisWeek(items, FRIDAY)).toBe(2);
});

test.each([
  ['2027-01-06', { label: '2 days late', tone: 'red' }],
  [FRIDAY, { label: 'Today', tone: 'amber' }],
  ['2027-01-09', { label: 'Tomorrow', tone: 'gray' }],
])('due=%s is described as %o', (due, expectedBadge) => {
  expect(describeDueDate(due, FRIDAY)).toEqual(expectedBadge);
});

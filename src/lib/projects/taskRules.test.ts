import { buildTask } from '@tests/projects';

import { adjustTaskCounts, compareByStatus, matchesTaskFilter } from './taskRules';

const COMPLETION = { id: 'task-1', before: buildTask(), after: buildTask({ status: 'done' }) };

test('a task in progress sorts before an unstarted one that is due earlier', () => {
  const startedTask = buildTask({ status: 'doing', due: '2027-02-01' });

  expect(compareByStatus(startedTask, buildTask({ due: '2027-01-01' }))).toBeLessThan(0);
});

test.each([
  [{ due: '2027-01-07' }, true],
  [{ due: '2027-01-08' }, false],
  [{ due: null }, false],
  [{ due: '2027-01-07', status: 'done' as const }, false],
])('dueBy=2027-01-07 matches %o: %s', (fields, isExpectedToMatch) => {
  expect(matchesTaskFilter(buildTask(fields), { dueBy: '2027-01-07' })).toBe(isExpectedToMatch);
});

test('a queued status change moves one task between counts', () => {
  expect(adjustTaskCounts({ todo: 2, doing: 0, done: 0 }, 'project-1', [COMPLETION])).toEqual({
    todo: 1,
    doing: 0,
    done: 1,
  });
});

test('a change in another project leaves the counts unchanged', () => {
  const counts = { todo: 2, doing: 0, done: 0 };

  expect(adjustTaskCounts(counts, 'project-2', [COMPLETION])).toEqual(counts);
});

test('a change that the counts already include makes none negative', () => {
  const counts = { todo: 0, doing: 0, done: 1 };

  expect(adjustTaskCounts(counts, 'project-1', [COMPLETION])).toEqual(counts);
});

import type { BoardView } from '@/api/generated/types.gen';

import { applyReadMarks, describeNewPosts, sortAnswers } from './boardRules';

function buildBoard(fields: Partial<BoardView>): BoardView {
  return {
    id: 'board',
    name: 'Lounge',
    description: '',
    type: 'general',
    writerRole: 'all',
    isArchived: false,
    canWrite: true,
    newPostCount: 0,
    newPostIds: [],
    latestPostTitle: null,
    latestPostAt: null,
    ...fields,
  };
}

test('a read mark lowers the count only if its post is still listed as new', () => {
  const board = buildBoard({ newPostCount: 2, newPostIds: ['a', 'b'] });

  expect(applyReadMarks(board, new Set(['b', 'c'])).newPostCount).toBe(1);
});

describe('describeNewPosts', () => {
  test('prefers notices to other posts', () => {
    const boards = [buildBoard({ newPostCount: 4 }), buildBoard({ type: 'notice', newPostCount: 1 })];

    expect(describeNewPosts(boards)).toBe('1 new notice');
  });

  test('sums the boards that are not archived', () => {
    const boards = [false, false, true].map((isArchived) => buildBoard({ isArchived, newPostCount: 2 }));

    expect(describeNewPosts(boards)).toBe('4 new posts');
  });
});

describe('sortAnswers', () => {
  const answers = [{ id: 'a' }, { id: 'b' }];

  test('moves the accepted answer to the top', () => {
    expect(sortAnswers(answers, { id: 'b' }, false)).toEqual([{ id: 'b' }, { id: 'a' }]);
  });

  test('adds an accepted answer whose page has not loaded', () => {
    expect(sortAnswers(answers, { id: 'old' }, true)).toEqual([{ id: 'old' }, ...answers]);
  });

  test('omits an accepted answer that was deleted on this phone', () => {
    expect(sortAnswers(answers, { id: 'deleted' }, false)).toEqual(answers);
  });
});

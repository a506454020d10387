import type { BoardView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';

export function applyReadMarks(board: BoardView, readPostIds: ReadonlySet<string>): BoardView {
  const readCount = board.newPostIds.filter((id) => readPostIds.has(id)).length;
  return readCount === 0 ? board : { ...board, newPostCount: board.newPostCount - readCount };
}

function countNewPosts(boards: readonly BoardView[]): number {
  return boards.reduce((total, { newPostCount }) => total + newPostCount, 0);
}

/** The summary of the Work tile. New notices take precedence over other posts. */
export function describeNewPosts(boards: readonly BoardView[]): string {
  const activeBoards = boards.filter(({ isArchived }) => !isArchived);
  const noticeCount = countNewPosts(activeBoards.filter(({ type }) => type === 'notice'));
  if (noticeCount > 0) return i18n.t('boards:counts.newNotices', { count: noticeCount });
  const postCount = countNewPosts(activeBoards);
  return postCount > 0 ? i18n.t('boards:counts.newPosts', { count: postCount }) : i18n.t('boards:list.noNewPosts');
}

/** Puts `acceptedAnswer` first. It can be on a page of `answers` that has not loaded. */
export function sortAnswers<Answer extends { id: string }>(
  answers: Answer[],
  acceptedAnswer: Answer | null,
  hasUnloadedPages: boolean,
): Answer[] {
  const loadedAnswer = answers.find(({ id }) => id === acceptedAnswer?.id);
  const firstAnswer = loadedAnswer ?? (hasUnloadedPages ? acceptedAnswer : null);
  return firstAnswer ? [firstAnswer, ...answers.filter((answer) => answer !== firstAnswer)] : answers;
}

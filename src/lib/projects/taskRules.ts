import type { TaskCounts, TaskStatus, TaskView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { CalendarDate } from '@/lib/calendarDate';

import { compareByDate } from './dueDates';
import type { RecordChange } from './recordChanges';

export const TASK_STATUSES = ['todo', 'doing', 'done'] as const;

/** The status that one tap on a task's status button moves it to. */
export const NEXT_STATUS: Record<TaskStatus, TaskStatus> = { todo: 'doing', doing: 'done', done: 'todo' };

const STATUS_RANKS: Record<TaskStatus, number> = { doing: 0, todo: 1, done: 2 };

/** `dueBy` matches unfinished tasks that are due on or before it. */
export type TaskFilter = { assigneeId?: string; dueBy?: CalendarDate };

export function isFilterSet({ assigneeId, dueBy }: TaskFilter): boolean {
  return assigneeId !== undefined || dueBy !== undefined;
}

export function matchesTaskFilter(task: TaskView, { assigneeId, dueBy }: TaskFilter): boolean {
  if (assigneeId && task.assigneeId !== assigneeId) return false;
  return !dueBy || (task.status !== 'done' && task.due !== null && task.due <= dueBy);
}

export function compareByStatus(first: TaskView, second: TaskView): number {
  return STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || compareByDate(first, second);
}

export function adjustTaskCounts(
  counts: TaskCounts,
  projectId: string,
  changes: readonly RecordChange<TaskView>[],
): TaskCounts {
  const adjusted = { ...counts };
  for (const { before, after } of changes) {
    // `counts` may already include a change whose response was lost, or the same change by a colleague.
    if (before?.projectId === projectId && adjusted[before.status] === 0) continue;
    if (before?.projectId === projectId) adjusted[before.status] -= 1;
    if (after?.projectId === projectId) adjusted[after.status] += 1;
  }
  return adjusted;
}

export function sumTaskCounts({ todo, doing, done }: TaskCounts): number {
  return todo + doing + done;
}

export function canDeleteTask(task: TaskView, memberId: string): boolean {
  return memberId === task.creator.id || memberId === task.project.ownerId;
}

/** "12 of 20 tasks done" */
export function formatTaskProgress(counts: TaskCounts): string {
  const count = sumTaskCounts(counts);
  return count === 0
    ? i18n.t('projects:project.noTasks')
    : i18n.t('projects:project.progress', { count, done: counts.done });
}

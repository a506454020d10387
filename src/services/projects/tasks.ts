import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getTaskOptions,
  listAssignedTasksInfiniteOptions,
  listFinishedTasksInfiniteOptions,
  listProjectTasksInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { TaskDetail, TaskView } from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { addCalendarDays, type CalendarDate, toCalendarDate, toLocalDate } from '@/lib/calendarDate';
import { compareByDate, countDueThisWeek } from '@/lib/projects/dueDates';
import { compareByStatus, isFilterSet, matchesTaskFilter, type TaskFilter } from '@/lib/projects/taskRules';
import { useToday } from '@/services/clock';
import { useQueuedWrites } from '@/services/writes';
import { useCurrentMember } from '@/stores/session';
import { isPendingWrite } from '@/sync/writes/write';

import {
  findListedRecord,
  type RecordList,
  type RecordQuery,
  useChangedItems,
  useQueuedChanges,
} from './recordChanges';

export const TASK_OPERATIONS = ['createTask', 'updateTask', 'deleteTask'] as const;

const PAGE_SIZE = 50;
const MAX_FINISHED_TASK_COUNT = 100;
const TASK_PAGING = { ...CURSOR_PAGING, select: flattenPages<TaskView> };

function useProjectPages(projectId: string, filter: TaskFilter, enabled: boolean): UseInfiniteQueryResult<TaskView[]> {
  const request = { path: { id: projectId }, query: { ...filter, limit: PAGE_SIZE } };
  return useInfiniteQuery({ ...listProjectTasksInfiniteOptions(request), ...TASK_PAGING, enabled });
}

/** A project whose tasks are all loaded is filtered on the phone, which needs no connection. */
export function useProjectTasks(projectId: string, filter: TaskFilter): RecordList<TaskView> {
  const unfilteredQuery = useProjectPages(projectId, {}, true);
  const isFilteredByServer = isFilterSet(filter) && unfilteredQuery.hasNextPage;
  const filteredQuery = useProjectPages(projectId, filter, isFilteredByServer);
  const query = isFilteredByServer ? filteredQuery : unfilteredQuery;
  const tasks = useChangedItems(TASK_OPERATIONS, query);
  const items = useMemo(
    () => tasks.filter((task) => task.projectId === projectId && matchesTaskFilter(task, filter)).sort(compareByStatus),
    [tasks, projectId, filter],
  );
  return { items, query };
}

/** The member's unfinished tasks across projects, by due date. */
export function useAssignedTasks(): RecordList<TaskView> {
  const memberId = useCurrentMember().id;
  const query = useInfiniteQuery({
    ...listAssignedTasksInfiniteOptions({ query: { limit: PAGE_SIZE } }),
    ...TASK_PAGING,
  });
  const tasks = useChangedItems(TASK_OPERATIONS, query);
  const items = useMemo(
    () => tasks.filter((task) => task.assigneeId === memberId && task.status !== 'done').sort(compareByDate),
    [tasks, memberId],
  );
  return { items, query };
}

type DueTaskCount =
  | { state: 'loading' | 'unavailable' }
  /** `text` ends with "+" when the next page may hold more. */
  | { state: 'ready'; count: number; text: string };

export function useDueTaskCount(): DueTaskCount {
  const { items, query } = useAssignedTasks();
  const count = countDueThisWeek(items, useToday());
  if (!query.data) return { state: query.isFetching ? 'loading' : 'unavailable' };
  return { state: 'ready', count, text: query.hasNextPage && count === items.length ? `${count}+` : `${count}` };
}

/** The member's tasks that were finished on the local day `date`, in the order of completion. */
export function useFinishedTasks(date: CalendarDate): TaskView[] {
  const memberId = useCurrentMember().id;
  const range = { start: toLocalDate(date).toISOString(), end: toLocalDate(addCalendarDays(date, 1)).toISOString() };
  const query = useInfiniteQuery({
    ...listFinishedTasksInfiniteOptions({ query: { ...range, limit: MAX_FINISHED_TASK_COUNT } }),
    ...TASK_PAGING,
  });
  return useChangedItems(TASK_OPERATIONS, query)
    .filter((task) => task.assigneeId === memberId && task.completedAt && toCalendarDate(task.completedAt) === date)
    .sort(compareByDate)
    .reverse();
}

export type TaskQuery = RecordQuery<TaskView> & {
  /** True while the task exists only on this phone. */
  isUnsent: boolean;
  /** Undefined while the task comes from a list or from the write queue. */
  projectMemberIds: string[] | undefined;
};

export function useTask(taskId: string): TaskQuery {
  const queryClient = useQueryClient();
  const isUnsent = useQueuedWrites(['createTask'], 0).some(
    (write) => write.recordId === taskId && isPendingWrite(write),
  );
  const query = useQuery({
    ...getTaskOptions({ path: { id: taskId } }),
    ...findListedRecord<TaskDetail>(queryClient, ['listProjectTasks', 'listAssignedTasks'], taskId),
    refetchOnMount: 'always',
    enabled: !isUnsent,
  });
  const changedTask = useQueuedChanges<TaskView>(TASK_OPERATIONS, query.dataUpdatedAt)
    .filter((change) => change.id === taskId)
    .at(-1)?.after;
  const { data, error, fetchStatus, refetch } = query;
  const projectMemberIds = data?.projectMemberIds;
  return {
    data: changedTask ?? data,
    error: isUnsent ? null : error,
    fetchStatus,
    refetch,
    isUnsent,
    projectMemberIds,
  };
}

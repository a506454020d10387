import type { FetchStatus } from '@tanstack/react-query';

import type { TaskView, TodoView } from '@/api/generated/types.gen';
import { compareByDate } from '@/lib/projects/dueDates';

import { useAssignedTasks } from './tasks';
import { useTodos } from './todos';

export const OVERVIEW_SCOPES = ['all', 'tasks', 'todos'] as const;

export type OverviewScope = (typeof OVERVIEW_SCOPES)[number];

type WorkOverview = {
  items: (TaskView | TodoView)[];
  query: {
    data: unknown;
    error: unknown;
    fetchStatus: FetchStatus;
    hasNextPage: boolean;
    refetch: () => Promise<unknown>;
    fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  };
};

/** The member's open tasks and to-dos by due date. Only the scope `todos` includes finished items. */
export function useWorkOverview(scope: OverviewScope): WorkOverview {
  const tasks = useAssignedTasks();
  const todos = useTodos();
  if (scope !== 'all') return scope === 'tasks' ? tasks : todos;

  const queries = [tasks.query, todos.query];
  // Finished to-dos come last, so the pages after the first finished one hold no open to-do.
  const hasAllOpenTodos = todos.query.data?.some((todo) => todo.done);
  const incompleteQueries = (hasAllOpenTodos ? [tasks.query] : queries).filter((query) => query.hasNextPage);
  return {
    items: [...tasks.items, ...todos.items.filter((todo) => !todo.done)].sort(compareByDate),
    query: {
      data: tasks.query.data && todos.query.data,
      error: tasks.query.error ?? todos.query.error,
      fetchStatus: queries.some((query) => query.isFetching) ? 'fetching' : 'idle',
      hasNextPage: incompleteQueries.length > 0,
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
      fetchNextPage: (options) => Promise.all(incompleteQueries.map((query) => query.fetchNextPage(options))),
    },
  };
}

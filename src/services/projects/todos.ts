import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listTodosInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { ProjectView, TodoView } from '@/api/generated/types.gen';
import type { OperationCall } from '@/api/operations';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import { compareByDate } from '@/lib/projects/dueDates';
import type { TodoFormValues } from '@/lib/projects/formSchemas';
import { useCurrentMember } from '@/stores/session';
import { showUndoToast } from '@/stores/toast';
import type { WriteRequest } from '@/sync/writes/write';

import { type RecordList, useChangedItems, useChangeQueue } from './recordChanges';

const TODO_OPERATIONS = ['createTodo', 'updateTodo', 'deleteTodo'] as const;
const PAGE_SIZE = 100;

function useTodoPages(projectId: string | undefined, enabled: boolean): UseInfiniteQueryResult<TodoView[]> {
  const options = listTodosInfiniteOptions({ query: { projectId, limit: PAGE_SIZE } });
  return useInfiniteQuery({ ...options, ...CURSOR_PAGING, select: flattenPages<TodoView>, enabled });
}

/** The member's to-dos, or those under `projectId`. The server filters only when they are not all loaded. */
export function useTodos(projectId?: string): RecordList<TodoView> {
  const unfilteredQuery = useTodoPages(undefined, true);
  const isFilteredByServer = projectId !== undefined && unfilteredQuery.hasNextPage;
  const filteredQuery = useTodoPages(projectId, isFilteredByServer);
  const query = isFilteredByServer ? filteredQuery : unfilteredQuery;
  const todos = useChangedItems(TODO_OPERATIONS, query);
  const items = useMemo(
    () => todos.filter((todo) => !projectId || todo.projectId === projectId).sort(compareByDate),
    [todos, projectId],
  );
  return { items, query };
}

type TodoFields = Pick<TodoView, 'text' | 'due' | 'done' | 'completedAt'>;

type TodoWrites = {
  /** Like `editTodo`, resolves with whether the phone stored the write. */
  addTodo: (values: TodoFormValues, project?: ProjectView) => Promise<boolean>;
  editTodo: (todo: TodoView, fields: Partial<TodoFields>) => Promise<boolean>;
  setTodoDone: (todo: TodoView, isDone: boolean) => Promise<void>;
  deleteTodoWithUndo: (todo: TodoView) => Promise<void>;
};

function buildRequest(call: OperationCall, todo: TodoView): WriteRequest {
  return { ...call, recordId: todo.id, label: todo.text, tags: ['projects', 'calendar'] };
}

export function useTodoWrites(): TodoWrites {
  const { t } = useTranslation('projects');
  const memberId = useCurrentMember().id;
  const { enqueueSave, enqueueDelete } = useChangeQueue<TodoView>();

  function editTodo(todo: TodoView, body: Partial<TodoFields>): Promise<boolean> {
    const changedTodo = { ...todo, ...body };
    const call: OperationCall = { operation: 'updateTodo', input: { path: { id: todo.id }, body } };
    return enqueueSave(buildRequest(call, changedTodo), todo, changedTodo);
  }

  return {
    editTodo,
    addTodo(values, project) {
      const body = { ...values, id: randomUUID(), projectId: project?.id ?? null, done: false };
      const createdAt = new Date().toISOString();
      const todo = { ...body, memberId, projectName: project?.name ?? null, createdAt, completedAt: null };
      return enqueueSave(buildRequest({ operation: 'createTodo', input: { body } }, todo), null, todo);
    },
    async setTodoDone(todo, isDone) {
      const fields = { done: isDone, completedAt: isDone ? new Date().toISOString() : null };
      if ((await editTodo(todo, fields)) && isDone) {
        showUndoToast(t('todo.checked'), () => editTodo({ ...todo, ...fields }, { done: false, completedAt: null }));
      }
    },
    deleteTodoWithUndo(todo) {
      const call: OperationCall = { operation: 'deleteTodo', input: { path: { id: todo.id } } };
      return enqueueDelete(buildRequest(call, todo), todo, t('todo.deleted'));
    },
  };
}

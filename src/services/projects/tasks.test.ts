import { act, waitFor } from '@testing-library/react-native';
import { restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { buildProject, buildTask } from '@tests/projects';
import { renderHookWithProviders } from '@tests/render';

import type { TaskView } from '@/api/generated/types.gen';
import { getToday } from '@/lib/calendarDate';
import type { TaskFilter } from '@/lib/projects/taskRules';
import { useToastStore } from '@/stores/toast';

import { useAssignedTasks, useFinishedTasks, useProjectTasks, useTask } from './tasks';
import { useTaskWrites } from './taskWrites';

const NEW_TASK = {
  id: 'task-2',
  title: 'Sweep',
  description: '',
  assigneeId: null,
  assignee: null,
  due: null,
  status: 'todo',
} as const;

async function startApp(projectTasks: TaskView[], nextCursor: string | null = null) {
  const app = await startSignedInEngine();
  app.server.on('GET /projects/:id/tasks', () => ({ items: projectTasks, nextCursor }));
  app.server.on('GET /tasks/assigned', () => ({ items: [], nextCursor: null }));
  app.server.on('GET /tasks/finished', () => ({ items: [], nextCursor: null }));
  return app;
}

async function renderTaskHooks(app: SignedInApp, filter: TaskFilter = {}) {
  const rendered = renderHookWithProviders(
    () => ({
      project: useProjectTasks('project-1', filter),
      assigned: useAssignedTasks(),
      finished: useFinishedTasks(getToday()),
      ...useTaskWrites(),
    }),
    app,
  );
  await waitFor(() => expect(rendered.result.current.project.query.data).toBeDefined());
  return rendered;
}

test('a task assigned to the member offline joins their list', async () => {
  const task = buildTask({ assigneeId: null, assignee: null });
  const { result } = await renderTaskHooks(await startApp([task]));
  setOnline(false);

  await act(() => result.current.editTask(task, { assigneeId: 'member-1' }));

  expect(result.current.assigned.items).toMatchObject([{ id: task.id }]);
});

test('a task finished offline counts as finished today', async () => {
  const { result } = await renderTaskHooks(await startApp([buildTask()]));
  setOnline(false);

  await act(() => result.current.moveTaskWithUndo(buildTask(), 'done'));

  expect(result.current.finished).toMatchObject([{ id: 'task-1' }]);
});

test('a task created offline opens after a restart', async () => {
  const app = await startApp([]);
  const { result, unmount } = await renderTaskHooks(app);
  setOnline(false);
  await act(() => result.current.addTask(buildProject(), NEW_TASK));
  unmount();

  const detail = renderHookWithProviders(() => useTask(NEW_TASK.id), await restartEngine(app));

  expect(detail.result.current).toMatchObject({ isUnsent: true, data: { title: 'Sweep' } });
});

test('a listed task opens without a connection', async () => {
  const app = await startApp([buildTask()]);
  (await renderTaskHooks(app)).unmount();
  setOnline(false);

  const detail = renderHookWithProviders(() => useTask('task-1').data, app);

  expect(detail.result.current).toEqual(buildTask());
});

test('a refused change is rolled back', async () => {
  const app = await startApp([buildTask()]);
  app.server.on('PATCH /tasks/:id', () => refuse(409, 'project_closed'));
  const { result } = await renderTaskHooks(app);

  await act(async () => {
    await result.current.moveTaskWithUndo(buildTask(), 'doing');
    await app.account.writeQueue.flush();
  });

  expect(result.current.project.items).toMatchObject([{ status: 'todo' }]);
});

test('Undo of reopening restores the original completion time', async () => {
  const task = buildTask({ status: 'done', completedAt: '2024-01-05T10:00:00Z' });
  const { result } = await renderTaskHooks(await startApp([task]));
  setOnline(false);
  await act(() => result.current.moveTaskWithUndo(task, 'todo'));

  await act(async () => useToastStore.getState().toast?.action?.onPress());

  expect(result.current.project.items).toEqual([task]);
});

test.each([
  ['on the phone when every task is loaded', null, 1],
  ['by the server when more pages exist', 'next-page', 2],
])('tasks are filtered %s', async (_description, nextCursor, expectedRequestCount) => {
  const app = await startApp([buildTask()], nextCursor);

  await renderTaskHooks(app, { assigneeId: 'member-1' });

  expect(app.server.getRequests('GET /projects/:id/tasks')).toHaveLength(expectedRequestCount);
});

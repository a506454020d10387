import { fireEventAsync, screen } from '@testing-library/react-native';
import { createDeferred } from '@tests/async';
import { buildPage, buildRoom, ROOM_ID } from '@tests/chat';
import { type SignedInApp, startSignedInEngine } from '@tests/engine';
import { buildProject, buildTask, buildTodo } from '@tests/projects';
import { renderWithProviders } from '@tests/render';

import { Button } from '@/components/Button';
import { Conversation } from '@/components/chat/Conversation';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentThread } from '@/components/comments/CommentThread';
import { ProjectTodoList } from '@/components/projects/ProjectTodoList';
import { TaskRow } from '@/components/projects/TaskRow';
import { i18n } from '@/i18n';
import { useComments } from '@/services/comments';
import { useReadMarkActions, useUnreadNotificationCount } from '@/services/notifications';
import { useProjectTasks } from '@/services/projects/tasks';

let app: SignedInApp;

const serveList = (route: string, items: object[]) => app.server.on(route, () => ({ items, nextCursor: null }));
const pressButton = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  app.server.on('(POST|PUT|PATCH) .*', () => createDeferred().promise);
});

describe('before the server responds', () => {
  test('a message is in its conversation', async () => {
    app.server.on('GET /rooms/:id', () => ({ ...buildRoom(), members: [] }));
    app.server.on('GET /rooms/:id/messages', () => buildPage(1, 1));
    renderWithProviders(<Conversation roomId={ROOM_ID} />, app);
    await screen.findByText('Line 1');

    await fireEventAsync.changeText(screen.getByPlaceholderText('Message'), 'On my way');
    await pressButton('Send');

    expect(screen.getByTestId('message-list')).toHaveTextContent(/On my way/);
  });

  test('a comment is in its thread', async () => {
    const target = { targetType: 'report', targetId: 'report-1' } as const;
    function Discussion() {
      return (
        <>
          <CommentThread thread={useComments(target)} />
          <CommentComposer target={target} />
        </>
      );
    }
    serveList('GET /comments', []);
    renderWithProviders(<Discussion />, app);

    await fireEventAsync.changeText(await screen.findByLabelText('Add a comment'), 'On my way');
    await pressButton('Send');

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  });

  test('a read mark lowers the unread count', async () => {
    function ReadButton() {
      const { markRead } = useReadMarkActions();
      return <Button label={`${useUnreadNotificationCount()} unread`} onPress={() => markRead('notification-1')} />;
    }
    app.server.on('GET /notifications/unread-count', () => ({ count: 2 }));
    renderWithProviders(<ReadButton />, app);

    await pressButton('2 unread');

    expect(screen.getByText('1 unread')).toBeOnTheScreen();
  });

  test('a task has its next status', async () => {
    function Tasks() {
      return useProjectTasks('project-1', {}).items.map((task) => (
        <TaskRow key={task.id} task={task} detail="project" />
      ));
    }
    serveList('GET /projects/:id/tasks', [buildTask({ title: 'Sweep' })]);
    renderWithProviders(<Tasks />, app);

    await pressButton(`${i18n.t('projects:task.moveTo.doing')}: Sweep`);

    expect(screen.getByRole('button', { name: `${i18n.t('projects:task.moveTo.done')}: Sweep` })).toBeOnTheScreen();
  });

  test('a to-do is checked', async () => {
    serveList('GET /todos', [buildTodo({ projectId: 'project-1' })]);
    renderWithProviders(<ProjectTodoList project={buildProject()} listHeader={null} />, app);

    await fireEventAsync.press(await screen.findByRole('checkbox'));

    expect(screen.getByRole('checkbox')).toBeChecked();
  });
});

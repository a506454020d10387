import { act } from '@testing-library/react-native';
import { advanceTime } from '@tests/async';
import { buildEventSummary } from '@tests/calendar';
import { buildDirectory } from '@tests/directory';
import { restartEngine, setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { NO_RESPONSE } from '@tests/fakeServer';
import { renderHookWithProviders } from '@tests/render';

import type { PostView } from '@/api/generated';
import { buildNewEventValues } from '@/lib/calendar/eventForm';

import { useAcceptAnswer, useDeletePost, usePost, usePosts } from './boards/posts';
import { useNextEvent } from './calendar/entries';
import { useEvent, useListedEvent } from './calendar/events';
import { useEventWriteBuilders, useRespondToEvent } from './calendar/eventWrites';
import { useCalendarSharing, useUpdateCalendarSharing } from './calendar/layers';
import { useRooms } from './chat/rooms';
import { useCreateGroup } from './chat/roomWrites';
import { useDirectory } from './directory';
import { useOwnProfile, useSaveOwnPhones } from './profile';

const POST = { id: 'post-1', authorId: 'member-1', title: 'Gate code?', isDraft: false, revision: 1 } as PostView;

let app: SignedInApp;

const waitUntilIdle = () => act(() => advanceTime(100));

/** Loads `useHooks` online, calls `write` offline, and returns the result of the hooks after that. */
async function writeOffline<Hooks>(useHooks: () => Hooks, write: (hooks: Hooks) => void) {
  const { result, unmount } = renderHookWithProviders(useHooks, app);
  await waitUntilIdle();
  act(() => setOnline(false));
  act(() => write(result.current));
  await waitUntilIdle();
  const hooks = result.current;
  unmount();
  return hooks;
}

/** Restarts the app, reconnects, and returns the bodies that `route` has received. */
async function sendAfterRestart(route: string) {
  app.server.on(route, () => null);
  await restartEngine(app);
  setOnline(true);
  await advanceTime(60_000);
  return app.server.getRequests(route).map(({ body }) => body);
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
});

describe('an offline write shows at once and is sent once after a restart', () => {
  test('accepting an answer', async () => {
    app.server.on('GET /posts/:id', () => POST);
    const useHooks = () => ({ post: usePost(POST.id).data, accept: useAcceptAnswer(POST) });

    const { post } = await writeOffline(useHooks, ({ accept }) => accept.mutate('comment-1'));

    expect(post).toMatchObject({ acceptedCommentId: 'comment-1', isUnsent: true });
    expect(await sendAfterRestart('PUT /posts/post-1/accepted-answer')).toEqual([{ commentId: 'comment-1' }]);
  });

  test('deleting a post', async () => {
    app.server.on('GET /boards/:id/posts', () => ({ items: [POST, { id: 'post-2' }], nextCursor: null }));
    const useHooks = () => ({ posts: usePosts('board-1', 'all').posts, deletePost: useDeletePost() });

    const { posts } = await writeOffline(useHooks, ({ deletePost }) =>
      deletePost({ ...POST, attachments: [] }, jest.fn()),
    );

    expect(posts).toEqual([{ id: 'post-2' }]);
    expect(await sendAfterRestart('DELETE /posts/post-1')).toHaveLength(1);
  });

  test('saving phone numbers', async () => {
    const phones = ['+1 415 555 0142'];
    const form = { getValues: jest.fn(), setError: jest.fn() };
    const useHooks = () => ({ profile: useOwnProfile(), save: useSaveOwnPhones(form) });

    const { profile } = await writeOffline(useHooks, ({ save }) => save.mutate({ phones }));

    expect(profile).toMatchObject({ formattedPhones: phones, isUnsent: true });
    expect(await sendAfterRestart('PUT /me/phones')).toEqual([{ phones }]);
  });

  test('sharing the calendar', async () => {
    app.server.on('GET /directory', buildDirectory);
    app.server.on('GET /calendar/sharing', () => ({ viewers: [] }));
    const useHooks = () => ({
      directory: useDirectory(),
      sharing: useCalendarSharing().data,
      share: useUpdateCalendarSharing(),
    });

    const { sharing } = await writeOffline(useHooks, ({ share }) => share.mutate(['mina']));

    expect(sharing).toMatchObject({ viewers: [{ name: 'Mina Kim' }], isUnsent: true });
    expect(await sendAfterRestart('PUT /calendar/sharing')).toEqual([{ viewerIds: ['mina'] }]);
  });

  test('answering an invitation', async () => {
    const invitation = buildEventSummary({ response: 'pending' });
    app.server.on('GET /events/event-1', () => invitation);
    const useHooks = () => ({ event: useEvent({ eventId: 'event-1' }).data, reply: useRespondToEvent(invitation) });

    const { event } = await writeOffline(useHooks, ({ reply }) => reply.mutate('accepted'));

    expect(event).toMatchObject({ response: 'accepted', isUnsent: true });
    expect(await sendAfterRestart('PUT /events/event-1/response')).toEqual([
      { response: 'accepted', start: invitation.start },
    ]);
  });

  test('creating a group', async () => {
    const group = { id: 'room-1', name: 'Shift leads', memberIds: ['mina'] };
    app.server.on('GET /rooms', () => ({ items: [], nextCursor: null }));
    const useHooks = () => ({ rooms: useRooms('all').data, create: useCreateGroup() });

    const { rooms } = await writeOffline(useHooks, ({ create }) => create.mutate(group));

    expect(rooms).toMatchObject([{ name: 'Shift leads', isLocalOnly: true }]);
    expect(await sendAfterRestart('POST /rooms')).toEqual([{ ...group, kind: 'group' }]);
  });
});

test('an occurrence of a series that was just sent does not show the date of the first one', async () => {
  app.server.on('POST /events', () => null);
  app.server.on('GET /events/event-1', () => NO_RESPONSE);
  const useHooks = () => ({
    event: useEvent({ eventId: 'event-1', occurrence: '2099-01-15T09:00:00Z' }).data,
    ...useEventWriteBuilders(),
  });
  const { result } = renderHookWithProviders(useHooks, app);
  const write = result.current.buildCreate('event-1', { ...buildNewEventValues('2099-01-08'), repeat: 'weekly' });

  await act(() => app.account.writeQueue.enqueueWrite(write));
  await waitUntilIdle();

  expect(result.current.event).toBeUndefined();
});

test('an event that was opened from its list keeps an acknowledged answer', async () => {
  const invitation = buildEventSummary({ response: 'pending' });
  app.server.on('GET /events/upcoming', () => ({ items: [invitation] }));
  app.server.on('PUT /events/:id/response', () => null);
  const useHooks = () => {
    const eventId = useNextEvent().query.isSuccess ? invitation.id : '';
    return { event: useListedEvent({ eventId }), reply: useRespondToEvent(invitation) };
  };
  const { result } = renderHookWithProviders(useHooks, app);
  await waitUntilIdle();

  act(() => result.current.reply.mutate('accepted'));
  await waitUntilIdle();

  expect(result.current.event).toMatchObject({ response: 'accepted', isUnsent: false });
});

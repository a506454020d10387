import { useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { listCommentsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useToastStore } from '@/stores/toast';
import { advanceTime, createDeferred } from '@tests/async';
import { buildCreateWrite } from '@tests/commentWrites';
import { startSignedInEngine } from '@tests/engine';
import { refuse } from '@tests/fakeServer';
import { renderHookWithProviders } from '@tests/render';

import { useQueuedWrites, useUnsentItems } from './writes';

function useCommentIds() {
  const query = useQuery(listCommentsOptions({ query: { targetType: 'report', targetId: 'report-1' } }));
  const writes = useQueuedWrites(['createComment'], query.dataUpdatedAt);
  return { fetched: query.data?.items.map(({ id }) => id), queued: writes.map(({ input }) => input.body.id) };
}

const waitUntilIdle = () => act(() => advanceTime(100));

beforeEach(() => {
  jest.useFakeTimers();
});

test('an acknowledged write stays listed until the refetch has it', async () => {
  const app = await startSignedInEngine();
  app.server.on('GET /comments', () => ({ items: [] }));
  const { result } = renderHookWithProviders(useCommentIds, app);
  await waitUntilIdle();
  const refetch = createDeferred<object>();
  app.server.on('GET /comments', () => refetch.promise);
  app.server.on('POST /comments', () => ({}));

  await act(() => app.account.writeQueue.enqueueWrite(buildCreateWrite('a')));
  await waitUntilIdle();
  expect(app.account.countUnsent()).toBe(0);
  expect(result.current).toEqual({ fetched: [], queued: ['a'] });

  refetch.resolve({ items: [{ id: 'a' }] });
  await waitUntilIdle();
  expect(result.current).toEqual({ fetched: ['a'], queued: [] });
});

test('a refused write moves from its list to the unsent items, with a toast', async () => {
  const app = await startSignedInEngine();
  app.server.on('POST /comments', () => refuse(403, 'forbidden'));
  const { result } = renderHookWithProviders(() => ({ ...useCommentIds(), unsentItems: useUnsentItems() }), app);

  await act(() => app.account.writeQueue.enqueueWrite(buildCreateWrite('a', 'Hello')));
  await waitUntilIdle();

  expect(result.current).toMatchObject({ queued: [], unsentItems: [{ label: 'Hello', isRefused: true }] });
  expect(useToastStore.getState().toast?.message).toBe('Couldn’t send “Hello”. Message for forbidden');
});

test('a refused write keeps the text that the member typed', async () => {
  const app = await startSignedInEngine();
  app.server.on('PUT /projects/:id', () => refuse(409, 'project_closed'));
  const { result } = renderHookWithProviders(useUnsentItems, app);
  const input = { path: { id: 'a' }, body: { name: 'Dock repairs', description: 'Levelers and doors' } };

  await act(() =>
    app.account.writeQueue.enqueueWrite({ operation: 'updateProject', input, recordId: 'a', tags: [], label: 'Edit' }),
  );
  await waitUntilIdle();

  expect(result.current).toMatchObject([{ isRefused: true, typedText: 'Dock repairs\nLevelers and doors' }]);
});

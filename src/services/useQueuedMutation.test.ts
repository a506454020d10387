import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { useToastStore } from '@/stores/toast';
import { advanceTime, createDeferred } from '@tests/async';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { refuse, respondWith } from '@tests/fakeServer';
import { buildProject } from '@tests/projects';
import { renderHookWithProviders } from '@tests/render';

import { useProject } from './projects/projects';
import { useSaveProject, useSetProjectStatus } from './projects/projectWrites';
import { useUnsentItems } from './writes';

const UPDATE_ROUTE = 'PUT /projects/:id';
const VALUES = { name: 'Dock repairs', description: '', memberIds: [] };

let app: SignedInApp;

const waitUntilIdle = () => act(() => advanceTime(100));
const getToastMessage = () => useToastStore.getState().toast?.message;

async function renderProjectForm() {
  const form = { getValues: jest.fn().mockReturnValue(VALUES), setError: jest.fn() };
  const useProjectForm = () => ({
    project: useProject('project-1').data,
    save: useSaveProject({ id: 'project-1', isNew: false }, form),
    unsentItems: useUnsentItems(),
  });
  const { result } = renderHookWithProviders(useProjectForm, app);
  await waitUntilIdle();
  async function saveProject() {
    act(() => result.current.save.mutate(VALUES));
    await waitUntilIdle();
  }
  return { result, form, saveProject };
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startSignedInEngine();
  app.server.on('GET /projects/:id', () => ({ id: 'project-1', name: 'Warehouse move' }));
});

test('while the server is answering, the mutation is pending and the record is unchanged', async () => {
  app.server.on(UPDATE_ROUTE, () => createDeferred().promise);
  const { result, saveProject } = await renderProjectForm();

  await saveProject();

  expect(result.current).toMatchObject({ save: { isPending: true }, project: { name: 'Warehouse move' } });
});

test('an acknowledged change shows before the refetch ends', async () => {
  app.server.on('POST /projects/:id/close', () => null);
  const useStatus = () => ({ project: useProject('project-1').data, save: useSetProjectStatus(buildProject()) });
  const { result } = renderHookWithProviders(useStatus, app);
  await waitUntilIdle();
  app.server.on('GET /projects/:id', () => createDeferred().promise);

  act(() => result.current.save.mutate('closed'));
  await waitUntilIdle();

  expect(result.current.project).toMatchObject({ status: 'closed', isUnsent: false });
});

test('a field error goes to the form, with no toast', async () => {
  app.server.on(UPDATE_ROUTE, () => refuse(422, 'invalid_input', { fieldErrors: { name: 'Too long' } }));
  const { form, saveProject } = await renderProjectForm();

  await saveProject();

  expect(form.setError).toHaveBeenCalledWith('name', { type: 'server', message: 'Too long' });
  expect(getToastMessage()).toBeUndefined();
});

test('after a 503 it succeeds and says that the write will be sent', async () => {
  app.server.on(UPDATE_ROUTE, () => respondWith(503));
  const { result, saveProject } = await renderProjectForm();

  await saveProject();

  expect(result.current.save.isSuccess).toBe(true);
  expect(getToastMessage()).toContain('as soon as the server responds');
});

test('offline, the record shows the change as unsent', async () => {
  const { result, saveProject } = await renderProjectForm();
  act(() => setOnline(false));

  await saveProject();

  expect(result.current).toMatchObject({
    project: { name: 'Dock repairs', isUnsent: true },
    unsentItems: [{ label: 'Edit project: Dock repairs' }],
  });
});

test('a refusal after reconnecting is reported and reverts the record', async () => {
  app.server.on(UPDATE_ROUTE, () => refuse(409, 'project_closed'));
  const { result, saveProject } = await renderProjectForm();
  act(() => setOnline(false));
  await saveProject();

  act(() => setOnline(true));
  await waitUntilIdle();

  expect(result.current.project?.name).toBe('Warehouse move');
  expect(getToastMessage()).toBe('Couldn’t send “Edit project: Dock repairs”. Message for project_closed');
});

test('it fails when the phone cannot store the write', async () => {
  const { result, saveProject } = await renderProjectForm();
  act(() => setOnline(false));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await saveProject();

  expect(result.current).toMatchObject({ save: { isError: true }, unsentItems: [] });
  expect(getToastMessage()).toContain('Couldn’t save on this phone');
});

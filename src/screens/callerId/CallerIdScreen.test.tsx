import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CALLER_DIRECTORY, startEngineWithCallerId } from '@tests/callerId';
import { setForeground, startSignedInEngine, type TestApp } from '@tests/engine';
import { createFakePermissionsAdapter } from '@tests/fakeCapture';
import { refuse } from '@tests/fakeServer';
import { renderWithProviders } from '@tests/render';
import type { ReactElement } from 'react';

import { MoreScreen } from '@/screens/more/MoreScreen';
import { useToastStore } from '@/stores/toast';

import { CallerIdScreen } from './CallerIdScreen';

const getToast = () => useToastStore.getState().toast;
const pressButton = async (name: string) => pressElement(await screen.findByRole('button', { name }));
const pressSwitch = async () => pressElement(await screen.findByRole('switch', { disabled: false }));

// Each asynchronous `act` waits for the adapters' promises.
async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => fireEvent.press(element));
}

async function renderScreen(element: ReactElement, app: TestApp) {
  renderWithProviders(element, app);
  await act(async () => {});
}

async function renderWithOverlayAccess() {
  const app = await startEngineWithCallerId();
  app.callerId.state.access.canDrawOverlays = true;
  await renderScreen(<CallerIdScreen />, app);
  return app;
}

test('More has no entry on a phone without the adapter', async () => {
  await renderScreen(<MoreScreen />, await startSignedInEngine());
  await screen.findByRole('button', { name: 'Sign out' });

  expect(screen.queryByText('Incoming-call pop-up')).toBeNull();
});

test('turning the pop-up on obtains the role and the directory', async () => {
  await renderWithOverlayAccess();

  await pressSwitch();

  expect(await screen.findByText('Ready for calls from 3 members')).toBeOnTheScreen();
});

test('a refused role leaves the pop-up off and offers Settings', async () => {
  const { callerId } = await renderWithOverlayAccess();
  callerId.requestScreeningRole.mockResolvedValue(false);

  await pressSwitch();

  await waitFor(() => expect(getToast()?.action?.label).toBe('Open Settings'));
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a role that another app took is reported on the return to the foreground', async () => {
  const { callerId } = await renderWithOverlayAccess();
  await pressSwitch();
  await screen.findByText(/^Ready/);

  await act(async () => setForeground(false));
  callerId.state.access.hasScreeningRole = false;
  await act(async () => setForeground(true));

  expect(await screen.findByText('The pop-up needs Crewday to be your caller ID app.')).toBeOnTheScreen();
});

test('turning the pop-up off offers to choose another caller ID app', async () => {
  const { callerId } = await renderWithOverlayAccess();
  await pressSwitch();
  await screen.findByText(/^Ready/);

  await pressSwitch();
  await pressButton('Change');

  await waitFor(() => expect(callerId.openRoleSettings).toHaveBeenCalled());
});

test('a failed download can be retried', async () => {
  const { server } = await renderWithOverlayAccess();
  server.on('GET /caller-directory', () => refuse(404, 'not_found'));
  await pressSwitch();
  await waitFor(() => expect(server.getRequests('GET /caller-directory')).not.toEqual([]));

  server.on('GET /caller-directory', () => CALLER_DIRECTORY);
  await pressButton('Retry');

  expect(await screen.findByText(/^Ready/)).toBeOnTheScreen();
});

test('a refused contacts permission offers Settings', async () => {
  const app = await startEngineWithCallerId({ permissions: createFakePermissionsAdapter({ contacts: 'denied' }) });
  await renderScreen(<CallerIdScreen />, app);

  await pressButton('Allow: Contacts');

  await waitFor(() => expect(getToast()).toMatchObject({ message: 'Contacts access is off', action: {} }));
});

test('a settings page that the phone lacks shows an error', async () => {
  const app = await startEngineWithCallerId();
  app.callerId.openOverlaySettings.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await renderScreen(<CallerIdScreen />, app);

  await pressButton('Allow: Display over other apps');

  await waitFor(() => expect(getToast()?.isError).toBe(true));
});

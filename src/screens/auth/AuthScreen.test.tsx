import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { advanceTime } from '@tests/async';
import { buildCreateWrite } from '@tests/commentWrites';
import { acceptSignIn, startEngine, startSignedInEngine } from '@tests/engine';
import { NO_RESPONSE, refuse } from '@tests/fakeServer';
import { buildProfile } from '@tests/profile';
import { renderWithProviders } from '@tests/render';

import { AuthScreen } from './AuthScreen';

const getStatus = () => useSessionStore.getState().status;
const fillField = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => advanceTime(100));
}

async function submitCredentials() {
  fillField('Company code', 'HARBOR');
  fillField('ID', 'jun');
  fillField('Password', 'password-1');
  await pressButton('Sign in');
}

async function openSignIn(options: { serverUrl?: string } = {}) {
  const app = await startEngine(options);
  renderWithProviders(<AuthScreen />, app);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('an empty form names what is missing and sends nothing', async () => {
  const { server } = await openSignIn();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your company code.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/sign-in')).toEqual([]);
});

test('an unreachable server offers a retry with the same details', async () => {
  const { server } = await openSignIn();
  server.on('POST /auth/sign-in', () => NO_RESPONSE);
  await submitCredentials();
  acceptSignIn(server);

  await pressButton('Retry');

  expect(getStatus()).toBe('signedIn');
});

test("the rate limit shows the server's message and offers no retry", async () => {
  const { server } = await openSignIn();
  server.on('POST /auth/sign-in', () => refuse(429, 'too_many_attempts'));

  await submitCredentials();

  expect(screen.getByText('Message for too_many_attempts')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a build without a server address asks for it and remembers it after sign-out', async () => {
  const { server, engine } = await openSignIn({ serverUrl: '' });
  acceptSignIn(server);
  fillField('Server address', 'work.example.com/');
  await submitCredentials();

  await act(() => engine.signOut());

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://work.example.com');
});

test('a pending device does not repeat a sign-in that is refused after approval', async () => {
  const { server } = await openSignIn();
  server.on(
    'POST /auth/sign-in',
    jest.fn().mockReturnValueOnce({ state: 'pending' }).mockReturnValue(refuse(401, 'invalid_credentials')),
  );
  server.on('POST /auth/device-state', () => ({ state: 'approved' }));

  await submitCredentials();
  await act(() => advanceTime(60_000));

  expect(server.getRequests('POST /auth/sign-in')).toHaveLength(2);
  expect(screen.getByText('Message for invalid_credentials')).toBeOnTheScreen();
});

test('the sign-out confirmation states the number of unsent items', async () => {
  const app = await startSignedInEngine();
  app.server.on('POST /comments', () => NO_RESPONSE);
  await app.account.writeQueue.enqueueWrite(buildCreateWrite('a'));
  await app.account.writeQueue.enqueueWrite(buildCreateWrite('b'));
  app.account.reportUnauthorized('session_expired');
  await advanceTime();
  renderWithProviders(<AuthScreen />, app);

  await pressButton('Use another account');

  expect(screen.getByText(/^2 items haven’t been sent yet/)).toBeOnTheScreen();
});

test('a wrong temporary password shows beside its field', async () => {
  const app = await startSignedInEngine({ profile: { ...buildProfile(), mustChangePassword: true } });
  const fieldErrors = { currentPassword: 'Your current password is incorrect.' };
  app.server.on('POST /auth/change-password', () => refuse(422, 'current_password_wrong', { fieldErrors }));
  renderWithProviders(<AuthScreen />, app);
  fillField('Temporary password', 'mistyped');
  fillField('New password', 'password-2');
  fillField('Repeat new password', 'password-2');

  await pressButton('Change password');

  expect(screen.getByText(fieldErrors.currentPassword)).toBeOnTheScreen();
  expect(getStatus()).toBe('passwordChangeRequired');
});

import { StackActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { advanceTime } from '@tests/async';
import { type SignedInApp, startEngine, startSignedInEngine } from '@tests/engine';
import { installFakeServer } from '@tests/fakeServer';
import { enableNativeStyles, getUnsupportedClassNames } from '@tests/nativeStyles';
import { buildProfile } from '@tests/profile';
import { buildSampleRecord, SAMPLE_ID, SAMPLE_TIME, serveSampleResponses } from '@tests/sampleResponses';

import { App } from '@/App';
import { createNativeAdapters } from '@/platform/adapters';
import { openCaptureSession } from '@/services/capture/captureSession';

import { navigationRef } from './navigationRef';
import { STACK_ROUTES } from './stackRoutes';
import { TABS } from './tabs';

// jest-expo lacks the native modules of these packages or leaves their calls unanswered, and it reports Expo Go.
const mockGetPermission = async () => ({ status: 'granted', granted: true });
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: () => mockGetPermission() }));
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: {
    getCameraPermissionsAsync: () => mockGetPermission(),
    getMicrophonePermissionsAsync: () => mockGetPermission(),
  },
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: () => mockGetPermission(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
}));

type StackRouteName = keyof typeof STACK_ROUTES;

const SETTLE_STEP_MS = 20;
const MAX_SETTLE_STEP_COUNT = 20;

/** The params of the routes that need more than the ids in their path. */
const PARAMS_BUILDERS: Partial<Record<StackRouteName, (app: SignedInApp) => object>> = {
  Capture({ account }) {
    const owner = { type: 'report', id: SAMPLE_ID } as const;
    const request = { owner, freeCount: 1, isPhotoOnly: false, hasCaptions: true, onAttach: jest.fn() };
    return { sessionId: openCaptureSession(request, account).id, source: 'camera' };
  },
  MediaViewer: () => ({ attachments: [buildSampleRecord('AttachmentView')], initialFileId: SAMPLE_ID }),
  SecurePages: () => ({ name: 'Lease.pdf' }),
};

function buildParams(name: StackRouteName, app: SignedInApp): object {
  const pathParams = [...(STACK_ROUTES[name].path ?? '').matchAll(/:(\w+)/g)].map(([, param]) => [param, SAMPLE_ID]);
  return { ...Object.fromEntries(pathParams), ...PARAMS_BUILDERS[name]?.(app) };
}

/** Runs timers until no query is in flight. A response can mount a component that starts another query. */
async function waitUntilIdle({ account }: SignedInApp): Promise<void> {
  for (let stepCount = 0; stepCount < MAX_SETTLE_STEP_COUNT; stepCount += 1) {
    await act(() => advanceTime(SETTLE_STEP_MS));
    if (account.queryClient.isFetching() === 0) return;
  }
  throw new Error(`Queries are still in flight after stepCount=${MAX_SETTLE_STEP_COUNT}`);
}

async function launchSignedInApp(): Promise<SignedInApp> {
  const server = installFakeServer();
  serveSampleResponses(server);
  const profile = buildProfile({ id: SAMPLE_ID, role: 'admin' });
  const app = await startSignedInEngine({ server, profile, platform: createNativeAdapters() });
  render(<App engine={app.engine} />);
  await act(advanceTime);
  return app;
}

/** Lists what a browser tolerates and a phone does not. */
function findRenderProblems(): string[] {
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const bareTexts = hostElements
    .filter(({ type }) => String(type) !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  const ignoredClassNames = hostElements
    .flatMap(({ props }) => props.className ?? [])
    .filter((className) => !className.startsWith('lucide'));
  // Without Firebase, the crash reporter and the error boundary write to the console.
  const consoleCalls = [...jest.mocked(console.error).mock.calls, ...jest.mocked(console.warn).mock.calls];
  return [
    ...bareTexts.map((text) => `Outside <Text>: ${text}`),
    ...[...ignoredClassNames, ...getUnsupportedClassNames()].map((className) => `Not applied: ${className}`),
    ...consoleCalls.map((values) => values.map((value) => value?.stack ?? value).join(' ')),
  ];
}

enableNativeStyles();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(SAMPLE_TIME) });
  jest.spyOn(console, 'error').mockReset().mockImplementation();
  jest.spyOn(console, 'warn').mockReset().mockImplementation();
});

test('the sign-in screen renders', async () => {
  const { engine } = await startEngine({ platform: createNativeAdapters() });

  render(<App engine={engine} />);
  await act(advanceTime);

  expect(findRenderProblems()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each(TABS.map(({ name }) => name))('the %s tab renders', async (name) => {
  const app = await launchSignedInApp();

  act(() => navigationRef.navigate('Tabs', { screen: name }));
  await waitUntilIdle(app);

  expect(findRenderProblems()).toEqual([]);
  expect(navigationRef.getCurrentRoute()?.name).toBe(name);
});

test.each(Object.keys(STACK_ROUTES) as StackRouteName[])('the %s route renders', async (name) => {
  const app = await launchSignedInApp();

  act(() => navigationRef.dispatch(StackActions.replace(name, buildParams(name, app))));
  await waitUntilIdle(app);

  expect(findRenderProblems()).toEqual([]);
  expect(navigationRef.getCurrentRoute()?.name).toBe(name);
});

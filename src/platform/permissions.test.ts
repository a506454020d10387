import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as Notifications from 'expo-notifications';

import { createPermissionsAdapter } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync],
  ['contacts', Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync],
  ['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
] as const)('%s', (name, getPermission, requestPermission) => {
  beforeEach(() => jest.clearAllMocks());

  test('reads the state without a prompt', async () => {
    (getPermission as jest.Mock).mockResolvedValueOnce({ status: 'undetermined' });

    expect(await createPermissionsAdapter().getState(name)).toBe('undetermined');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    { canAskAgain: true, expectedState: 'undetermined' },
    { canAskAgain: false, expectedState: 'denied' },
  ])('reads a denial with canAskAgain=$canAskAgain as $expectedState', async ({ canAskAgain, expectedState }) => {
    (getPermission as jest.Mock).mockResolvedValueOnce({ status: 'denied', canAskAgain });

    expect(await createPermissionsAdapter().getState(name)).toBe(expectedState);
  });

  test('does not request a permission that is granted', async () => {
    (getPermission as jest.Mock).mockResolvedValueOnce({ granted: true });

    expect(await createPermissionsAdapter().requestAccess(name)).toBe('granted');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('returns the answer to the prompt', async () => {
    (getPermission as jest.Mock).mockResolvedValueOnce({ granted: false });
    (requestPermission as jest.Mock).mockResolvedValueOnce({ status: 'denied' });

    expect(await createPermissionsAdapter().requestAccess(name)).toBe('denied');
  });
});

import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporterAdapter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('a build without Firebase logs to the console and never calls Crashlytics', () => {
  Constants.expoConfig!.extra = { isFirebaseEnabled: false };
  const logError = jest.spyOn(console, 'error').mockImplementation();

  createCrashReporterAdapter().recordError('Failure');

  expect(logError).toHaveBeenCalledWith('Failure');
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a build with Firebase records any thrown value as an Error', () => {
  Constants.expoConfig!.extra = { isFirebaseEnabled: true };

  createCrashReporterAdapter().recordError('Failure');

  expect(recordError).toHaveBeenCalledWith('instance', new Error('Failure'));
});

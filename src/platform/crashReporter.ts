import Constants from 'expo-constants';

export interface CrashReporterAdapter {
  /** Records a non-fatal error. It never throws, so it can end a promise chain. */
  recordError(error: unknown): void;
}

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

const consoleReporter: CrashReporterAdapter = { recordError: (error) => console.error(error) };

export function createCrashReporterAdapter(): CrashReporterAdapter {
  if (!Constants.expoConfig?.extra?.isFirebaseEnabled) return consoleReporter;
  // A build without Firebase does not link the native module, and importing the package then throws.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError }: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return {
    recordError: (error) => recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}

import { isRunningInExpoGo } from 'expo';
import { Platform, TextInput } from 'react-native';

import { createNativeAdapters, type PlatformAdapters } from '@/platform/adapters';
import { createCrashReporterAdapter } from '@/platform/crashReporter';

import { createInactiveBackgroundTaskAdapter } from './backgroundTask';
import { createBrowserCallerIdAdapter } from './callerId';
import { createBrowserContactsAdapter } from './contacts';
import { createBrowserDateTimePickerAdapter } from './dateTimePicker';
import { applyDemoDeviceId, createBrowserDeviceAdapter } from './device';
import { createBrowserFileAdapter } from './files';
import { createBrowserLinkAdapter } from './links';
import { createBrowserNotificationTrayAdapter } from './notificationTray';
import { createBrowserPermissionsAdapter } from './permissions';
import { createBrowserPrinterAdapter } from './printer';
import { createBrowserReminderAdapter } from './reminders';
import { IframeRichText } from './richTextView';
import { createBrowserScreenProtectionAdapter } from './screenProtection';
import { createBrowserSecureStorageAdapter } from './secureStorage';
import { createBrowserTransferAdapter } from './transfer';
import { createBrowserVideoAdapter } from './video';

function createBrowserAdapters(): PlatformAdapters {
  const files = createBrowserFileAdapter();
  return {
    backgroundTask: createInactiveBackgroundTaskAdapter(),
    callerId: createBrowserCallerIdAdapter(),
    contacts: createBrowserContactsAdapter(),
    crashReporter: createCrashReporterAdapter(),
    dateTimePicker: createBrowserDateTimePickerAdapter(),
    device: createBrowserDeviceAdapter(),
    files,
    links: createBrowserLinkAdapter(),
    notificationTray: createBrowserNotificationTrayAdapter(),
    permissions: createBrowserPermissionsAdapter(),
    printer: createBrowserPrinterAdapter(),
    reminders: createBrowserReminderAdapter(),
    RichTextView: IframeRichText,
    screenProtection: createBrowserScreenProtectionAdapter(),
    secureStorage: createBrowserSecureStorageAdapter(),
    SheetTextInput: TextInput,
    transfer: createBrowserTransferAdapter(files),
    video: createBrowserVideoAdapter(),
  };
}

/** Stand-ins for the native modules that Expo Go lacks. */
function createExpoGoAdapters(): Partial<PlatformAdapters> {
  return { backgroundTask: createInactiveBackgroundTaskAdapter() };
}

export function createDevAdapters(): PlatformAdapters {
  if (Platform.OS === 'web') return createBrowserAdapters();
  const nativeAdapters = createNativeAdapters();
  return {
    ...nativeAdapters,
    ...(isRunningInExpoGo() ? createExpoGoAdapters() : {}),
    device: applyDemoDeviceId(nativeAdapters.device),
  };
}

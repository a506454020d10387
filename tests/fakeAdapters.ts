import { TextInput } from 'react-native';

import type { PlatformAdapters } from '@/platform/adapters';
import type { SecureStorageAdapter } from '@/platform/secureStorage';

import { createScriptedPushService } from '../dev/platform/push';
import { createFakePermissionsAdapter, createFakeVideoAdapter } from './fakeCapture';
import { createFakeFileAdapter, createFakeTransferAdapter } from './fakeFiles';

function createFakeSecureStorage(): SecureStorageAdapter {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeAdapters(overrides: Partial<PlatformAdapters> = {}): PlatformAdapters {
  return {
    backgroundTask: { registerTask: jest.fn(async () => {}) },
    contacts: { saveContact: jest.fn(async () => true), pickContact: jest.fn(async () => null) },
    crashReporter: { recordError: jest.fn() },
    dateTimePicker: { openDialog: jest.fn(async () => undefined) },
    device: { platform: 'ios', name: 'iPhone 16', getDeviceId: async () => 'device-1' },
    files: createFakeFileAdapter(),
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    notificationTray: {
      prepareChannel: jest.fn(async () => {}),
      showMessage: jest.fn(async () => {}),
      dismissMessage: jest.fn(async () => {}),
      dismissAllMessages: jest.fn(async () => {}),
      onOpen: jest.fn(() => () => {}),
    },
    permissions: createFakePermissionsAdapter(),
    printer: {
      createPdf: jest.fn(async (_html, title) => ({
        uri: 'file:///print.pdf',
        name: `${title}.pdf`,
        mime: 'application/pdf',
      })),
    },
    pushService: createScriptedPushService(),
    reminders: { replaceReminders: jest.fn(async () => {}) },
    RichTextView: () => null,
    screenProtection: { acquireProtection: jest.fn(async () => {}), releaseProtection: jest.fn(async () => {}) },
    secureStorage: createFakeSecureStorage(),
    SheetTextInput: TextInput,
    transfer: createFakeTransferAdapter(),
    video: createFakeVideoAdapter(),
    ...overrides,
  };
}

import { type BackgroundTaskAdapter, createBackgroundTaskAdapter } from './backgroundTask';
import { type CallerIdAdapter, createCallerIdAdapter } from './callerId';
import { type ContactsAdapter, createContactsAdapter } from './contacts';
import { type CrashReporterAdapter, createCrashReporterAdapter } from './crashReporter';
import { createDateTimePickerAdapter, type DateTimePickerAdapter } from './dateTimePicker';
import { createDeviceAdapter, type DeviceAdapter } from './device';
import { createFileAdapter, type FileAdapter } from './files';
import { createLinkAdapter, type LinkAdapter } from './links';
import { createNotificationTrayAdapter, type NotificationTrayAdapter } from './notificationTray';
import { createPermissionsAdapter, type PermissionsAdapter } from './permissions';
import { createPrinterAdapter, type PrinterAdapter } from './printer';
import type { PushService } from './push';
import { createReminderAdapter, type ReminderAdapter } from './reminders';
import { type RichTextViewAdapter, WebViewRichText } from './richTextView';
import { createScreenProtectionAdapter, type ScreenProtectionAdapter } from './screenProtection';
import { createSecureStorageAdapter, type SecureStorageAdapter } from './secureStorage';
import { KeyboardAwareSheetInput, type SheetTextInputAdapter } from './sheetTextInput';
import { createTransferAdapter, type TransferAdapter } from './transfer';
import { createVideoAdapter, type VideoAdapter } from './video';

/** The device capabilities that the entry point passes to the app. */
export interface PlatformAdapters {
  backgroundTask: BackgroundTaskAdapter;
  /** Absent where the incoming-call pop-up is not supported. */
  callerId?: CallerIdAdapter;
  contacts: ContactsAdapter;
  crashReporter: CrashReporterAdapter;
  dateTimePicker: DateTimePickerAdapter;
  device: DeviceAdapter;
  files: FileAdapter;
  links: LinkAdapter;
  notificationTray: NotificationTrayAdapter;
  permissions: PermissionsAdapter;
  printer: PrinterAdapter;
  /** Replaces the service that the socket and the background task feed. */
  pushService?: PushService;
  reminders: ReminderAdapter;
  RichTextView: RichTextViewAdapter;
  screenProtection: ScreenProtectionAdapter;
  secureStorage: SecureStorageAdapter;
  SheetTextInput: SheetTextInputAdapter;
  transfer: TransferAdapter;
  video: VideoAdapter;
}

export function createNativeAdapters(): PlatformAdapters {
  const crashReporter = createCrashReporterAdapter();
  const secureStorage = createSecureStorageAdapter();
  return {
    backgroundTask: createBackgroundTaskAdapter(crashReporter),
    callerId: createCallerIdAdapter(),
    contacts: createContactsAdapter(),
    crashReporter,
    dateTimePicker: createDateTimePickerAdapter(),
    device: createDeviceAdapter(secureStorage),
    files: createFileAdapter(),
    links: createLinkAdapter(),
    notificationTray: createNotificationTrayAdapter(),
    permissions: createPermissionsAdapter(),
    printer: createPrinterAdapter(),
    reminders: createReminderAdapter(),
    RichTextView: WebViewRichText,
    screenProtection: createScreenProtectionAdapter(),
    secureStorage,
    SheetTextInput: KeyboardAwareSheetInput,
    transfer: createTransferAdapter(),
    video: createVideoAdapter(),
  };
}

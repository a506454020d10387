import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushMessage, PushSource } from './push';

const CHANNEL_ID = 'work';

/** The system's notification banners and list. */
export interface NotificationTrayAdapter {
  /** Creates or renames the Android channel. Android shows the permission prompt only once a channel exists. */
  prepareChannel(name: string): Promise<void>;
  /** Replaces a notification with the same `id`. */
  showMessage(message: PushMessage): Promise<void>;
  dismissMessage(id: string): Promise<void>;
  dismissAllMessages(): Promise<void>;
  /** Calls `handler` for each tapped notification or reminder, including one that launched the app. */
  onOpen(handler: (source: PushSource) => void): () => void;
}

function subscribeToTaps(handler: (source: PushSource) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // The system keeps the last response, which a later subscription would open again.
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data as PushSource);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationTrayAdapter(): NotificationTrayAdapter {
  const isAndroid = Platform.OS === 'android';
  // Without a handler nothing is shown in the foreground, and Android shows no banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async prepareChannel(name) {
      if (!isAndroid) return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    async showMessage({ id, title, body, source }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: source, sound: true },
        trigger: isAndroid ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissMessage: Notifications.dismissNotificationAsync,
    dismissAllMessages: Notifications.dismissAllNotificationsAsync,
    onOpen: subscribeToTaps,
  };
}

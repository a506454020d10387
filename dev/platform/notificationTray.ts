import type { NotificationTrayAdapter } from '@/platform/notificationTray';
import type { PushSource } from '@/platform/push';

/** Shows messages with the browser's Notification API. */
export function createBrowserNotificationTrayAdapter(): NotificationTrayAdapter {
  const notificationsById = new Map<string, Notification>();
  const openHandlers = new Set<(source: PushSource) => void>();
  return {
    prepareChannel: async () => {},
    async showMessage({ id, title, body, source }) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        openHandlers.forEach((handler) => handler(source));
      };
      notificationsById.set(id, notification);
    },
    dismissMessage: async (id) => notificationsById.get(id)?.close(),
    dismissAllMessages: async () => notificationsById.forEach((notification) => notification.close()),
    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
  };
}

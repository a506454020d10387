import { focusManager } from '@tanstack/react-query';
import { type AxiosInstance, isAxiosError } from 'axios';
import { getCalendars } from 'expo-localization';
import { shallow } from 'zustand/shallow';

import { listAlerts, type NotificationView, updateNotificationSettings } from '@/api/generated';
import { createHttpClient } from '@/api/http';
import { getLanguage, subscribeToLanguage } from '@/i18n';
import type { PushHandler, PushMessage, PushService } from '@/platform/push';

import type { AccountContext } from '../accountModule';
import type { SocketClient } from '../socket/socketClient';

const CURSOR_KEY = 'push/cursor';
const LOCALE_KEY = 'push/locale';

function toPushMessage({ id, title, preview, sourceType, sourceId, parentId }: NotificationView): PushMessage {
  return { id, title, body: preview, source: { sourceType, sourceId, parentId } };
}

/** A `PushService` without a vendor. The socket announces notifications, and the background task polls for the rest. */
export function createServerPushService(context: AccountContext, socket: SocketClient): PushService {
  const { storage, platform, serverUrl, reportUnauthorized } = context;
  let http: AxiosInstance | undefined;
  let handleMessage: PushHandler | undefined;
  let lastRequest = Promise.resolve();

  /** Requests run one at a time, so that no two polls start from the same cursor. */
  function enqueueRequest(sendRequest: (axios: AxiosInstance) => Promise<void>): Promise<void> {
    lastRequest = lastRequest
      .then(() => http && sendRequest(http))
      .catch((error) => {
        // A failed request stores nothing, so the next event or catch-up repeats it.
        if (!isAxiosError(error)) platform.crashReporter.recordError(error);
      });
    return lastRequest;
  }

  async function deliverAlerts(axios: AxiosInstance): Promise<void> {
    const { data } = await listAlerts({ axios, query: { since: await storage.read<string>(CURSOR_KEY) } });
    await storage.write(CURSOR_KEY, data.until);
    for (const alert of data.items) await handleMessage?.(toPushMessage(alert));
  }

  async function skipAlerts(axios: AxiosInstance): Promise<void> {
    const { data } = await listAlerts({ axios });
    await storage.write(CURSOR_KEY, data.until);
  }

  /** The server needs the time zone for quiet hours and the language for emails. */
  async function reportLocale(axios: AxiosInstance): Promise<void> {
    const locale = { language: getLanguage(), timeZone: getCalendars()[0].timeZone };
    if (shallow(locale, await storage.read(LOCALE_KEY))) return;
    await updateNotificationSettings({ axios, body: locale });
    await storage.write(LOCALE_KEY, locale);
  }

  async function catchUp(): Promise<void> {
    await enqueueRequest(reportLocale);
    // In the foreground, Home already shows what was missed.
    await enqueueRequest(focusManager.isFocused() ? skipAlerts : deliverAlerts);
  }

  return {
    catchUp,
    async register(token) {
      http = createHttpClient(serverUrl, { token, onUnauthorized: reportUnauthorized });
      await catchUp();
    },
    onMessage(handler) {
      const unsubscribeSocket = socket.subscribe('notification.new', () => void enqueueRequest(deliverAlerts));
      const unsubscribeLanguage = subscribeToLanguage(() => void enqueueRequest(reportLocale));
      handleMessage = handler;
      return () => {
        unsubscribeSocket();
        unsubscribeLanguage();
        handleMessage = undefined;
      };
    },
  };
}

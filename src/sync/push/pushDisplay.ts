import { focusManager } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { isItemInView } from '@/navigation/openItem';
import type { ItemReference } from '@/navigation/types';
import type { PlatformAdapters } from '@/platform/adapters';
import type { PushMessage, PushService } from '@/platform/push';

import { type AccountModule, manageSubscriptions } from '../accountModule';

/** Shows the messages of `pushService` as system notifications for as long as the session of `token` lasts. */
export function createPushDisplay(platform: PlatformAdapters, pushService: PushService, token: string): AccountModule {
  const { notificationTray, permissions, crashReporter } = platform;

  async function showMessage(message: PushMessage): Promise<void> {
    if (focusManager.isFocused() && isItemInView(message.source as ItemReference)) return;
    if ((await permissions.getState('notifications')) !== 'granted') return;
    await notificationTray.prepareChannel(i18n.t('home:channelName'));
    await notificationTray.showMessage(message);
  }

  return {
    ...manageSubscriptions(() => {
      const unsubscribe = pushService.onMessage(showMessage);
      pushService.register(token).catch(crashReporter.recordError);
      return [unsubscribe];
    }),
    flush: async () => pushService.catchUp?.(),
    erase: () => notificationTray.dismissAllMessages(),
  };
}

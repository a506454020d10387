import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/platform/PlatformContext';

import { useMemberValue } from './useMemberValue';

/** Shows the system's prompt for notifications once after a sign-in. */
export function useNotificationPrompt(): void {
  const { t } = useTranslation('home');
  const { notificationTray, permissions, crashReporter } = usePlatform();
  const [hasPrompted, setHasPrompted, isLoaded] = useMemberValue('notifications.hasPrompted', false);

  useEffect(() => {
    if (!isLoaded || hasPrompted) return;
    setHasPrompted(true);
    notificationTray
      .prepareChannel(t('channelName'))
      .then(() => permissions.requestAccess('notifications'))
      .catch(crashReporter.recordError);
  }, [isLoaded, hasPrompted, setHasPrompted, notificationTray, permissions, crashReporter, t]);
}

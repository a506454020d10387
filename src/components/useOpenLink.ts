import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/stores/toast';

/** Returns a function that opens a URL in another app, and says so when no app handles it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('editor');
  const { links } = usePlatform();
  return useCallback((url) => void links.openUrl(url).catch(() => showErrorToast(t('link.openFailed'))), [links, t]);
}

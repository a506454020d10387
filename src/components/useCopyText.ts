import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/stores/toast';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  return useCallback(
    (text) => void setStringAsync(text).then(() => showToast(t('copied')), crashReporter.recordError),
    [crashReporter, t],
  );
}

import { useCallback } from 'react';

import { i18n } from '@/i18n';
import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/stores/toast';

/** Returns the handler for a failure to save on the phone, which usually means that its storage is full. */
export function useStorageErrorHandler(): (error: unknown) => void {
  const { crashReporter } = usePlatform();
  return useCallback(
    (error) => {
      crashReporter.recordError(error);
      showErrorToast(i18n.t('sync:errors.storage'));
    },
    [crashReporter],
  );
}

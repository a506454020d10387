import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePlatform } from '@/platform/PlatformContext';

/** Blocks screenshots and recordings while the calling screen is focused. */
export function useScreenProtection(isEnabled: boolean): void {
  const { screenProtection, crashReporter } = usePlatform();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      screenProtection.acquireProtection().catch(crashReporter.recordError);
      return () => void screenProtection.releaseProtection().catch(crashReporter.recordError);
    }, [isEnabled, screenProtection, crashReporter]),
  );
}

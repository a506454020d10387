import { usePlatform } from '@/platform/PlatformContext';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { links, crashReporter } = usePlatform();
  return () => void links.openSettings().catch(crashReporter.recordError);
}

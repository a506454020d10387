import type { BackgroundTaskAdapter } from '@/platform/backgroundTask';

/** A browser and Expo Go run nothing in the background. */
export function createInactiveBackgroundTaskAdapter(): BackgroundTaskAdapter {
  return { registerTask: () => Promise.resolve() };
}

import type { ScreenProtectionAdapter } from '@/platform/screenProtection';

/** A browser cannot block screenshots. */
export function createBrowserScreenProtectionAdapter(): ScreenProtectionAdapter {
  return { acquireProtection: () => Promise.resolve(), releaseProtection: () => Promise.resolve() };
}

import type { CallerIdAccess, CallerIdAdapter } from '@/platform/callerId';

const DIRECTORY_KEY = 'callerId.directory';

const isGranted = (name: keyof CallerIdAccess): boolean => localStorage.getItem(`callerId.${name}`) === 'true';

async function setAccess(name: keyof CallerIdAccess, value: boolean): Promise<void> {
  localStorage.setItem(`callerId.${name}`, String(value));
}

/** A browser receives no calls. It acts as a user who agrees to each request, so the set-up screen can be used. */
export function createBrowserCallerIdAdapter(): CallerIdAdapter {
  return {
    getAccess: async () => ({
      hasScreeningRole: isGranted('hasScreeningRole'),
      canDrawOverlays: isGranted('canDrawOverlays'),
    }),
    async requestScreeningRole() {
      await setAccess('hasScreeningRole', true);
      return true;
    },
    openRoleSettings: () => setAccess('hasScreeningRole', !isGranted('hasScreeningRole')),
    openOverlaySettings: () => setAccess('canDrawOverlays', true),
    writeDirectory: async (directory) => localStorage.setItem(DIRECTORY_KEY, JSON.stringify(directory)),
    deleteDirectory: async () => localStorage.removeItem(DIRECTORY_KEY),
  };
}

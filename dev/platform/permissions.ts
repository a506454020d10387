import { createPermissionsAdapter, type PermissionsAdapter } from '@/platform/permissions';

/** A browser has camera, microphone and notification permissions, but none for contacts. */
export function createBrowserPermissionsAdapter(): PermissionsAdapter {
  const { getState, requestAccess } = createPermissionsAdapter();
  return {
    getState: async (name) => (name === 'contacts' ? 'granted' : getState(name)),
    requestAccess: async (name) => (name === 'contacts' ? 'granted' : requestAccess(name)),
  };
}

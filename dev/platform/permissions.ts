import { createPermissionsAdapter, type PermissionsAdapter, type PermissionState } from '@/platform/permissions';

/**
 * A browser has camera, microphone and notification permissions, but none for contacts. A dialog stands in for that
 * prompt, and its answer lasts until the page reloads.
 */
export function createBrowserPermissionsAdapter(): PermissionsAdapter {
  const { getState, requestAccess } = createPermissionsAdapter();
  let contactsState: PermissionState = 'undetermined';

  function requestContactsAccess(): PermissionState {
    if (contactsState === 'undetermined') {
      contactsState = window.confirm('Allow Crewday to access your contacts?') ? 'granted' : 'denied';
    }
    return contactsState;
  }

  return {
    getState: async (name) => (name === 'contacts' ? contactsState : getState(name)),
    requestAccess: async (name) => (name === 'contacts' ? requestContactsAccess() : requestAccess(name)),
  };
}

import type { SecureStorageAdapter } from '@/platform/secureStorage';
import type { Profile, SignInIdentity } from '@/stores/session';

import { createJsonStorage } from '../storage';

const TOKEN_KEY = 'crewday.sessionToken';

export type Session = {
  token: string;
  identity: SignInIdentity;
  profile: Profile;
  /** `erasing` is stored first at sign-out, so the next launch finishes an erase that was interrupted. */
  state: 'active' | 'expired' | 'erasing';
};

export interface SessionStorage {
  /** Rejects when the token is unreadable, as it is between a reboot and the first unlock. */
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  /** Removes the session, and keeps only `lastIdentity` for the sign-in form. */
  removeSession(lastIdentity: SignInIdentity): Promise<void>;
  readLastIdentity(): Promise<SignInIdentity | null>;
}

export function createSessionStorage(secureStorage: SecureStorageAdapter): SessionStorage {
  const storage = createJsonStorage('device');
  return {
    async readSession() {
      const session = await storage.read<Omit<Session, 'token'>>('session');
      if (!session) {
        // The iOS keychain outlives an uninstall and AsyncStorage does not, so a token alone predates a reinstall.
        await secureStorage.removeItem(TOKEN_KEY);
        return null;
      }
      const token = await secureStorage.getItem(TOKEN_KEY);
      const isTokenLost = !token && session.state === 'active';
      return { ...session, token: token ?? '', state: isTokenLost ? 'expired' : session.state };
    },
    async writeSession({ token, ...session }) {
      await secureStorage.setItem(TOKEN_KEY, token);
      await storage.write('session', session);
    },
    async removeSession(lastIdentity) {
      await secureStorage.removeItem(TOKEN_KEY);
      await storage.remove('session');
      await storage.write('lastIdentity', lastIdentity);
    },
    readLastIdentity: async () => (await storage.read<SignInIdentity>('lastIdentity')) ?? null,
  };
}

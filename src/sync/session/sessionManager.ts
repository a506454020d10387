import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRetryableError } from '@/api/errors';
import { signOut } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import type { PlatformAdapters } from '@/platform/adapters';
import {
  type Credentials,
  type Profile,
  type SessionStatus,
  type SignOutReason,
  useSessionStore,
} from '@/stores/session';

import { type Account, createAccount } from '../account';
import { requestSession } from './authRequests';
import { createSessionStorage, type Session } from './sessionStorage';

export interface SessionManager {
  accountStore: StoreApi<{ account: Account | null }>;
  getAccount(): Account | null;
  /** Opens the stored session. Does nothing once it has succeeded. */
  restoreSession(): Promise<void>;
  /** Rejects with the request's error. Otherwise the session store has the resulting status. */
  signIn(credentials: Credentials): Promise<void>;
  cancelPendingSignIn(): void;
  completePasswordChange(): Promise<void>;
  /** Erases the member's data on this phone, also when the server cannot be reached. */
  signOut(): Promise<void>;
}

type OpenSession = { session: Session; account: Account };

function getSessionStatus({ state, profile }: Session): SessionStatus {
  if (state !== 'active') return 'expired';
  return profile.mustChangePassword ? 'passwordChangeRequired' : 'signedIn';
}

function isSignOutReason(code: string): code is SignOutReason {
  return code === 'device_revoked' || code === 'member_disabled';
}

export function createSessionManager(platform: PlatformAdapters): SessionManager {
  const { recordError } = platform.crashReporter;
  const sessionStorage = createSessionStorage(platform.secureStorage);
  const accountStore = createStore<{ account: Account | null }>(() => ({ account: null }));
  let current: OpenSession | null = null;
  let lastTransition: Promise<void> = Promise.resolve();

  /** Runs transitions one at a time, so a sign-in never overlaps an erase. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  /** Handles an event of `account`, unless an earlier transition has closed it. Concurrent 401s therefore cause one sign-out. */
  function handleAccountEvent(account: Account, transition: (open: OpenSession) => Promise<void>): void {
    runTransition(async () => (current?.account === account ? transition(current) : undefined)).catch(recordError);
  }

  async function loadSession(session: Session): Promise<OpenSession> {
    const account: Account = createAccount(platform, session, {
      onUnauthorized: (code) =>
        handleAccountEvent(account, (open) =>
          isSignOutReason(code) ? eraseSession(open, code) : updateSession(open, { state: 'expired' }),
        ),
      onProfile: (profile) => handleAccountEvent(account, (open) => updateSession(open, { profile })),
    });
    await account.load();
    return { session, account };
  }

  function publishSession({ session, account }: OpenSession): void {
    current = { session, account };
    const { profile, identity } = session;
    const status = getSessionStatus(session);
    client.setConfig({ axios: account.http });
    if (status === 'signedIn') account.start();
    if (status === 'expired') account.stop();
    accountStore.setState({ account });
    useSessionStore.setState({ status, profile, identity, pendingCredentials: null, signOutReason: null });
  }

  async function updateSession(open: OpenSession, changes: Partial<Session>): Promise<void> {
    const session = { ...open.session, ...changes };
    if (JSON.stringify(session) === JSON.stringify(open.session)) return;
    publishSession({ ...open, session });
    await sessionStorage.writeSession(session);
  }

  async function eraseSession({ session, account }: OpenSession, signOutReason: SignOutReason | null): Promise<void> {
    const identity = { ...session.identity, loginId: '' };
    current = null;
    account.stop();
    // A full disk must not prevent the erase.
    await sessionStorage.writeSession({ ...session, state: 'erasing' }).catch(recordError);
    client.setConfig({ axios: undefined });
    accountStore.setState({ account: null });
    useSessionStore.setState({ status: 'signedOut', profile: null, identity, signOutReason, hasSignedOut: true });
    await account.erase();
    await sessionStorage.removeSession(identity);
  }

  async function restoreSession(): Promise<void> {
    if (useSessionStore.getState().status !== 'restoring') return;
    const session = await sessionStorage.readSession();
    if (!session)
      return useSessionStore.setState({ identity: await sessionStorage.readLastIdentity(), status: 'signedOut' });
    const open = await loadSession(session);
    if (session.state === 'erasing') return eraseSession(open, null);
    publishSession(open);
    // A paused account sends nothing else, and must still learn that its device was revoked.
    if (getSessionStatus(session) !== 'signedIn') open.account.checkSession();
  }

  async function applySignIn(credentials: Credentials, session: Session | null): Promise<void> {
    // The device of an expired session is pending again only if it was revoked meanwhile.
    if (current && current.account.memberId !== session?.profile.member.id) await eraseSession(current, null);
    if (!session)
      return useSessionStore.setState({
        status: 'pendingDevice',
        pendingCredentials: credentials,
        signOutReason: null,
      });
    await sessionStorage.writeSession(session);
    current?.account.close();
    publishSession(await loadSession(session));
  }

  async function endSession(open: OpenSession): Promise<void> {
    if (open.session.state === 'active') {
      // An unreachable server keeps the session until it expires. Its only token is erased here.
      signOut({ axios: open.account.http }).catch((error) => isRetryableError(error) || recordError(error));
    }
    await eraseSession(open, null);
  }

  function clearPasswordRequirement(open: OpenSession): Promise<void> {
    const profile: Profile = { ...open.session.profile, mustChangePassword: false };
    return updateSession(open, { profile });
  }

  return {
    accountStore,
    getAccount: () => accountStore.getState().account,
    restoreSession: () => runTransition(restoreSession),
    async signIn(credentials) {
      const session = await requestSession(credentials, platform.device);
      await runTransition(() => applySignIn(credentials, session));
    },
    cancelPendingSignIn() {
      const credentials = useSessionStore.getState().pendingCredentials;
      if (!credentials) return;
      const identity = { serverUrl: credentials.serverUrl, companyCode: credentials.companyCode, loginId: '' };
      useSessionStore.setState({ status: 'signedOut', pendingCredentials: null, identity });
    },
    completePasswordChange: () => runTransition(async () => (current ? clearPasswordRequirement(current) : undefined)),
    signOut: () => runTransition(async () => (current ? endSession(current) : undefined)),
  };
}

import { create } from 'zustand';

import type { GetAccountResponse } from '@/api/generated';

export type SessionStatus =
  'restoring' | 'signedOut' | 'pendingDevice' | 'passwordChangeRequired' | 'expired' | 'signedIn';
export type SignOutReason = 'device_revoked' | 'member_disabled';
export type Profile = GetAccountResponse;
export type SignInIdentity = { serverUrl: string; companyCode: string; loginId: string };
export type Credentials = SignInIdentity & { password: string };

export type SessionState = {
  status: SessionStatus;
  profile: Profile | null;
  /** Who is signed in. After sign-out, what the sign-in form starts with. */
  identity: SignInIdentity | null;
  /** Held in memory only, to sign in again when the device is approved. */
  pendingCredentials: Credentials | null;
  /** Why the server ended the last session. */
  signOutReason: SignOutReason | null;
  /** True once a session has ended since the app launched. */
  hasSignedOut: boolean;
};

/** Only the sync engine writes to this store. */
export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  profile: null,
  identity: null,
  pendingCredentials: null,
  signOutReason: null,
  hasSignedOut: false,
}));

function useProfile(): Profile {
  const profile = useSessionStore((state) => state.profile);
  if (!profile) throw new Error('useProfile requires a signed-in member');
  return profile;
}

export function useCurrentMember(): Profile['member'] {
  return useProfile().member;
}

export function useCurrentOrganization(): Profile['organization'] {
  return useProfile().organization;
}

export function useIsAdmin(): boolean {
  return useCurrentMember().role === 'admin';
}

import type { ReactNode } from 'react';

import { useSessionStore } from '@/stores/session';

import { ExpiredSessionScreen } from './ExpiredSessionScreen';
import { PendingDeviceScreen } from './PendingDeviceScreen';
import { RequiredPasswordChangeScreen } from './RequiredPasswordChangeScreen';
import { SignInScreen } from './SignInScreen';

/** Shows the next step that the session needs before it is usable. */
export function AuthScreen(): ReactNode {
  const { status, identity, pendingCredentials } = useSessionStore();
  if (status === 'pendingDevice' && pendingCredentials) return <PendingDeviceScreen credentials={pendingCredentials} />;
  if (status === 'expired' && identity) return <ExpiredSessionScreen identity={identity} />;
  if (status === 'passwordChangeRequired') return <RequiredPasswordChangeScreen />;
  return <SignInScreen />;
}

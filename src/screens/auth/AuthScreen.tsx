import type { ReactNode } from 'react';

import { useSessionStore } from '@/stores/session';

import { ExpiredSessionScreen } from './ExpiredSessionScreen';
import { PendingDeviceScreen } from './PendingDeviceScreen';
import { RequiredPasswordChangeScreen } from './RequiredPasswordChangeScreen';
import { SignInScreen } from './SignInScreen';

/** Shows the step that stands between the user and a usable session. */
export function AuthScreen(): ReactNode {
  const { status, identity, pendingCredentials } = useSessionStore();
  if (status === 'pendingDevice' && pendingCredentials) return <PendingDeviceScreen credentials={pendingCredentials} />;
  if (status === 'expired' && identity) return <ExpiredSessionScreen identity={identity} />;
  if (status === 'passwordChangeRequired') return <RequiredPasswordChangeScreen />;
  return <SignInScreen />;
}

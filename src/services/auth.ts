import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isRetryableError } from '@/api/errors';
import { changePassword, type DeviceState } from '@/api/generated';
import type { Credentials } from '@/stores/session';
import { requestDeviceState } from '@/sync/session/authRequests';

import { useSyncEngine } from './account';

const DEVICE_POLL_INTERVAL_MS = 3_000;

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const engine = useSyncEngine();
  // The variables include the password, so the mutation cache must not keep them.
  return useMutation({ mutationFn: engine.signIn, gcTime: 0 });
}

/** Polls the state of this device, and signs in with `credentials` once an admin has approved it. */
export function useDeviceApproval(credentials: Credentials): UseQueryResult<DeviceState> {
  const engine = useSyncEngine();
  return useQuery({
    queryKey: ['deviceApproval'],
    async queryFn({ signal }) {
      const state = await requestDeviceState(credentials, engine.platform.device);
      if (state === 'approved' && !signal.aborted) await engine.signIn(credentials);
      return state;
    },
    // Repeating a refused sign-in would count toward the limit of failed attempts.
    refetchInterval: ({ state }) =>
      state.data === 'revoked' || (state.error && !isRetryableError(state.error)) ? false : DEVICE_POLL_INTERVAL_MS,
  });
}

type PasswordChange = { currentPassword: string; newPassword: string };

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  const engine = useSyncEngine();
  return useMutation({
    async mutationFn(body) {
      await changePassword({ body });
      await engine.completePasswordChange();
    },
    gcTime: 0,
  });
}

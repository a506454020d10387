import { type DeviceState, getDeviceState, signIn } from '@/api/generated';
import { createHttpClient } from '@/api/http';
import { isAllowedServerUrl } from '@/api/serverUrl';
import type { DeviceAdapter } from '@/platform/device';
import type { Credentials, SignInIdentity } from '@/stores/session';

import type { Session } from './sessionStorage';

/** Resolves with null when the device waits for an admin's approval. */
export async function requestSession(
  { password, ...identity }: Credentials,
  device: DeviceAdapter,
): Promise<Session | null> {
  const { serverUrl, companyCode, loginId } = identity;
  if (!isAllowedServerUrl(serverUrl)) throw new Error(`serverUrl=${serverUrl} is not an https URL`);
  const deviceId = await device.getDeviceId();
  const { data: result } = await signIn({
    axios: createHttpClient(serverUrl),
    body: { companyCode, loginId, password, deviceId, platform: device.platform, deviceName: device.name },
  });
  if (result.state !== 'approved') return null;
  const { token, member, organization, mustChangePassword } = result;
  return { token, identity, profile: { member, organization, mustChangePassword }, state: 'active' };
}

export async function requestDeviceState(
  { serverUrl, companyCode, loginId }: SignInIdentity,
  device: DeviceAdapter,
): Promise<DeviceState> {
  const body = { companyCode, loginId, deviceId: await device.getDeviceId() };
  const { data } = await getDeviceState({ axios: createHttpClient(serverUrl), body });
  return data.state;
}

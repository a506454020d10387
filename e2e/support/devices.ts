import { randomUUID } from 'node:crypto';

import { signIn } from '@/api/generated';

import type { TestMember } from './members';

/** Signs the member in on an unknown device, which then waits for approval. */
export async function requestDevice(
  { client, companyCode, loginId, password }: TestMember,
  deviceName: string,
): Promise<void> {
  await signIn({
    client,
    body: { companyCode, loginId, password, deviceId: randomUUID(), platform: 'android', deviceName },
  });
}

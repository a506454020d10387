import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { type MemberCreate, signIn } from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import { getServiceUrl } from './serviceUrls';

const PASSWORD = 'e2e-test-password';

export type Login = { companyCode: string; loginId: string; password: string; deviceId: string };

/** `deviceId` is approved. Pass `client` to a generated API function to call it as this member. */
export type TestMember = Login & { id: string; name: string; email: string; client: Client };

type MemberFields = Pick<TestMember, 'loginId' | 'name' | 'email' | 'password'>;
type MemberOptions = Partial<Pick<MemberCreate, 'loginId' | 'role' | 'title' | 'deptId' | 'phones'>>;

export type TestOrganization = {
  companyCode: string;
  admin: TestMember;
  /** "Mina Kim" gets the login ID mina.kim and the address mina.kim@example.com. */
  createMember: (name: string, options?: MemberOptions) => Promise<TestMember>;
};

type Session = { id: string; client: Client };

/** Signs in through the API on a device that is approved, or is the member's first. */
export async function createApiSession({ companyCode, loginId, password, deviceId }: Login): Promise<Session> {
  const client = createClient({ baseURL: getServiceUrl('api'), throwOnError: true });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (!axios.isAxiosError(error) || !error.response) throw error;
    const { config, status, data } = error.response;
    error.message = `${config.method?.toUpperCase()} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
    throw error;
  });
  const { data } = await signIn({
    client,
    body: { companyCode, loginId, password, deviceId, platform: 'android', deviceName: 'Pixel 9' },
  });
  if (data.state !== 'approved') throw new Error(`deviceId=${deviceId} is not approved for loginId=${loginId}.`);
  client.setConfig({ headers: { Authorization: `Bearer ${data.token}` } });
  return { id: data.member.id, client };
}

function buildMemberFields(name: string, loginId: string): MemberFields {
  return { loginId, name, email: `${loginId}@example.com`, password: PASSWORD };
}

async function signInOnFirstDevice(companyCode: string, fields: MemberFields): Promise<TestMember> {
  const login = { ...fields, companyCode, deviceId: randomUUID() };
  return { ...login, ...(await createApiSession(login)) };
}

export async function createOrganization(): Promise<TestOrganization> {
  const organizationsUrl = `${getServiceUrl('fixtures')}/organizations`;
  const companyCode = randomUUID().slice(-12).toUpperCase();
  const adminFields = buildMemberFields('Ada Admin', 'admin');
  await axios.post(organizationsUrl, { name: 'Test Company', companyCode, admin: adminFields });
  return {
    companyCode,
    admin: await signInOnFirstDevice(companyCode, adminFields),
    async createMember(name, options = {}) {
      const fields = buildMemberFields(name, options.loginId ?? name.toLowerCase().replaceAll(' ', '.'));
      await axios.post(`${organizationsUrl}/${companyCode}/members`, { ...options, ...fields });
      return signInOnFirstDevice(companyCode, fields);
    },
  };
}

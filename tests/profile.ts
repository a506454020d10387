import type { Profile } from '@/stores/session';

export function buildProfile(member: Partial<Profile['member']> = {}): Profile {
  return {
    member: {
      id: 'member-1',
      orgId: 'organization-1',
      name: 'Jun Park',
      loginId: 'jun',
      photoFileId: null,
      deptId: null,
      title: 'Warehouse lead',
      email: 'jun@example.com',
      mailAddress: 'jun@example.com',
      phones: [],
      formattedPhones: [],
      role: 'member',
      status: 'active',
      ...member,
    },
    organization: {
      id: 'organization-1',
      name: 'Harbor Supply',
      companyCode: 'HARBOR',
      timeZone: 'UTC',
      phoneRegion: 'US',
      firstDayOfWeek: 1,
    },
    mustChangePassword: false,
  };
}

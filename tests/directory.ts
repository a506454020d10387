import type { CompanyDirectory, MemberView } from '@/api/generated/types.gen';

export function buildMember(id: string, name: string, fields: Partial<MemberView> = {}): MemberView {
  const email = `${id}@harbor.example`;
  return {
    id,
    name,
    loginId: id,
    email,
    mailAddress: email,
    photoFileId: null,
    deptId: null,
    title: '',
    phones: [],
    formattedPhones: [],
    role: 'member',
    status: 'active',
    ...fields,
  };
}

/** Jun Park is the member whom `startSignedInEngine` signs in. */
export function buildDirectory(): CompanyDirectory {
  return {
    departments: [
      { id: 'operations', name: 'Operations', parentId: null, sort: 0 },
      { id: 'logistics', name: 'Logistics', parentId: 'operations', sort: 0 },
      { id: 'sales', name: 'Sales', parentId: null, sort: 1 },
    ],
    members: [
      buildMember('ana', 'Ana Silva', { deptId: 'logistics', status: 'disabled' }),
      buildMember('daniel', 'Daniel Kim', { deptId: 'sales', title: 'Account manager' }),
      buildMember('member-1', 'Jun Park', { deptId: 'logistics' }),
      buildMember('mina', 'Mina Kim', { deptId: 'logistics', title: 'Logistics manager' }),
      buildMember('omar', 'Omar Haddad', { deptId: 'operations', title: 'Director' }),
    ],
  };
}

import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import type { FormErrorTarget } from '@/api/errors';
import { listAuditEntriesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import {
  createDepartment,
  createMember,
  deleteDepartment,
  disableMember,
  enableMember,
  resetMemberPassword,
  updateDepartment,
  updateMember,
  updateOrganization,
} from '@/api/generated/sdk.gen';
import type {
  AuditEntryView,
  DepartmentCreate,
  DepartmentUpdate,
  MemberAccount,
  MemberCreate,
  MemberStatus,
  MemberUpdate,
} from '@/api/generated/types.gen';
import { CURSOR_PAGING, flattenPages } from '@/api/paging';
import type { CompanyFormValues, MemberFormValues } from '@/lib/organization/formSchemas';
import { type Mutation, useOnlineMutation } from '@/services/useOnlineMutation';

function useOrganizationMutation<Variables, Data, Values extends FieldValues>(
  mutationFn: (variables: Variables) => Promise<Data>,
  form?: FormErrorTarget<Values>,
): Mutation<Variables, Data> {
  return useOnlineMutation({ mutationFn, form, invalidates: ['organization'] });
}

export function useCreateMember(form: FormErrorTarget<MemberFormValues>): Mutation<MemberCreate, MemberAccount> {
  return useOrganizationMutation(async (body) => (await createMember({ body })).data, form);
}

export function useUpdateMember(id: string, form?: FormErrorTarget<MemberFormValues>): Mutation<MemberUpdate> {
  return useOrganizationMutation((body) => updateMember({ path: { id }, body }), form);
}

export function useSetMemberStatus(id: string): Mutation<MemberStatus> {
  return useOrganizationMutation((status) =>
    status === 'active' ? enableMember({ path: { id } }) : disableMember({ path: { id } }),
  );
}

export function useResetMemberPassword(id: string): Mutation<string> {
  return useOrganizationMutation((password) => resetMemberPassword({ path: { id }, body: { password } }));
}

export function useAddDepartment(): Mutation<DepartmentCreate> {
  return useOrganizationMutation((body) => createDepartment({ body }));
}

export function useChangeDepartment(): Mutation<DepartmentUpdate & { id: string }> {
  return useOrganizationMutation(({ id, ...body }) => updateDepartment({ path: { id }, body }));
}

export function useRemoveDepartment(): Mutation<string> {
  return useOrganizationMutation((id) => deleteDepartment({ path: { id } }));
}

export function useSaveCompanySettings(form: FormErrorTarget<CompanyFormValues>): Mutation<CompanyFormValues> {
  return useOrganizationMutation((body) => updateOrganization({ body }), form);
}

export function useAuditLog(): UseInfiniteQueryResult<AuditEntryView[], unknown> {
  return useInfiniteQuery({
    ...listAuditEntriesInfiniteOptions(),
    ...CURSOR_PAGING,
    select: flattenPages,
    // Device changes and downloads add entries without announcing a change to the organization.
    refetchOnMount: 'always',
  });
}

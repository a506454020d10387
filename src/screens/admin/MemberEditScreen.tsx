import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { MemberFormFields } from '@/components/admin/MemberFormFields';
import { useFormExit } from '@/layout/formExit';
import { FormFallback } from '@/layout/FormFallback';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import { memberFormSchema, type MemberFormValues, toMemberFormValues } from '@/lib/organization/formSchemas';
import { pickChangedFields } from '@/lib/pickChangedFields';
import type { ScreenProps } from '@/navigation/types';
import { useUpdateMember } from '@/services/admin/organization';
import { useDirectory } from '@/services/directory';
import { MemberNotFound } from '@/components/organization/MemberNotFound';

function MemberEditForm({ member }: { member: MemberView }): ReactNode {
  const { t } = useTranslation('admin');
  const { closeForm } = useFormExit();
  const [initialValues] = useState(() => toMemberFormValues(member));
  const form = useForm<MemberFormValues>({
    defaultValues: initialValues,
    resolver: createFormResolver(memberFormSchema),
  });
  const update = useUpdateMember(member.id, form);
  return (
    <FormScaffold
      title={t('members.edit')}
      isDirty={form.formState.isDirty}
      isSubmitting={update.isPending || update.isSuccess}
      onSubmit={form.handleSubmit((values) =>
        update.mutate(pickChangedFields(initialValues, values), { onSuccess: closeForm }),
      )}
    >
      <MemberFormFields form={form} />
    </FormScaffold>
  );
}

export function MemberEditScreen({ route }: ScreenProps<'MemberEdit'>): ReactNode {
  const { t } = useTranslation('admin');
  const query = useDirectory();
  const member = query.data?.membersById.get(route.params.memberId);
  if (member) return <MemberEditForm member={member} />;
  return (
    <FormFallback title={t('members.edit')} query={query}>
      <MemberNotFound directoryQuery={query} />
    </FormFallback>
  );
}

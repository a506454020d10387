import { randomUUID } from 'expo-crypto';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MemberAccount } from '@/api/generated/types.gen';
import { MemberFormFields } from '@/components/admin/MemberFormFields';
import { buildRoleOptions } from '@/components/admin/roleOptions';
import { Banner } from '@/components/Banner';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { generateTemporaryPassword } from '@/lib/admin/temporaryPassword';
import { createFormResolver } from '@/lib/formResolver';
import { memberFormSchema, type MemberFormValues, NEW_MEMBER_VALUES } from '@/lib/organization/formSchemas';
import { showSignInDetails } from '@/modals/admin/showSignInDetails';
import { OptionField } from '@/modals/OptionField';
import { useCreateMember } from '@/services/admin/organization';

export function MemberNewScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { closeForm } = useFormExit();
  // One id and password for every attempt make a retry after a lost response a replay.
  const [{ id, password }] = useState(() => ({ id: randomUUID(), password: generateTemporaryPassword() }));
  const form = useForm<MemberFormValues>({
    defaultValues: NEW_MEMBER_VALUES,
    resolver: createFormResolver(memberFormSchema),
  });
  const creation = useCreateMember(form);

  function finishCreation({ name, loginId }: MemberAccount): void {
    closeForm();
    showSignInDetails({ name, loginId, password });
  }

  return (
    <FormScaffold
      title={t('members.add')}
      submitLabel={t('common:actions.add')}
      isDirty={form.formState.isDirty}
      isSubmitting={creation.isPending || creation.isSuccess}
      onSubmit={form.handleSubmit((values) =>
        creation.mutate({ ...values, id, password }, { onSuccess: finishCreation }),
      )}
    >
      <MemberFormFields form={form} autoFocus />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <OptionField
            label={t('roles.title')}
            options={buildRoleOptions()}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Banner tone="blue" icon={KeyRound} message={t('members.passwordNote')} />
    </FormScaffold>
  );
}

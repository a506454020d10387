import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { CopyableRow } from '@/components/organization/CopyableRow';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import { companyFormSchema, type CompanyFormValues } from '@/lib/organization/formSchemas';
import { CountryField } from '@/modals/admin/CountryField';
import { TimeZoneField } from '@/modals/TimeZoneField';
import { useSaveCompanySettings } from '@/services/admin/organization';
import { useCurrentOrganization } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { closeForm } = useFormExit();
  const { name, timeZone, phoneRegion, companyCode } = useCurrentOrganization();
  const form = useForm<CompanyFormValues>({
    defaultValues: { name, timeZone, phoneRegion },
    resolver: createFormResolver(companyFormSchema),
  });
  const save = useSaveCompanySettings(form);

  function finishSaving(): void {
    showToast(t('common:saved'));
    closeForm();
  }

  return (
    <FormScaffold
      title={t('company.title')}
      isDirty={form.formState.isDirty}
      isSubmitting={save.isPending || save.isSuccess}
      onSubmit={form.handleSubmit((values) => save.mutate(values, { onSuccess: finishSaving }))}
    >
      <FormTextField control={form.control} name="name" label={t('company.name')} returnKeyType="done" />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            label={t('company.timeZone')}
            hint={t('company.timeZoneHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="phoneRegion"
        render={({ field, fieldState }) => (
          <CountryField
            label={t('company.phoneRegion')}
            hint={t('company.phoneRegionHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Field label={t('company.code')} isLabelHidden hint={t('company.codeHint')}>
        <Card padding="none">
          <CopyableRow label={t('company.code')} value={companyCode} />
        </Card>
      </Field>
    </FormScaffold>
  );
}

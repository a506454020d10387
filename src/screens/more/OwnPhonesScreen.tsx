import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneListField } from '@/components/organization/PhoneListField';
import { Text } from '@/components/Text';
import { useFormExit } from '@/layout/formExit';
import { FormScaffold } from '@/layout/FormScaffold';
import { createFormResolver } from '@/lib/formResolver';
import { phonesFormSchema, type PhonesFormValues } from '@/lib/organization/formSchemas';
import { useOwnProfile, useSaveOwnPhones } from '@/services/profile';

export function OwnPhonesScreen(): ReactNode {
  const { t } = useTranslation(['more', 'common']);
  const { closeForm } = useFormExit();
  const { formattedPhones } = useOwnProfile();
  const form = useForm<PhonesFormValues>({
    defaultValues: { phones: formattedPhones },
    resolver: createFormResolver(phonesFormSchema),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'phones' });
  const save = useSaveOwnPhones(form);
  return (
    <FormScaffold
      title={t('profile.phonesTitle')}
      offlineMessage={t('common:states.offlineChanges')}
      isDirty={form.formState.isDirty}
      isSubmitting={save.isPending || save.isSuccess}
      onSubmit={form.handleSubmit((values) => save.mutate(values, { onSuccess: closeForm }))}
    >
      <Text color="foreground-secondary">{t('profile.phonesVisibility')}</Text>
      <PhoneListField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </FormScaffold>
  );
}

import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { PhoneListField } from '@/components/organization/PhoneListField';
import { SelectField } from '@/components/SelectField';
import type { TextFieldProps } from '@/components/TextField';
import { formatDepartmentPath } from '@/lib/directory/directoryIndex';
import type { MemberFormValues } from '@/lib/organization/formSchemas';
import { pickDepartment } from '@/modals/admin/pickDepartment';
import { useDirectory } from '@/services/directory';

type DepartmentFieldProps = { value: string | null; onChange: (departmentId: string | null) => void; error?: string };

function DepartmentField({ value, onChange, error }: DepartmentFieldProps): ReactNode {
  const { t } = useTranslation('organization');
  const directory = useDirectory().data;
  const label = t('fields.department');
  const noneLabel = t('noDepartment');

  async function openPicker(): Promise<void> {
    const departmentId = directory && (await pickDepartment({ title: label, directory, value, noneLabel }));
    if (departmentId !== undefined) onChange(departmentId);
  }

  return (
    <SelectField
      label={label}
      icon={Network}
      placeholder={noneLabel}
      value={directory && formatDepartmentPath(directory, value)}
      error={error}
      isDisabled={!directory}
      onPress={openPicker}
    />
  );
}

type Props = { form: UseFormReturn<MemberFormValues>; autoFocus?: boolean };

export function MemberFormFields({ form, autoFocus }: Props): ReactNode {
  const { t } = useTranslation(['organization', 'admin']);
  const { control } = form;

  function buildNextKeyProps(nextName: 'loginId' | 'title' | 'email'): Partial<TextFieldProps> {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) };
  }

  return (
    <>
      <FormTextField
        {...buildNextKeyProps('loginId')}
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...buildNextKeyProps('title')}
        control={control}
        name="loginId"
        label={t('fields.loginId')}
        hint={t('admin:members.loginIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="deptId"
        render={({ field, fieldState }) => (
          <DepartmentField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FormTextField
        {...buildNextKeyProps('email')}
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('admin:optional')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        placeholder={t('admin:optional')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="phones"
        render={({ field, fieldState }) => (
          <PhoneListField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
    </>
  );
}

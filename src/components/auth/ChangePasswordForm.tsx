import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyFieldErrors } from '@/api/errors';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { createFormResolver } from '@/lib/formResolver';
import { useChangePassword } from '@/services/auth';
import { showToast } from '@/stores/toast';

import { AuthErrorBanner } from './AuthErrorBanner';
import { buildPasswordChangeSchema, MIN_PASSWORD_LENGTH, type PasswordChangeValues } from './schemas';

type Props = {
  /** The current password is one that an admin set. */
  isTemporary?: boolean;
  onChanged?: () => void;
};

export function ChangePasswordForm({ isTemporary = false, onChanged }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const changePassword = useChangePassword();
  const [formError, setFormError] = useState<unknown>(null);
  const form = useForm<PasswordChangeValues>({
    resolver: createFormResolver(buildPasswordChangeSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  const submitForm = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    setFormError(null);
    try {
      await changePassword.mutateAsync({ currentPassword, newPassword });
      showToast(t('password.changed'));
      onChanged?.();
    } catch (error) {
      if (!applyFieldErrors(error, form)) setFormError(error);
    }
  });

  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t(isTemporary ? 'password.temporary' : 'password.current')}
        icon={KeyRound}
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.rule', { min: MIN_PASSWORD_LENGTH })}
        icon={Lock}
        isPassword
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('password.confirmation')}
        icon={Lock}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <AuthErrorBanner error={formError} onRetry={submitForm} />
      <Button label={t('password.action')} isLoading={changePassword.isPending} onPress={submitForm} className="mt-2" />
    </View>
  );
}

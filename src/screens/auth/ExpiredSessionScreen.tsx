import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AuthErrorBanner } from '@/components/auth/AuthErrorBanner';
import { AuthFormFrame } from '@/components/auth/AuthFormFrame';
import { ForgottenPasswordHelp } from '@/components/auth/ForgottenPasswordHelp';
import { buildPasswordSchema, type PasswordValues } from '@/components/auth/schemas';
import { useSignOut } from '@/components/auth/useSignOut';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Logo } from '@/components/Logo';
import { createFormResolver } from '@/lib/formResolver';
import { playHaptic } from '@/lib/haptics';
import { useAccount } from '@/services/account';
import { useSignIn } from '@/services/auth';
import { type SignInIdentity, useCurrentMember } from '@/stores/session';

type Props = { identity: SignInIdentity };

export function ExpiredSessionScreen({ identity }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const { name } = useCurrentMember();
  const unsentCount = useAccount().countUnsent();
  const signIn = useSignIn();
  const { signOut } = useSignOut();
  const form = useForm<PasswordValues>({
    resolver: createFormResolver(buildPasswordSchema(t)),
    defaultValues: { password: '' },
  });

  const submitForm = form.handleSubmit(({ password }) => {
    Keyboard.dismiss();
    if (!signIn.isPending) signIn.mutate({ ...identity, password }, { onError: () => playHaptic('error') });
  });

  return (
    <AuthFormFrame picture={<Logo />} title={t('expired.title')} message={t('expired.message', { name })}>
      {unsentCount > 0 && (
        <Banner tone="blue" icon={CloudUpload} message={t('expired.unsent', { count: unsentCount })} />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        icon={Lock}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <AuthErrorBanner error={signIn.error} onRetry={submitForm} />
      <Button label={t('expired.action')} isLoading={signIn.isPending} onPress={submitForm} className="mt-2" />
      <Button label={t('useAnotherAccount')} variant="secondary" onPress={signOut} className="-mt-1" />
      <ForgottenPasswordHelp />
    </AuthFormFrame>
  );
}

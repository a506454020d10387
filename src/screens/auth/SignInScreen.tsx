import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { applyFieldErrors } from '@/api/errors';
import { isAllowedServerUrl } from '@/api/serverUrl';
import { AuthErrorBanner } from '@/components/auth/AuthErrorBanner';
import { AuthFormFrame } from '@/components/auth/AuthFormFrame';
import { ForgottenPasswordHelp } from '@/components/auth/ForgottenPasswordHelp';
import { buildSignInSchema } from '@/components/auth/schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Logo } from '@/components/Logo';
import { createFormResolver } from '@/lib/formResolver';
import { playHaptic } from '@/lib/haptics';
import { useSyncEngine } from '@/services/account';
import { useSignIn } from '@/services/auth';
import { type Credentials, useSessionStore } from '@/stores/session';

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { serverUrl } = useSyncEngine();
  const { identity, signOutReason } = useSessionStore();
  const signIn = useSignIn();
  const form = useForm<Credentials>({
    resolver: createFormResolver(buildSignInSchema(t)),
    defaultValues: {
      serverUrl: serverUrl ?? identity?.serverUrl ?? '',
      companyCode: identity?.companyCode ?? '',
      loginId: '',
      password: '',
    },
  });

  function handleError(error: Error): void {
    playHaptic('error');
    applyFieldErrors(error, form);
  }

  const submitForm = form.handleSubmit((credentials) => {
    Keyboard.dismiss();
    if (!signIn.isPending) signIn.mutate(credentials, { onError: handleError });
  });

  return (
    <AuthFormFrame picture={<Logo />} title={t('signIn.title')} message={t('signIn.message')}>
      {signOutReason && <Banner icon={ShieldAlert} message={t(`signOutReason.${signOutReason}`)} />}
      {(serverUrl === null || !isAllowedServerUrl(serverUrl)) && (
        <FormTextField
          {...IDENTIFIER_INPUT_PROPS}
          control={form.control}
          name="serverUrl"
          label={t('fields.serverUrl')}
          placeholder={t('fields.serverUrlExample')}
          icon={Globe}
          inputMode="url"
          onSubmitEditing={() => form.setFocus('companyCode')}
        />
      )}
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={form.control}
        name="companyCode"
        label={t('fields.companyCode')}
        icon={Building2}
        autoCapitalize="characters"
        onSubmitEditing={() => form.setFocus('loginId')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={form.control}
        name="loginId"
        label={t('fields.loginId')}
        icon={User}
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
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
      <Button label={t('signIn.action')} isLoading={signIn.isPending} onPress={submitForm} className="mt-2" />
      <ForgottenPasswordHelp />
    </AuthFormFrame>
  );
}

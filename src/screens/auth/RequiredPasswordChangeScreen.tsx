import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFormFrame } from '@/components/auth/AuthFormFrame';
import { ChangePasswordForm } from '@/components/auth/ChangePasswordForm';
import { useSignOut } from '@/components/auth/useSignOut';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';

export function RequiredPasswordChangeScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { signOut } = useSignOut();
  return (
    <AuthFormFrame
      picture={<IconTile icon={KeyRound} size={72} />}
      title={t('password.requiredTitle')}
      message={t('password.requiredMessage')}
    >
      <ChangePasswordForm isTemporary />
      <Button
        label={t('useAnotherAccount')}
        variant="text"
        size="small"
        onPress={signOut}
        className="-mt-3 self-center"
      />
    </AuthFormFrame>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordForm } from '@/components/auth/ChangePasswordForm';
import { Text } from '@/components/Text';
import { FormBody } from '@/layout/FormScaffold';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';

export function OwnPasswordScreen({ navigation }: ScreenProps<'OwnPassword'>): ReactNode {
  const { t } = useTranslation(['more', 'common']);
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('password.title')} />}
      offlineMessage={t('common:states.offlineForm')}
      avoidsKeyboard={false}
    >
      <FormBody>
        <Text color="foreground-secondary">{t('password.message')}</Text>
        <ChangePasswordForm onChanged={navigation.goBack} />
      </FormBody>
    </ScreenFrame>
  );
}

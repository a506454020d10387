import ShieldX from 'lucide-react-native/icons/shield-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { AuthErrorBanner } from '@/components/auth/AuthErrorBanner';
import { StateView } from '@/components/StateView';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScrollBody } from '@/layout/ScrollBody';
import { useSyncEngine } from '@/services/account';
import { useDeviceApproval, useSignIn } from '@/services/auth';
import type { Credentials } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

type Props = { credentials: Credentials };

export function PendingDeviceScreen({ credentials }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const engine = useSyncEngine();
  const approval = useDeviceApproval(credentials);
  const signIn = useSignIn();
  const [isChecking, setIsChecking] = useState(false);
  const device = engine.platform.device.name ?? t('pending.unnamedDevice');
  const switchAccountAction = { label: t('useAnotherAccount'), onPress: engine.cancelPendingSignIn };

  async function checkApproval(): Promise<void> {
    setIsChecking(true);
    const { data: state, isError } = await approval.refetch({ cancelRefetch: false });
    setIsChecking(false);
    if (state === 'pending' && !isError) showToast(t('pending.stillWaiting'));
  }

  function requestApproval(): void {
    signIn.mutate(credentials, {
      onSuccess: () => approval.refetch(),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <ScreenFrame background="surface" offlineMessage={null}>
      <ScrollBody>
        <AuthErrorBanner error={approval.error} onRetry={checkApproval} />
        {approval.data === 'revoked' ? (
          <StateView
            icon={ShieldX}
            tone="red"
            title={t('declined.title')}
            message={t('declined.message', { device })}
            action={{ label: t('declined.action'), isLoading: signIn.isPending, onPress: requestApproval }}
            secondaryAction={switchAccountAction}
          />
        ) : (
          <StateView
            icon={Smartphone}
            tone="amber"
            title={t('pending.title')}
            message={t('pending.message', { device })}
            action={{ label: t('pending.action'), isLoading: isChecking, onPress: checkApproval }}
            secondaryAction={switchAccountAction}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/modals/confirmAction';
import { useAccount, useSyncEngine } from '@/services/account';

/** `signOut` asks for confirmation, stating how many unsent items would be lost. */
export function useSignOut(): { signOut: () => Promise<void> } {
  const { t } = useTranslation('auth');
  const engine = useSyncEngine();
  const account = useAccount();

  async function signOut(): Promise<void> {
    const unsentCount = account.countUnsent();
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t(unsentCount > 0 ? 'signOut.confirmUnsent' : 'signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.signOut().catch(engine.platform.crashReporter.recordError);
  }

  return { signOut };
}

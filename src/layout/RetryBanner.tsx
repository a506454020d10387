import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/services/network';

type Props = { message?: string; onRetry: () => void };

/** Reports a failed request beside content that is still shown. Offline, the offline banner already explains it. */
export function RetryBanner({ message, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return null;
  return (
    <Banner
      icon={CloudOff}
      message={message ?? t('states.staleBanner')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

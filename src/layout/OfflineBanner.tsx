import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/services/network';

type Props = { message?: string };

/** Renders nothing while online. */
export function OfflineBanner({ message }: Props): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon={WifiOff} message={message ?? t('states.offlineBanner')} className="mx-4 mb-2 mt-1" />;
}

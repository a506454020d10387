import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryableError, toApiFailure } from '@/api/errors';
import { Banner } from '@/components/Banner';

type Props = { error: unknown; onRetry: () => void };

export function AuthErrorBanner({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const { status, message } = toApiFailure(error);
  if (status === 429) return <Banner icon={Clock} message={message} />;
  if (!isRetryableError(error)) return <Banner tone="red" icon={CircleAlert} message={message} />;
  return <Banner icon={CloudOff} message={message} action={{ label: t('actions.retry'), onPress: onRetry }} />;
}

import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecoveredItems } from '@/services/capture/recoveredItems';

import { Banner } from '../Banner';

type Props = { onReview: () => void; className?: string };

/** Renders nothing unless there are recovered photos or videos. */
export function RecoveredCapturesBanner({ onReview, className }: Props): ReactNode {
  const { t } = useTranslation('media');
  const count = useRecoveredItems().length;
  if (count === 0) return null;
  return (
    <Banner
      icon={History}
      message={t('recovered.banner', { count })}
      action={{ label: t('recovered.review'), onPress: onReview }}
      className={className}
    />
  );
}

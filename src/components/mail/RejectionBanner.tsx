import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

type Props = { reason: string | null | undefined; className?: string };

export function RejectionBanner({ reason, className }: Props): ReactNode {
  const { t } = useTranslation('mail');
  if (!reason) return null;
  return <Banner tone="red" icon={CircleX} message={t('banners.rejected', { reason })} className={className} />;
}

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

/** Marks a row that shows a change that the server does not have yet. */
export function UnsentBadge(): ReactNode {
  const { t } = useTranslation('sync');
  return <Badge label={t('unsent.badge')} tone="blue" icon={CloudUpload} />;
}

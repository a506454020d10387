import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

type Props = { isAnswered: boolean };

export function QuestionBadge({ isAnswered }: Props): ReactNode {
  const { t } = useTranslation('boards');
  if (isAnswered) return <Badge label={t('filters.answered')} tone="green" icon={Check} />;
  return <Badge label={t('filters.open')} tone="amber" />;
}

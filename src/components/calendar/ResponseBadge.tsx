import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendeeResponse } from '@/api/generated';
import { Badge } from '@/components/Badge';

const BADGE_STYLES = {
  accepted: { tone: 'green', icon: Check },
  declined: { tone: 'red', icon: X },
  pending: { tone: 'amber', icon: Clock },
} as const;

type Props = { response: AttendeeResponse };

export function ResponseBadge({ response }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  return <Badge label={t(`response.${response}`)} {...BADGE_STYLES[response]} />;
}

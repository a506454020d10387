import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme/colors';

import { Badge } from './Badge';
import type { IconComponent } from './Icon';

/** Keyed by the state values, so the same state looks the same in every feature. */
const STATUS_BADGES = {
  approved: { tone: 'green', icon: Check },
  closed: { tone: 'gray' },
  disabled: { tone: 'gray' },
  doing: { tone: 'blue' },
  done: { tone: 'green', icon: Check },
  draft: { tone: 'amber', icon: Pencil },
  edited: { tone: 'amber', icon: Pencil },
  failed: { tone: 'red', icon: CircleAlert },
  inProgress: { tone: 'blue' },
  pending: { tone: 'amber', icon: Clock },
  refused: { tone: 'red', icon: CircleAlert },
  rejected: { tone: 'red', icon: X },
  sending: { tone: 'blue', icon: ArrowUp },
  submitted: { tone: 'green', icon: Check },
  todo: { tone: 'gray' },
  waiting: { tone: 'gray' },
  withdrawn: { tone: 'gray' },
} satisfies Record<string, { tone: Tone; icon?: IconComponent }>;

type Status = keyof typeof STATUS_BADGES;

type Props = { status: Status; className?: string };

export function StatusBadge({ status, className }: Props): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} className={className} {...STATUS_BADGES[status]} />;
}

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { IconComponent } from '@/components/Icon';
import type { DayStatus } from '@/lib/reports/reportDays';
import type { Tone } from '@/theme/colors';

export const DAY_STYLES: Record<DayStatus, { tone?: Tone; icon?: IconComponent }> = {
  submitted: { tone: 'green', icon: Check },
  sending: { tone: 'blue', icon: ArrowUp },
  draft: { tone: 'amber', icon: Pencil },
  dayOff: { tone: 'gray', icon: TreePalm },
  missing: { tone: 'amber' },
  due: {},
  free: {},
};

import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import type { CalendarDate } from '@/lib/calendarDate';
import { describeDueDate } from '@/lib/projects/dueDates';
import { useToday } from '@/services/clock';

type Props = { due: CalendarDate };

export function DueBadge({ due }: Props): ReactNode {
  return <Badge {...describeDueDate(due, useToday())} />;
}

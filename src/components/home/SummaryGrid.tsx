import type { ReactNode } from 'react';

import { ToApproveCard } from '@/components/approvals/ToApproveCard';
import { NextEventCard } from '@/components/calendar/NextEventCard';
import { TasksDueCard } from '@/components/projects/TasksDueCard';
import { ReportSummaryCard } from '@/components/reports/ReportSummaryCard';
import { TileGrid } from '@/components/TileGrid';

/** What needs the member today. Each card loads its own feature's data. */
export function SummaryGrid(): ReactNode {
  return (
    <TileGrid>
      <ReportSummaryCard />
      <ToApproveCard />
      <TasksDueCard />
      <NextEventCard />
    </TileGrid>
  );
}

import { getLocalDraftStatus } from '@/lib/localDraft';
import type { LocalReport } from '@/lib/reports/localReport';
import type { ReportContent } from '@/lib/reports/reportContent';
import type { DaySources } from '@/lib/reports/reportDays';
import type { Draft } from '@/sync/drafts/draft';
import type { QueuedWrite } from '@/sync/writes/write';

export function toLocalReport(draft: Draft<ReportContent>): LocalReport {
  const { id, content, isSubmitted, refusal, updatedAt } = draft;
  return { id, content, isSubmitted, updatedAt, status: getLocalDraftStatus(draft), refusalMessage: refusal?.message };
}

/** `writes` is oldest first, so the latest mark of a date is kept. */
export function getQueuedDaysOff(writes: readonly QueuedWrite[]): DaySources['queuedDaysOff'] {
  return Object.fromEntries(
    writes.flatMap((write) =>
      write.operation === 'addDayOff' || write.operation === 'removeDayOff'
        ? [[write.input.path.date, write.operation === 'addDayOff']]
        : [],
    ),
  );
}

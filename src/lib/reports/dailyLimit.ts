import type { ReportDay } from '@/api/generated/types.gen';

import type { ReportKind } from './reportContent';

type KnownReports = {
  serverDays: readonly Pick<ReportDay, 'date' | 'reportId'>[];
  /** The last version of this report that the server accepted. */
  savedReport: ReportKind | undefined;
  /** Another daily report for the same date, from `serverDays`, this phone's drafts or a refusal. */
  duplicateId: string | undefined;
};

/** Applies the limit of one daily report per date. The result is `unknown` when only the server can decide. */
export function checkDailyLimit(
  { type, date }: ReportKind,
  { serverDays, savedReport, duplicateId }: KnownReports,
): 'allowed' | 'exceeded' | 'unknown' {
  if (type !== 'daily') return 'allowed';
  const serverDay = serverDays.find((day) => day.date === date);
  // Only `serverDays` follows the server, so any other duplicate may have been deleted or never accepted.
  if (duplicateId) return serverDay?.reportId === duplicateId ? 'exceeded' : 'unknown';
  const holdsDate = savedReport?.type === 'daily' && savedReport.date === date;
  return serverDay || holdsDate ? 'allowed' : 'unknown';
}

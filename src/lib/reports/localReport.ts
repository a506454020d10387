import type { LocalDraftStatus } from '@/lib/localDraft';

import type { ReportContent } from './reportContent';

/** A report as this phone has it, which can be ahead of the server. */
export type LocalReport = {
  id: string;
  content: ReportContent;
  status: LocalDraftStatus;
  /** Recipients already have a version of it. */
  isSubmitted: boolean;
  refusalMessage: string | undefined;
  updatedAt: number;
};

import type { ReportContent } from './reportContent';

/** A report as this phone has it, which can be ahead of the server. */
export type LocalReport = {
  id: string;
  content: ReportContent;
  /** `edited` is a submitted report with changes that are not saved yet. */
  status: 'draft' | 'refused' | 'sending' | 'submitted' | 'edited' | 'deleted';
  /** Recipients already have a version of it. */
  isSubmitted: boolean;
  refusalMessage: string | undefined;
  updatedAt: number;
};

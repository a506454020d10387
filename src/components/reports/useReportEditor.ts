import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportView } from '@/api/generated/types.gen';
import { type DraftForm, useDraftForm } from '@/components/editor/useDraftForm';
import { checkDailyLimit } from '@/lib/reports/dailyLimit';
import {
  buildNewReport,
  buildReportSchema,
  changeReportKind,
  getTemplate,
  type ReportContent,
  type ReportKind,
} from '@/lib/reports/reportContent';
import { type DaySources, resolveDay } from '@/lib/reports/reportDays';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useAccount } from '@/services/account';
import { type DraftEditor, useDraft } from '@/services/drafts';
import { useConfirmWhenSent, useSendWithoutPendingFiles } from '@/services/reports/ownReports';
import { useDaySources, useReportOverview } from '@/services/reports/reportDays';
import { showToast } from '@/stores/toast';
import { getFileIds } from '@/sync/drafts/draft';
import { reportDraftKind } from '@/sync/drafts/reportDraftKind';

type ReportDraft = DraftEditor<ReportContent, ReportView>;

/** The author's other daily report for the same date. */
export type DuplicateReport = { reportId: string; isDraft: boolean };

export type ReportEditor = {
  draft: ReportDraft;
  form: DraftForm;
  /** Nothing has been entered, so no draft exists yet. */
  isBlank: boolean;
  /** The author's rule expects a report on the draft's date. */
  isExpected: boolean;
  duplicate: DuplicateReport | null;
  /** The phone cannot apply the daily limit, so Submit waits for the server's answer. */
  needsServerCheck: boolean;
  /** Whether the content can be submitted, the daily limit aside. */
  isComplete: () => boolean;
  changeKind: (changes: Partial<ReportKind>) => void;
  /** Confirms a submission and leaves the editor. */
  finishSubmission: (outcome: 'sent' | 'queued') => void;
};

function findDuplicate({ id, content, refusal }: ReportDraft, sources: DaySources): DuplicateReport | null {
  if (content.type !== 'daily') return null;
  const { reportId, status } = resolveDay(content.date, sources);
  if (reportId && reportId !== id) return { reportId, isDraft: status === 'draft' };
  if (refusal?.code !== 'daily_report_exists' || refusal.details.date !== content.date) return null;
  return { reportId: String(refusal.details.reportId), isDraft: refusal.details.state === 'draft' };
}

export function useReportEditor(reportId: string | undefined, initialKind: ReportKind): ReportEditor {
  const { t } = useTranslation('reports');
  const closeScreen = useCloseScreen();
  const { uploads } = useAccount();
  const sendNow = useSendWithoutPendingFiles();
  const confirmWhenSent = useConfirmWhenSent();
  const overviewQuery = useReportOverview();
  const sources = useDaySources(overviewQuery);
  const [blankKind, setBlankKind] = useState(initialKind);
  const draft = useDraft(reportDraftKind, {
    id: reportId,
    initialContent: buildNewReport(blankKind, overviewQuery.data),
  });
  const duplicate = findDuplicate(draft, sources);
  const dailyLimit = checkDailyLimit(draft.content, {
    serverDays: sources.serverDays,
    savedReport: draft.recordQuery.data,
    duplicateId: duplicate?.reportId,
  });
  const isDuplicate = dailyLimit === 'exceeded' || (duplicate !== null && !onlineManager.isOnline());
  const template = getTemplate(overviewQuery.data);
  const form = useDraftForm(draft, buildReportSchema({ template, isDuplicate }));
  const isBlank = reportId === undefined && draft.status === 'unchanged';
  const isExpected = resolveDay(draft.content.date, sources).dueAt !== null;

  function confirmSubmission(outcome: 'sent' | 'queued'): void {
    const sentMessage = t(draft.isSubmitted ? 'editor.updated' : 'editor.submitted');
    if (outcome === 'sent') return showToast(sentMessage);
    if (!onlineManager.isOnline()) return showToast(t('delivery.offline'));
    if (uploads.getStatus(getFileIds(draft.content)) !== 'ready') {
      return showToast(t('delivery.afterUploads'), { label: t('delivery.sendNow'), onPress: () => sendNow(draft.id) });
    }
    showToast(t('delivery.sending'));
    confirmWhenSent(draft.id, sentMessage);
  }

  return {
    draft,
    form,
    isBlank,
    isExpected,
    duplicate,
    needsServerCheck: dailyLimit === 'unknown',
    isComplete: () => buildReportSchema({ template, isDuplicate: false }).safeParse(draft.content).success,
    changeKind(changes) {
      if (isBlank) setBlankKind({ ...blankKind, ...changes });
      else draft.update((content) => changeReportKind(content, changes));
    },
    finishSubmission(outcome) {
      confirmSubmission(outcome);
      closeScreen();
    },
  };
}

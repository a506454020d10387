import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalFormType } from '@/api/generated/types.gen';
import { AmountRow } from '@/components/approvals/AmountRow';
import { ApprovalLineEditor } from '@/components/approvals/ApprovalLineEditor';
import { LeaveDateRows } from '@/components/approvals/LeaveDateRows';
import { ChipRow } from '@/components/ChipRow';
import { useDraftForm } from '@/components/editor/useDraftForm';
import { ComposeScaffold } from '@/layout/ComposeScaffold';
import {
  type ApprovalContent,
  approvalSchema,
  buildBlankContent,
  formatFormDetails,
  hasAmount,
  toFormDetails,
} from '@/lib/approvals/approvalContent';
import { findMembers } from '@/lib/directory/directoryIndex';
import { formatShortNames } from '@/lib/directory/formatNames';
import { joinDetails } from '@/lib/formatText';
import type { ScreenProps } from '@/navigation/types';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useApprovalOverview } from '@/services/approvals/boxes';
import { useDirectory } from '@/services/directory';
import { useDraft } from '@/services/drafts';
import { useIsOnline } from '@/services/network';
import { showToast } from '@/stores/toast';
import { approvalDraftKind } from '@/sync/drafts/approvalDraftKind';

const FORM_TYPES = ['general', 'leave', 'expense', 'purchase'] as const;

export function ApprovalEditorScreen({ route, navigation }: ScreenProps<'ApprovalEditor'>): ReactNode {
  const { t } = useTranslation('approvals');
  const approvalId = route.params?.approvalId;
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const directory = useDirectory().data;
  const overview = useApprovalOverview().data;
  const [blankFormType, setBlankFormType] = useState<ApprovalFormType>('general');
  const draft = useDraft(approvalDraftKind, {
    id: approvalId,
    initialContent: buildBlankContent(blankFormType, overview?.lastCurrency),
  });
  const form = useDraftForm(draft, approvalSchema);
  const { content, status } = draft;

  // A submitted document cannot be edited, whether it was submitted here, by the queue or on another device.
  const isSubmitted = draft.isSubmitted && (status === 'sent' || status === 'unchanged');
  useEffect(() => {
    if (isSubmitted && isFocused) navigation.replace('ApprovalDetail', { approvalId: draft.id });
  }, [isSubmitted, isFocused, navigation, draft.id]);

  function changeFormType(formType: ApprovalFormType): void {
    // Choosing a form type alone creates no draft.
    if (approvalId === undefined && status === 'unchanged') setBlankFormType(formType);
    else draft.update({ formType });
  }

  function getSummary(version: ApprovalContent): string {
    return joinDetails(
      version.title || t(`formTypes.${version.formType}`),
      formatFormDetails(toFormDetails(version)),
      formatShortNames(findMembers(directory, version.approverIds)),
    );
  }

  function confirmSubmission(outcome: 'sent' | 'queued'): void {
    if (outcome === 'sent') return showToast(t('editor.submitted'));
    showToast(t(isOnline ? 'editor.queued' : 'editor.queuedOffline'));
    closeScreen();
  }

  return (
    <ComposeScaffold
      draft={draft}
      form={form}
      ownerType="approval"
      title={t(draft.isReady ? `formTitles.${content.formType}` : 'detail.title')}
      submitLabel={t('editor.submit')}
      getSummary={getSummary}
      titleInput={{
        label: t('editor.title'),
        value: content.title,
        onChange: (title) => draft.update({ title }),
        error: form.getError('title'),
      }}
      bodyPlaceholder={t('editor.bodyPlaceholder')}
      onSubmitted={confirmSubmission}
    >
      <View className="pb-2 pt-1">
        <ChipRow
          options={FORM_TYPES.map((value) => ({ value, label: t(`formTypes.${value}`) }))}
          value={content.formType}
          onChange={changeFormType}
        />
      </View>
      {content.formType === 'leave' && <LeaveDateRows value={content} form={form} onChange={draft.update} />}
      {hasAmount(content.formType) && (
        <AmountRow value={content} error={form.getError('amount')} onChange={draft.update} />
      )}
      <ApprovalLineEditor
        approverIds={content.approverIds}
        lastApproverIds={overview?.lastApproverIds[content.formType] ?? []}
        error={form.getError('approverIds')}
        onChange={(approverIds) => draft.update({ approverIds })}
      />
    </ComposeScaffold>
  );
}

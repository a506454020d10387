import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { MailOptions } from '@/components/mail/MailOptions';
import { RecipientFields } from '@/components/mail/RecipientFields';
import { RejectionBanner } from '@/components/mail/RejectionBanner';
import { useMailEditor } from '@/components/mail/useMailEditor';
import { ComposeScaffold } from '@/layout/ComposeScaffold';
import { formatShortNames } from '@/lib/directory/formatNames';
import { joinDetails } from '@/lib/formatText';
import { getAddressName } from '@/lib/mail/addresses';
import { getSubmittedState, listAddresses, type MailContent } from '@/lib/mail/mailContent';
import { findAttachmentError, findSendTimeError } from '@/lib/mail/mailRules';
import type { MailParams } from '@/navigation/params/mail';
import type { ScreenProps } from '@/navigation/types';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { showToast } from '@/stores/toast';

/** In a narrower window "Request approval" would truncate the screen's title. */
const MIN_LONG_LABEL_WINDOW_WIDTH = 360;

function getFirstEmptyField({ mailId, to, content }: MailParams['MailCompose'] = {}):
  'to' | 'title' | 'body' | undefined {
  if (mailId) return undefined;
  if (to) return 'title';
  return content?.to.addresses.length ? 'body' : 'to';
}

export function MailComposeScreen({ route }: ScreenProps<'MailCompose'>): ReactNode {
  const { t } = useTranslation('mail');
  const closeScreen = useCloseScreen();
  const editor = useMailEditor(route.params);
  const { draft, form, ruleInputs } = editor;
  const { content } = draft;
  const submittedState = getSubmittedState(content);
  const { width, fontScale } = useWindowDimensions();
  const needsShortLabel = submittedState === 'awaitingApproval' && width < MIN_LONG_LABEL_WINDOW_WIDTH * fontScale;
  const focusedField = getFirstEmptyField(route.params);
  // A refused Send scrolls to the top, away from the options, so their error moves to the banner.
  const optionError = findSendTimeError(content) ?? findAttachmentError(content, ruleInputs);
  const isOptionRefused = Boolean(form.getError('sendAt') ?? form.getError('attachments'));

  function getSummary({ to, cc, subject, secure }: MailContent): string {
    const recipients = listAddresses(to, cc).map((address) => ({
      name: getAddressName(ruleInputs.directory, address),
    }));
    const names = formatShortNames(recipients);
    return joinDetails(
      secure && t('options.secure'),
      names ? t('toNames', { names }) : t('list.noRecipients'),
      subject,
    );
  }

  function finishSubmission(outcome: 'sent' | 'queued'): void {
    showToast(t(`toasts.${outcome === 'queued' ? outcome : submittedState}`));
    closeScreen();
  }

  return (
    <ComposeScaffold
      draft={draft}
      form={form}
      ownerType="mail"
      title={t('compose.title')}
      submitLabel={t(`compose.submit.${needsShortLabel ? 'awaitingApprovalShort' : submittedState}`)}
      getSummary={getSummary}
      titleInput={{
        label: t('fields.subject'),
        value: content.subject,
        onChange: (subject) => draft.update({ subject }),
        error: form.getError('subject'),
      }}
      bodyPlaceholder={t('compose.bodyPlaceholder')}
      autoFocus={focusedField === 'to' ? undefined : focusedField}
      problem={optionError && isOptionRefused ? { message: optionError } : undefined}
      options={
        <MailOptions value={content} onChange={draft.update} error={isOptionRefused ? undefined : optionError} />
      }
      onSubmitted={finishSubmission}
    >
      <RejectionBanner reason={draft.recordQuery.data?.rejectionReason} className="mb-1" />
      <RecipientFields editor={editor} autoFocus={focusedField === 'to'} />
    </ComposeScaffold>
  );
}

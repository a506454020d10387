import { StackActions, useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailView } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { i18n } from '@/i18n';
import { FooterBar } from '@/layout/FooterBar';
import { playHaptic } from '@/lib/haptics';
import { isEditableState, type MailContent } from '@/lib/mail/mailContent';
import { buildForward, buildReply, buildReplyToAll, canReplyToAll } from '@/lib/mail/responses';
import { MAX_PLAIN_TEXT_LENGTH } from '@/lib/richText/contentSchemas';
import { promptText } from '@/modals/promptText';
import { useMailTransitions } from '@/services/mail/actions';
import { showToast } from '@/stores/toast';

type Props = { mail: MailView };

function announceTransition({ state }: MailView): void {
  playHaptic('success');
  showToast(i18n.t(`mail:toasts.${state}`));
}

function ReplyButtons({ mail, memberId }: Props & { memberId: string }): ReactNode {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const startMail = (content: MailContent): void => navigation.navigate('MailCompose', { content });
  const hasOtherRecipients = canReplyToAll(mail, memberId);
  return (
    <FooterBar>
      {hasOtherRecipients && (
        <Button
          variant="secondary"
          icon={ReplyAll}
          label={t('actions.replyAll')}
          onPress={() => startMail(buildReplyToAll(mail, memberId))}
          className="flex-1"
        />
      )}
      {!hasOtherRecipients && !mail.secure && (
        <Button
          variant="secondary"
          icon={Forward}
          label={t('actions.forward')}
          onPress={() => startMail(buildForward(mail))}
          className="flex-1"
        />
      )}
      <Button
        icon={Reply}
        label={t('actions.reply')}
        onPress={() => startMail(buildReply(mail, memberId))}
        className="flex-1"
      />
    </FooterBar>
  );
}

function DecisionButtons({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const { approval, rejection } = useMailTransitions(mail, announceTransition);
  // Offered again if the rejection fails.
  const [lastReason, setLastReason] = useState('');

  async function rejectMail(): Promise<void> {
    const reason = await promptText({
      title: t('rejection.title'),
      message: t('rejection.message', { name: mail.sender.name }),
      label: t('rejection.reason'),
      initialValue: lastReason,
      multiline: true,
      maxLength: MAX_PLAIN_TEXT_LENGTH,
      confirmLabel: t('actions.reject'),
      isDestructive: true,
    });
    if (!reason) return;
    setLastReason(reason);
    rejection.start(reason);
  }

  return (
    <FooterBar>
      <Button
        variant="destructive"
        label={t('actions.reject')}
        isLoading={rejection.isPending}
        isDisabled={approval.isPending}
        onPress={rejectMail}
        className="flex-1"
      />
      <Button
        label={t('actions.approve')}
        isLoading={approval.isPending}
        isDisabled={rejection.isPending}
        onPress={approval.start}
        className="flex-1"
      />
    </FooterBar>
  );
}

function CancelButton({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const { cancellation } = useMailTransitions(mail, announceTransition);
  const label = t(mail.state === 'scheduled' ? 'actions.cancelSending' : 'actions.cancelRequest');
  return (
    <FooterBar>
      <Button
        variant="secondary"
        icon={Undo2}
        label={label}
        isLoading={cancellation.isPending}
        onPress={cancellation.start}
        className="flex-1"
      />
    </FooterBar>
  );
}

function EditButton({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const openEditor = (): void => navigation.dispatch(StackActions.replace('MailCompose', { mailId: mail.id }));
  return (
    <FooterBar>
      <Button icon={Pencil} label={t('actions.editDraft')} onPress={openEditor} className="flex-1" />
    </FooterBar>
  );
}

/** Returns null when the member can do nothing with `mail`, so that the screen has no empty bar. */
export function renderMailFooter(mail: MailView, memberId: string): ReactNode {
  if (mail.state === 'sent')
    return mail.isInInbox || mail.isInSent ? <ReplyButtons mail={mail} memberId={memberId} /> : null;
  if (mail.fromId !== memberId) return mail.state === 'awaitingApproval' ? <DecisionButtons mail={mail} /> : null;
  return isEditableState(mail.state) ? <EditButton mail={mail} /> : <CancelButton mail={mail} />;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailView } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { formatNames } from '@/lib/directory/formatNames';
import { formatMailTime } from '@/lib/mail/sendTime';
import { showRecipients } from '@/modals/mail/showRecipients';
import { useCurrentMember } from '@/stores/session';

import { RejectionBanner } from './RejectionBanner';

type Props = { mail: MailView };

function formatAddresses(entries: { address: string }[]): string {
  return formatNames(entries.map(({ address }) => ({ name: address })));
}

function DeliveryBanners({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const failed = mail.deliveries.filter(({ state }) => state === 'refused' || state === 'expired');
  const delayed = mail.deliveries.filter(({ state, attemptCount }) => state === 'pending' && attemptCount > 0);
  const action = { label: t('details.action'), onPress: () => showRecipients(mail) };
  return (
    <>
      {failed.length > 0 && (
        <Banner
          tone="red"
          icon={CircleAlert}
          message={t('banners.undelivered', { addresses: formatAddresses(failed) })}
          action={action}
        />
      )}
      {delayed.length > 0 && (
        <Banner
          icon={RotateCw}
          message={t('banners.delayed', { addresses: formatAddresses(delayed) })}
          action={action}
        />
      )}
    </>
  );
}

function ApprovalBanner({ mail: { state, approver, fromId, rejectionReason } }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const memberId = useCurrentMember().id;
  if (rejectionReason) return <RejectionBanner reason={rejectionReason} />;
  if (!approver || state === 'draft' || ![fromId, approver.id].includes(memberId)) return null;
  const isApprover = approver.id === memberId;
  const { name } = approver;
  if (state === 'awaitingApproval') {
    return (
      <Banner icon={Stamp} message={isApprover ? t('banners.waitingForYou') : t('banners.waitingFor', { name })} />
    );
  }
  return (
    <Banner
      tone="green"
      icon={CircleCheck}
      message={isApprover ? t('banners.approvedByYou') : t('banners.approvedBy', { name })}
    />
  );
}

/** What a reader needs to know about the state of `mail`, above its body. */
export function MailBanners({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const { state, sendAt, secure } = mail;
  const isWaiting = state === 'scheduled' || state === 'awaitingApproval';
  const outsideRecipients = mail.recipients.filter(({ member }) => !member);
  return (
    <>
      <ApprovalBanner mail={mail} />
      {isWaiting && sendAt !== null && (
        <Banner tone="violet" icon={Clock} message={t('banners.scheduled', { time: formatMailTime(sendAt) })} />
      )}
      {state === 'awaitingApproval' && outsideRecipients.length > 0 && (
        <Banner
          tone="blue"
          icon={Globe}
          message={t('banners.outside', { addresses: formatAddresses(outsideRecipients) })}
        />
      )}
      <DeliveryBanners mail={mail} />
      {secure && <Banner tone="teal" icon={ShieldCheck} message={t('banners.secure')} />}
    </>
  );
}

import type { MailView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { escapeHtml } from '@/lib/richText/html';

import { includesAddress } from './addresses';
import { buildAddressEntry, EMPTY_MAIL_CONTENT, type MailContent } from './mailContent';
import { formatMailTime } from './sendTime';

function prefixSubject(prefix: 'Re:' | 'Fwd:', subject: string): string {
  return subject.toLowerCase().startsWith(prefix.toLowerCase()) ? subject : `${prefix} ${subject}`;
}

/** The empty first paragraph is where the response is written. */
function quoteBody(mail: MailView, introductionLines: string[]): string {
  return `<p></p><p>${introductionLines.map(escapeHtml).join('<br>')}</p><blockquote>${mail.body}</blockquote>`;
}

function listOtherAddresses(mail: MailView, memberId: string, field: 'to' | 'cc'): string[] {
  return mail.recipients
    .filter(({ isCc, member }) => isCc === (field === 'cc') && member?.id !== memberId)
    .map(({ address }) => address);
}

/** A reply to one's own mail goes to its recipients. A reply to secure mail is secure and does not quote it. */
export function buildReply(mail: MailView, memberId: string): MailContent {
  const ownRecipients = mail.fromId === memberId ? listOtherAddresses(mail, memberId, 'to') : [];
  const time = formatMailTime(mail.sentAt ?? mail.updatedAt);
  return {
    ...EMPTY_MAIL_CONTENT,
    to: buildAddressEntry(ownRecipients.length > 0 ? ownRecipients : [mail.fromAddress]),
    subject: prefixSubject('Re:', mail.subject),
    body: mail.secure ? '' : quoteBody(mail, [i18n.t('mail:quote.wrote', { name: mail.sender.name, time })]),
    secure: mail.secure,
  };
}

export function buildReplyToAll(mail: MailView, memberId: string): MailContent {
  const reply = buildReply(mail, memberId);
  const to = buildAddressEntry([...reply.to.addresses, ...listOtherAddresses(mail, memberId, 'to')]);
  const ccAddresses = listOtherAddresses(mail, memberId, 'cc').filter(
    (address) => !includesAddress(to.addresses, address),
  );
  return { ...reply, to, cc: buildAddressEntry(ccAddresses) };
}

/** Whether "Reply all" reaches anyone whom "Reply" does not. */
export function canReplyToAll(mail: MailView, memberId: string): boolean {
  const { to, cc } = buildReplyToAll(mail, memberId);
  return to.addresses.length + cc.addresses.length > buildReply(mail, memberId).to.addresses.length;
}

export function buildForward(mail: MailView): MailContent {
  const toNames = mail.recipients.filter(({ isCc }) => !isCc).map(({ member, address }) => member?.name ?? address);
  return {
    ...EMPTY_MAIL_CONTENT,
    subject: prefixSubject('Fwd:', mail.subject),
    body: quoteBody(mail, [
      i18n.t('mail:quote.forwarded', { name: mail.sender.name, time: formatMailTime(mail.sentAt ?? mail.updatedAt) }),
      i18n.t('mail:quote.to', { names: toNames.join(', ') }),
    ]),
    attachments: mail.attachments,
    forwardedMailId: mail.id,
  };
}

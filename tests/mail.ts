import type { MailRecipientView, MailSummary, MailView } from '@/api/generated/types.gen';
import { buildAddressEntry, EMPTY_MAIL_CONTENT, type MailContent } from '@/lib/mail/mailContent';

export function buildRecipient(id: string, name: string, isCc = false): MailRecipientView {
  return { address: `${id}@harbor.example`, isCc, member: { id, name, photoFileId: null } };
}

/** A mail from Omar Haddad to Jun Park, as both a list row and a detail. */
export function buildMail(fields: Partial<MailView & MailSummary> = {}): MailView & MailSummary {
  return {
    id: 'mail-1',
    fromId: 'omar',
    fromAddress: 'omar@harbor.example',
    sender: { id: 'omar', name: 'Omar Haddad', photoFileId: null },
    to: ['member-1@harbor.example'],
    cc: [],
    recipients: [buildRecipient('member-1', 'Jun Park')],
    recipientNames: ['Jun Park'],
    subject: 'Lease terms',
    body: '<p>The landlord agreed.</p>',
    preview: '',
    attachments: [],
    attachmentCount: 0,
    fileIds: [],
    secure: false,
    sendAt: null,
    approverId: null,
    approver: null,
    rejectionReason: null,
    forwardedMailId: null,
    state: 'sent',
    revision: 1,
    updatedAt: '2026-06-01T09:00:00Z',
    sentAt: '2026-06-01T09:00:00Z',
    isUnread: false,
    isInInbox: true,
    isInSent: false,
    deliveries: [],
    hasFailedDelivery: false,
    ...fields,
  };
}

export function buildMailContent(fields: Partial<MailContent> = {}): MailContent {
  return { ...EMPTY_MAIL_CONTENT, to: buildAddressEntry(['mina@harbor.example']), subject: 'North route', ...fields };
}

import type { MailBox, MailState, MailSummary, MemberSummary } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { DirectoryIndex } from '@/lib/directory/directoryIndex';
import { type DraftPhase, omitLocalRecords } from '@/lib/localDraft';
import { getTextLines } from '@/lib/richText/html';

import { findMemberByAddress, getAddressName, removeDuplicateAddresses } from './addresses';
import { getSubmittedState, isEditableState, listAddresses, type MailContent } from './mailContent';

const LISTED_RECIPIENT_COUNT = 2;

/** A row of a box, from the server or from a draft on this phone. */
export type MailboxItem = Pick<MailSummary, 'id' | 'subject' | 'secure' | 'isUnread' | 'attachmentCount'> & {
  /** The sender, or the recipients of the member's own mail. */
  names: string;
  person: MemberSummary | undefined;
  preview: string;
  time: string;
  state: MailState;
  /** `waiting` has not reached the server. `failed` was refused by it or by an outside server. */
  problem: 'waiting' | 'failed' | null;
  isInInbox: boolean;
  opensInEditor: boolean;
};

export type LocalMail = {
  id: string;
  content: MailContent;
  phase: DraftPhase;
  refusal: { isSubmit: boolean } | null;
  updatedAt: number;
};

type MailboxContext = { box: MailBox; memberId: string; directory: DirectoryIndex | undefined };

function formatRecipients(listedNames: string[], recipientCount: number): string {
  if (recipientCount === 0) return i18n.t('mail:list.noRecipients');
  const otherCount = recipientCount - listedNames.length;
  return i18n.t('mail:toNames', { names: `${listedNames.join(', ')}${otherCount > 0 ? ` +${otherCount}` : ''}` });
}

function getPreview(mail: MailSummary, memberId: string): string {
  if (mail.state === 'rejected') return mail.rejectionReason ?? '';
  if (mail.state !== 'awaitingApproval') return mail.preview;
  if (mail.approverId === memberId) return i18n.t('mail:list.waitingForYou');
  return i18n.t('mail:list.waitingFor', { name: mail.approver?.name });
}

function convertServerMail(mail: MailSummary, { box, memberId, directory }: MailboxContext): MailboxItem {
  const { id, subject, secure, isUnread, attachmentCount, state } = mail;
  const addresses = removeDuplicateAddresses([...mail.to, ...mail.cc]);
  const showsSender = box === 'inbox' || mail.fromId !== memberId;
  return {
    id,
    subject,
    secure,
    isUnread,
    attachmentCount,
    state,
    names: showsSender ? mail.sender.name : formatRecipients(mail.recipientNames, addresses.length),
    person: showsSender ? mail.sender : findMemberByAddress(directory, addresses[0] ?? ''),
    preview: getPreview(mail, memberId),
    time: mail.sentAt ?? (state === 'scheduled' ? mail.sendAt : null) ?? mail.updatedAt,
    problem: mail.hasFailedDelivery ? 'failed' : null,
    isInInbox: box === 'inbox',
    opensInEditor: isEditableState(state),
  };
}

function getLocalProblem({ phase, refusal }: LocalMail): MailboxItem['problem'] {
  if (phase === 'submitting') return 'waiting';
  return refusal?.isSubmit ? 'failed' : null;
}

function convertLocalMail(mail: LocalMail, { directory }: MailboxContext): MailboxItem {
  const { id, content, phase, updatedAt } = mail;
  const addresses = listAddresses(content.to, content.cc);
  const listedNames = addresses.slice(0, LISTED_RECIPIENT_COUNT).map((address) => getAddressName(directory, address));
  const state = phase === 'editing' ? 'draft' : getSubmittedState(content);
  return {
    id,
    state,
    subject: content.subject,
    secure: content.secure,
    isUnread: false,
    attachmentCount: content.attachments.length,
    names: formatRecipients(listedNames, addresses.length),
    person: findMemberByAddress(directory, addresses[0] ?? ''),
    preview: content.secure ? '' : getTextLines(content.body).slice(0, 3).join(' '),
    time: (state === 'scheduled' ? content.sendAt : null) ?? new Date(updatedAt).toISOString(),
    problem: getLocalProblem(mail),
    isInInbox: false,
    opensInEditor: phase !== 'sent',
  };
}

function getLocalBox({ phase, content }: LocalMail): MailBox | null {
  if (phase === 'deleting' || phase === 'deleted') return null;
  return phase === 'editing' ? 'drafts' : getSubmittedState(content);
}

/** Lists a box with each local version in place of the server's. Scheduled is soonest first; the rest newest first. */
export function buildMailboxItems(
  serverMails: readonly MailSummary[],
  localMails: readonly LocalMail[],
  context: MailboxContext,
): MailboxItem[] {
  const direction = context.box === 'scheduled' ? 1 : -1;
  return [
    ...localMails.filter((mail) => getLocalBox(mail) === context.box).map((mail) => convertLocalMail(mail, context)),
    ...omitLocalRecords(serverMails, localMails).map((mail) => convertServerMail(mail, context)),
  ].sort((first, second) => direction * (Date.parse(first.time) - Date.parse(second.time)));
}

import { getMailQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { MailCreate, MailView } from '@/api/generated/types.gen';
import { buildAddressEntry, isEditableState, listAddresses, type MailContent } from '@/lib/mail/mailContent';

import { type DraftKind, toAttachmentFields } from './draft';

function buildBody({ to, cc, attachments, ...fields }: MailContent, isSubmit: boolean): Omit<MailCreate, 'id'> {
  return {
    ...fields,
    ...toAttachmentFields(attachments),
    to: listAddresses(to),
    cc: listAddresses(cc),
    isDraft: !isSubmit,
  };
}

function toContent(mail: MailView): MailContent {
  const { subject, body, attachments, secure, sendAt, approverId, forwardedMailId } = mail;
  const to = buildAddressEntry(mail.to);
  const cc = buildAddressEntry(mail.cc);
  return { to, cc, subject, body, attachments, secure, sendAt, approverId, forwardedMailId };
}

export const mailDraftKind: DraftKind<MailContent, MailView> = {
  name: 'mail',
  tag: 'mail',
  getLabel: ({ subject }) => subject,
  buildCreate: ({ id, content, isSubmit }) => ({
    operation: 'createMail',
    input: { body: { id, ...buildBody(content, isSubmit) } },
  }),
  buildUpdate: ({ id, content, isSubmit }, version) => ({
    operation: 'updateMail',
    input: { path: { id }, body: { ...buildBody(content, isSubmit), ...version } },
  }),
  buildDelete: (id) => ({ operation: 'deleteMail', input: { path: { id }, query: { isDraft: true } } }),
  buildRead: (id) => ({ operation: 'getMail', input: { path: { id } } }),
  getQueryKey: (id) => getMailQueryKey({ path: { id } }),
  toVersion: (mail) => ({
    content: toContent(mail),
    revision: mail.revision,
    isSubmitted: !isEditableState(mail.state),
  }),
};

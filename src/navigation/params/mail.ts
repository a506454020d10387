import type { AttachmentView, MailBox } from '@/api/generated/types.gen';
import type { MailContent } from '@/lib/mail/mailContent';
import type { ItemRoutes } from '@/navigation/types';

export type MailParams = {
  Mailbox: { box?: MailBox } | undefined;
  /** Without `mailId` it starts a new mail, to the address `to`, with stored `attachments`, or from `content`. */
  MailCompose: { mailId?: string; to?: string; attachments?: AttachmentView[]; content?: MailContent } | undefined;
  MailDetail: { mailId: string };
  SecurePages: { mailId: string; fileId: string; name: string };
};

export const mailItemRoutes: ItemRoutes = {
  mail: ({ sourceId }) => ({ name: 'MailDetail', params: { mailId: sourceId } }),
};

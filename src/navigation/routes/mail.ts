import type { MailParams } from '@/navigation/params/mail';
import type { RouteTable } from '@/navigation/types';
import { MailboxScreen } from '@/screens/mail/MailboxScreen';
import { MailComposeScreen } from '@/screens/mail/MailComposeScreen';
import { MailDetailScreen } from '@/screens/mail/MailDetailScreen';
import { SecurePagesScreen } from '@/screens/mail/SecurePagesScreen';

export const mailRoutes: RouteTable<MailParams> = {
  Mailbox: { component: MailboxScreen, path: 'mail' },
  MailCompose: { component: MailComposeScreen, path: 'mail/write', isModal: true },
  MailDetail: { component: MailDetailScreen, path: 'mail/:mailId' },
  SecurePages: {
    component: SecurePagesScreen,
    path: 'mail/:mailId/files/:fileId',
    options: { animation: 'fade', animationDuration: 200, gestureEnabled: false },
  },
};

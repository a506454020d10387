import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Forward from 'lucide-react-native/icons/forward';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { buildForward } from '@/lib/mail/responses';
import { showRecipients } from '@/modals/mail/showRecipients';
import { showActionSheet } from '@/modals/showActionSheet';
import { useDeleteMail, useMarkMailRead } from '@/services/mail/actions';

type Props = { mail: MailView };

export function MailHeaderActions({ mail }: Props): ReactNode {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useNavigation();
  const markRead = useMarkMailRead();
  const deleteMail = useDeleteMail();
  if (!mail.isInInbox && !mail.isInSent) return null;

  function closeAndDelete(): void {
    navigation.goBack();
    void deleteMail(mail);
  }

  function closeAndMarkUnread(): void {
    navigation.goBack();
    markRead(mail.id, false);
  }

  function showMenu(): void {
    showActionSheet({
      actions: [
        !mail.secure && {
          label: t('actions.forward'),
          icon: Forward,
          onPress: () => navigation.navigate('MailCompose', { content: buildForward(mail) }),
        },
        mail.isInInbox && { label: t('actions.markUnread'), icon: Mail, onPress: closeAndMarkUnread },
        { label: t('details.title'), icon: Users, onPress: () => showRecipients(mail) },
      ],
    });
  }

  return (
    <>
      <IconButton icon={Trash} label={t('common:actions.delete')} onPress={closeAndDelete} />
      <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={showMenu} />
    </>
  );
}

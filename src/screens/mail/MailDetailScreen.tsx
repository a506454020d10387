import { type ReactNode, useEffect } from 'react';

import { MailReader } from '@/components/mail/MailReader';
import type { ScreenProps } from '@/navigation/types';
import { useHasLocalDraft } from '@/services/mail/mailboxes';

export function MailDetailScreen({ route, navigation }: ScreenProps<'MailDetail'>): ReactNode {
  const { mailId } = route.params;
  const hasLocalDraft = useHasLocalDraft(mailId);

  // "Waiting to send" links to mail that the server does not have yet.
  useEffect(() => {
    if (hasLocalDraft) navigation.replace('MailCompose', { mailId });
  }, [hasLocalDraft, mailId, navigation]);

  return hasLocalDraft ? null : <MailReader key={mailId} mailId={mailId} />;
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MailBox, MailView } from '@/api/generated/types.gen';
import { ArticleSkeleton } from '@/components/Skeleton';
import { Watermark } from '@/components/Watermark';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { getToday } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useMarkMailRead } from '@/services/mail/actions';
import { useIsMailUnread, useMail } from '@/services/mail/mailboxes';
import { useCurrentMember } from '@/stores/session';

import { MailArticle } from './MailArticle';
import { MailHeaderActions } from './MailHeaderActions';
import { renderMailFooter } from './renderMailFooter';
import { useScreenProtection } from './useScreenProtection';

/** Returns null for a mail that the member has only approved or rejected. */
function findBox({ state, fromId, isInInbox }: MailView, memberId: string): MailBox | null {
  if (isInInbox) return 'inbox';
  if (state !== 'awaitingApproval' && fromId !== memberId) return null;
  return state === 'draft' || state === 'rejected' ? 'drafts' : state;
}

type Props = { mailId: string };

export function MailReader({ mailId }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const member = useCurrentMember();
  const isFocused = useIsFocused();
  const query = useMail(mailId);
  const needsReadMark = useIsMailUnread(query);
  const markRead = useMarkMailRead();
  const hasMarkedRead = useRef(false);
  const isSecure = query.data?.secure ?? false;
  const box = query.data && findBox(query.data, member.id);
  useScreenProtection(isSecure);

  useEffect(() => {
    if (!needsReadMark || !isFocused || hasMarkedRead.current) return;
    hasMarkedRead.current = true;
    markRead(mailId, true);
  }, [needsReadMark, isFocused, mailId, markRead]);

  return (
    <View className="flex-1">
      <DetailScaffold
        title={box ? t(`boxes.${box}`) : t('title')}
        query={query}
        background="surface"
        skeleton={<ArticleSkeleton />}
        errorTitle={t('detail.loadError')}
        unavailableTitle={t('detail.unavailable')}
        renderActions={(mail) => <MailHeaderActions mail={mail} />}
        renderFooter={(mail) => renderMailFooter(mail, member.id)}
      >
        {(mail) => <MailArticle mail={mail} />}
      </DetailScaffold>
      {isSecure && <Watermark text={joinDetails(member.name, formatShortDate(getToday()))} />}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { Span, Text } from '@/components/Text';
import { UnreadDot } from '@/components/UnreadDot';
import { formatListTime } from '@/lib/formatDate';
import type { MailboxItem } from '@/lib/mail/mailboxItems';
import { formatMailTime } from '@/lib/mail/sendTime';
import { showActionSheet } from '@/modals/showActionSheet';
import { useDeleteMail, useMarkMailRead } from '@/services/mail/actions';
import { useIsLargeText } from '@/theme/useIsLargeText';
import { useLineLimit } from '@/theme/useLineLimit';

import { RecipientAvatar } from './RecipientAvatar';

export const MailRow = memo(function MailRow(item: MailboxItem): ReactNode {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useNavigation();
  const markRead = useMarkMailRead();
  const deleteMail = useDeleteMail();
  const isLargeText = useIsLargeText();
  const lineLimit = useLineLimit(1);
  const { id, state, isUnread, problem, attachmentCount, opensInEditor } = item;
  const subject = item.subject || t('list.noSubject');
  const isScheduled = state === 'scheduled';
  const preview = isScheduled ? '' : item.preview;

  function showMenu(): void {
    showActionSheet({
      title: subject,
      subtitle: item.names,
      leading: <RecipientAvatar member={item.person} />,
      actions: [
        item.isInInbox && {
          label: t(isUnread ? 'actions.markRead' : 'actions.markUnread'),
          icon: isUnread ? MailOpen : Mail,
          onPress: () => markRead(id, isUnread),
        },
        { label: t('common:actions.delete'), icon: Trash, isDestructive: true, onPress: () => deleteMail(item) },
      ],
    });
  }

  return (
    <ListRow
      leading={
        <View className="self-start pt-0.5">
          <RecipientAvatar member={item.person} />
        </View>
      }
      title={<Span weight={isUnread ? 'bold' : 'semibold'}>{item.names}</Span>}
      meta={isScheduled ? undefined : formatListTime(item.time)}
      subtitle={
        <Span weight={isUnread ? 'semibold' : 'regular'} color={isUnread ? 'foreground' : 'foreground-secondary'}>
          {subject}
        </Span>
      }
      status={isUnread && <UnreadDot />}
      onPress={() => navigation.navigate(opensInEditor ? 'MailCompose' : 'MailDetail', { mailId: id })}
      onLongPress={state === 'sent' && !opensInEditor ? showMenu : undefined}
    >
      <View className={`mt-px flex-row items-center gap-1.5 ${isLargeText ? 'flex-wrap' : ''}`}>
        {problem && <StatusBadge status={problem} />}
        {state === 'rejected' && <StatusBadge status="rejected" />}
        {isScheduled && <Badge tone="violet" icon={Clock} label={formatMailTime(item.time)} className="shrink" />}
        {item.secure && <Badge tone="teal" icon={ShieldCheck} label={t('options.secure')} />}
        <Text
          variant="secondary"
          color="foreground-muted"
          numberOfLines={lineLimit}
          className={isLargeText && preview ? 'w-3/4 grow' : 'flex-1'}
        >
          {preview}
        </Text>
        {attachmentCount > 0 && (
          <View role="img" aria-label={t('list.attachments', { count: attachmentCount })}>
            <Icon icon={Paperclip} size={14} />
          </View>
        )}
      </View>
    </ListRow>
  );
});

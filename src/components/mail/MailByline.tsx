import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MailView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatNames } from '@/lib/directory/formatNames';
import { formatDateTime } from '@/lib/formatDate';
import { showRecipients } from '@/modals/mail/showRecipients';
import { useCurrentMember } from '@/stores/session';
import { useLineLimit } from '@/theme/useLineLimit';

type Props = { mail: MailView };

export function MailByline({ mail }: Props): ReactNode {
  const { t } = useTranslation('mail');
  const memberId = useCurrentMember().id;
  const lineLimit = useLineLimit(2);
  const recipients = mail.recipients.map(({ member, address }) => ({
    name: member?.id === memberId ? t('details.you') : (member?.name ?? address),
  }));
  return (
    <Pressable
      role="button"
      accessibilityHint={t('details.title')}
      onPress={() => showRecipients(mail)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Avatar member={mail.sender} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" className="min-w-0 shrink">
            {mail.sender.name}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {formatDateTime(mail.sentAt ?? mail.updatedAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <Text variant="secondary" color="foreground-muted" numberOfLines={lineLimit} className="shrink">
            {recipients.length > 0 ? t('toNames', { names: formatNames(recipients) }) : t('list.noRecipients')}
          </Text>
          <Icon icon={ChevronDown} size={14} />
        </View>
      </View>
    </Pressable>
  );
}

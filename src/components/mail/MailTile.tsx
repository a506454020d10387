import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTile } from '@/components/work/WorkTile';
import { joinDetails } from '@/lib/formatText';
import { useMailOverview } from '@/services/mail/mailboxes';

export function MailTile(): ReactNode {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const { data: overview, isLoading } = useMailOverview();

  function getSummary(): string | undefined {
    if (!overview) return isLoading ? undefined : t('boxes.inbox');
    const { unreadCount, toApproveCount } = overview;
    const summary = joinDetails(
      unreadCount > 0 && t('tile.unread', { count: unreadCount }),
      toApproveCount > 0 && t('tile.toApprove', { count: toApproveCount }),
    );
    return summary || t('tile.allRead');
  }

  return (
    <WorkTile
      icon={Mail}
      tone="teal"
      title={t('title')}
      summary={getSummary()}
      onPress={() => navigation.navigate('Mailbox')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { NotificationView } from '@/api/generated';
import { useFirstMembersPrompt } from '@/components/admin/useFirstMembersPrompt';
import { Avatar } from '@/components/Avatar';
import { RecoveredCapturesBanner } from '@/components/capture/RecoveredCapturesBanner';
import { useRecoveredCaptureMenu } from '@/components/capture/useRecoveredCaptureMenu';
import { NotificationFilters } from '@/components/home/NotificationFilters';
import { NOTIFICATION_KINDS } from '@/components/home/notificationKinds';
import { NotificationRow } from '@/components/home/NotificationRow';
import { SummaryGrid } from '@/components/home/SummaryGrid';
import { SearchButton } from '@/components/search/SearchButton';
import type { StateViewProps } from '@/components/StateView';
import { UnsentBanner } from '@/components/uploads/UnsentBanner';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { groupByDay } from '@/lib/sections';
import { openItem } from '@/navigation/openItem';
import { useAccount } from '@/services/account';
import {
  useNotificationList,
  useReadMarkActions,
  useUnreadNotificationCount,
  type NotificationFilter,
} from '@/services/notifications';
import { useNotificationPrompt } from '@/services/useNotificationPrompt';
import { useCurrentMember } from '@/stores/session';

function useEmptyState(filter: NotificationFilter, isListEmpty: boolean): StateViewProps {
  const { t } = useTranslation('home');
  // The prompt loads the whole directory, which an ordinary launch must not do.
  const firstMembersPrompt = useFirstMembersPrompt({ enabled: isListEmpty });
  switch (filter) {
    case 'all':
      return firstMembersPrompt ?? { icon: Bell, title: t('empty.allTitle'), message: t('empty.allMessage') };
    case 'unread':
      return { icon: CheckCheck, tone: 'green', title: t('empty.unreadTitle'), message: t('empty.unreadMessage') };
    case 'mention':
      return { icon: AtSign, tone: 'pink', title: t('empty.mentionTitle'), message: t('empty.mentionMessage') };
    default:
      return { ...NOTIFICATION_KINDS[filter], title: t('empty.typeTitle'), message: t('empty.typeMessage') };
  }
}

function ProfileButton(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const member = useCurrentMember();
  return (
    <Pressable
      role="button"
      aria-label={t('openProfile')}
      onPress={() => navigation.navigate('Tabs', { screen: 'More' })}
      className="me-1 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Avatar member={member} size={32} />
    </Pressable>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { queryClient } = useAccount();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const { query, notifications } = useNotificationList(filter);
  const unreadCount = useUnreadNotificationCount();
  const { markRead, markAllRead } = useReadMarkActions();
  const emptyState = useEmptyState(filter, query.data?.length === 0);
  const showRecoveredCaptureMenu = useRecoveredCaptureMenu();
  useNotificationPrompt();

  const openNotification = useCallback(
    (notification: NotificationView) => {
      if (!notification.read) markRead(notification.id);
      openItem(notification);
    },
    [markRead],
  );

  // Under a type filter the action would also mark notifications that are not in view.
  const [newest] = notifications;
  const canMarkAll = newest && unreadCount > 0 && (filter === 'all' || filter === 'unread');
  const action = canMarkAll ? { label: t('markAllRead'), onPress: () => markAllRead(newest.createdAt) } : undefined;
  const sections = groupByDay(notifications, ({ createdAt }) => createdAt);

  return (
    <ListScaffold
      header={
        <ScreenHeader
          variant="tab"
          title={t('common:tabs.Home')}
          actions={
            <>
              <SearchButton />
              <ProfileButton />
            </>
          }
        />
      }
      listHeader={
        <>
          <UnsentBanner />
          <RecoveredCapturesBanner onReview={showRecoveredCaptureMenu} />
          <SummaryGrid />
          <NotificationFilters filter={filter} onChange={setFilter} />
        </>
      }
      query={query}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      sections={sections.map((section, index) => (index === 0 ? { ...section, action } : section))}
      getKey={({ id }) => id}
      renderItem={(notification) => <NotificationRow notification={notification} onOpen={openNotification} />}
      empty={emptyState}
      errorTitle={t('loadError')}
    />
  );
}

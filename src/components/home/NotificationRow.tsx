import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactNode } from 'react';

import type { NotificationView } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { UnreadDot } from '@/components/UnreadDot';
import { formatTime } from '@/lib/formatDate';

import { NOTIFICATION_KINDS } from './notificationKinds';

/** For a type that a newer server has added. */
const UNKNOWN_KIND = { icon: Bell, tone: 'gray' } as const;

type Props = { notification: NotificationView; onOpen: (notification: NotificationView) => void };

export const NotificationRow = memo(function NotificationRow({ notification, onOpen }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile {...(NOTIFICATION_KINDS[notification.type] ?? UNKNOWN_KIND)} />}
      title={notification.title}
      titleLines={2}
      subtitle={notification.preview}
      meta={formatTime(notification.createdAt)}
      status={!notification.read && <UnreadDot />}
      onPress={() => onOpen(notification)}
    />
  );
});

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';

import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useIsOnline } from '@/services/network';
import type { UnsentItem } from '@/sync/unsentItems';

import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RetryButton } from './RetryButton';
import { getUnsentCategory } from './unsentCategories';
import { UnsentStatus } from './UnsentStatus';
import { canRetryItem, useUnsentActions } from './useUnsentActions';

type Props = { item: UnsentItem };

export function UnsentItemRow({ item }: Props): ReactNode {
  const { retryItem, showItemActions } = useUnsentActions();
  const isOnline = useIsOnline();
  const { name, icon, tone } = getUnsentCategory(item.tag);
  const hasRetryButton = isOnline && canRetryItem(item);
  return (
    <ListRow
      title={item.label}
      titleLines={2}
      leading={<IconTile icon={icon} tone={tone} size={52} />}
      trailing={!hasRetryButton && <Icon icon={EllipsisVertical} size={22} />}
      action={hasRetryButton && <RetryButton name={item.label} onPress={() => retryItem(item)} />}
      onPress={() => showItemActions(item)}
    >
      <UnsentStatus
        text={joinDetails(name, formatListTime(new Date(item.createdAt)))}
        errorMessage={isOnline || item.isRefused ? item.failure?.message : undefined}
      />
    </ListRow>
  );
}

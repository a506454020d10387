import ScrollText from 'lucide-react-native/icons/scroll-text';
import Server from 'lucide-react-native/icons/server';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntryView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowsSkeleton } from '@/components/Skeleton';
import { Span } from '@/components/Text';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { formatTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { groupByDay } from '@/lib/sections';
import { useAuditLog } from '@/services/admin/organization';

const AuditEntryRow = memo(function AuditEntryRow({ entry }: { entry: AuditEntryView }): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <ListRow
      leading={entry.actor ? <Avatar member={entry.actor} /> : <IconTile icon={Server} tone="gray" />}
      title={<Span weight="medium">{entry.message}</Span>}
      titleLines={5}
      subtitle={joinDetails(entry.actor?.name ?? t('audit.serverCommand'), formatTime(entry.createdAt))}
      subtitleLines={2}
    />
  );
});

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const query = useAuditLog();
  return (
    <ListScaffold
      header={<ScreenHeader title={t('audit.title')} />}
      query={query}
      sections={groupByDay(query.data ?? [], ({ createdAt }) => createdAt)}
      getKey={({ id }) => id}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={{ icon: ScrollText, tone: 'gray', title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
      errorTitle={t('audit.loadError')}
    />
  );
}

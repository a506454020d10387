import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostReader } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { RowsSkeleton } from '@/components/Skeleton';
import { ListScaffold } from '@/layout/ListScaffold';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { formatDateTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { openMemberCard } from '@/navigation/openItem';
import type { ScreenProps } from '@/navigation/types';
import { usePost, usePostReaders } from '@/services/boards/posts';

const TABS = ['read', 'unread'] as const;

function ReaderRow({ member, departmentName, readAt }: PostReader): ReactNode {
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={joinDetails(departmentName, readAt && formatDateTime(readAt))}
      subtitleLines={2}
      onPress={() => openMemberCard(member.id)}
    />
  );
}

export function PostReadersScreen({ route }: ScreenProps<'PostReaders'>): ReactNode {
  const { t } = useTranslation('boards');
  const { postId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('read');
  const statistics = usePost(postId).data?.readStatistics;
  const query = usePostReaders(postId, tab === 'read');
  return (
    <ListScaffold
      header={
        <ScreenHeader title={t('readers.title')} subtitle={statistics ? t('readers.summary', statistics) : undefined} />
      }
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`readers.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      query={query}
      errorTitle={t('readers.loadError')}
      items={query.data}
      getKey={({ member }) => member.id}
      renderItem={(reader) => <ReaderRow {...reader} />}
      skeleton={<RowsSkeleton leading="avatar" />}
      unavailableTitle={t('post.unavailable')}
      empty={{ icon: Eye, title: t(`readers.${tab}.emptyTitle`), message: t(`readers.${tab}.emptyMessage`) }}
    />
  );
}

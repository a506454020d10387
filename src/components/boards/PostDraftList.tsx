import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { StatusBadge } from '@/components/StatusBadge';
import type { PostDraftRow } from '@/services/boards/drafts';
import { useIsOnline } from '@/services/network';

function DraftBadge({ status }: Pick<PostDraftRow, 'status'>): ReactNode {
  const { t } = useTranslation('boards');
  const isOnline = useIsOnline();
  if (status === 'edited') return <Badge label={t('editor.unsavedEdit')} tone="amber" icon={Pencil} />;
  return <StatusBadge status={status === 'sending' && !isOnline ? 'waiting' : status} />;
}

type Props = { boardId: string; drafts: PostDraftRow[] };

/** The member's drafts and unsent posts on one board. */
export function PostDraftList({ boardId, drafts }: Props): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ id, title, status }) => (
        <ListRow
          key={id}
          title={title || t('untitled')}
          trailing={<DraftBadge status={status} />}
          onPress={() => navigation.navigate('PostEditor', { boardId, postId: id })}
        />
      ))}
    </RowGroup>
  );
}

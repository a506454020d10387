import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { LocalDraftBadge } from '@/components/LocalDraftBadge';
import { RowGroup } from '@/components/RowGroup';
import type { PostDraftRow } from '@/services/boards/drafts';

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
          badge={<LocalDraftBadge status={status} />}
          onPress={() => navigation.navigate('PostEditor', { boardId, postId: id })}
        />
      ))}
    </RowGroup>
  );
}

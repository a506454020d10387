import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardView } from '@/api/generated/types.gen';
import { CountBadge } from '@/components/CountBadge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

import { getBoardAppearance } from './boardAppearances';

type Props = { board: BoardView };

export const BoardRow = memo(function BoardRow({ board }: Props): ReactNode {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const count = board.isArchived ? 0 : board.newPostCount;
  const subtitle = board.latestPostTitle ?? t(`types.${board.type}.emptyTitle`);
  return (
    <ListRow
      aria-label={joinDetails(board.name, count > 0 && t('counts.newPosts', { count }), subtitle)}
      leading={<IconTile {...getBoardAppearance(board)} />}
      title={board.name}
      subtitle={subtitle}
      meta={board.latestPostAt ? formatListTime(board.latestPostAt) : undefined}
      status={<CountBadge count={count} />}
      onPress={() => navigation.navigate('Board', { boardId: board.id })}
    />
  );
});

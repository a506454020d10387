import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomMemberView } from '@/api/generated';
import { useCurrentMember } from '@/stores/session';

import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';

type Props = { member: RoomMemberView; onPress?: () => void };

export function RoomMemberRow({ member, onPress }: Props): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const isCurrentMember = useCurrentMember().id === member.id;
  return (
    <ListRow
      title={member.name}
      subtitle={member.isActive ? member.title : t('details.inactive')}
      leading={<Avatar member={member} />}
      badge={isCurrentMember && <Badge tone="gray" label={t('common:you')} />}
      onPress={onPress}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { joinDetails } from '@/lib/formatText';

type Props = { member: MemberView; departmentName: string | undefined };

export const AdminMemberRow = memo(function AdminMemberRow({ member, departmentName }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const roleBadge = member.role === 'admin' && <Badge tone="blue" label={t('roles.admin.name')} />;
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={joinDetails(member.loginId, departmentName)}
      badge={member.status === 'disabled' ? <StatusBadge status="disabled" /> : roleBadge}
      hasChevron
      onPress={() => navigation.navigate('AdminMember', { memberId: member.id })}
    />
  );
});

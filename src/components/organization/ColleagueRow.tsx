import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/lib/formatText';
import { openMemberCard } from '@/navigation/openItem';
import { useCurrentMember } from '@/stores/session';

import { usePhoneLink } from './usePhoneLink';

type Props = { member: MemberView; departmentName?: string };

export const ColleagueRow = memo(function ColleagueRow({ member, departmentName }: Props): ReactNode {
  const { t } = useTranslation(['organization', 'common']);
  const callMember = usePhoneLink('tel');
  const isCurrentMember = useCurrentMember().id === member.id;
  const canCall = !isCurrentMember && member.phones.length > 0;
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={joinDetails(member.title, departmentName)}
      badge={isCurrentMember && <Badge label={t('common:you')} />}
      action={
        canCall && (
          <IconButton
            icon={Phone}
            iconSize={20}
            color="foreground-muted"
            label={t('tel.member', { name: member.name })}
            onPress={() => callMember(member)}
          />
        )
      }
      onPress={() => openMemberCard(member.id)}
    />
  );
});

import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberView } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { ContactDetails } from '@/components/organization/ContactDetails';
import { MemberActions } from '@/components/organization/MemberActions';
import { MemberHeading } from '@/components/organization/MemberHeading';
import { MemberScaffold } from '@/components/organization/MemberScaffold';
import { SaveContactRow } from '@/components/organization/SaveContactRow';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { formatShortNames } from '@/lib/directory/formatNames';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentMember, useIsAdmin } from '@/stores/session';

export function MemberCardScreen({ route, navigation }: ScreenProps<'MemberCard'>): ReactNode {
  const { t } = useTranslation('organization');
  const { memberId } = route.params;
  const isAdmin = useIsAdmin();
  const isOwnCard = useCurrentMember().id === memberId;

  function renderActions(): ReactNode {
    if (isOwnCard) {
      return (
        <IconButton icon={Pencil} label={t('card.editProfile')} onPress={() => navigation.navigate('OwnProfile')} />
      );
    }
    return (
      isAdmin && (
        <IconButton
          icon={UserCog}
          label={t('card.manage')}
          onPress={() => navigation.navigate('AdminMember', { memberId })}
        />
      )
    );
  }

  function renderCard(member: MemberView): ReactNode {
    const canContact = !isOwnCard && member.status === 'active';
    return (
      <>
        <MemberHeading member={member} />
        {canContact && <MemberActions member={member} />}
        <ContactDetails member={member} />
        <RowGroup>
          {canContact && <SaveContactRow member={member} />}
          <SelectRow
            icon={FileText}
            label={isOwnCard ? t('card.ownReports') : t('card.reports', { name: formatShortNames([member]) })}
            onPress={() =>
              navigation.push('Reports', isOwnCard ? { box: 'mine' } : { box: 'received', authorId: memberId })
            }
          />
        </RowGroup>
      </>
    );
  }

  return (
    <MemberScaffold memberId={memberId} renderActions={renderActions}>
      {renderCard}
    </MemberScaffold>
  );
}

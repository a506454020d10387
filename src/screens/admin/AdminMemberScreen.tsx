import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAccessButtons } from '@/components/admin/MemberAccessButtons';
import { MemberAssignmentRows } from '@/components/admin/MemberAssignmentRows';
import { IconButton } from '@/components/IconButton';
import { ContactDetails } from '@/components/organization/ContactDetails';
import { MemberHeading } from '@/components/organization/MemberHeading';
import { MemberScaffold } from '@/components/organization/MemberScaffold';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentMember } from '@/stores/session';

export function AdminMemberScreen({ route, navigation }: ScreenProps<'AdminMember'>): ReactNode {
  const { t } = useTranslation('admin');
  const { memberId } = route.params;
  const isOwnAccount = useCurrentMember().id === memberId;
  return (
    <MemberScaffold
      memberId={memberId}
      renderActions={() => (
        <IconButton
          icon={Pencil}
          label={t('members.edit')}
          onPress={() => navigation.navigate('MemberEdit', { memberId })}
        />
      )}
    >
      {(member) => (
        <>
          <MemberHeading member={member} />
          <ContactDetails member={member} showsLoginId />
          <MemberAssignmentRows member={member} />
          {!isOwnAccount && <MemberAccessButtons member={member} />}
        </>
      )}
    </MemberScaffold>
  );
}

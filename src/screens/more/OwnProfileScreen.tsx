import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/Footnote';
import { ProfilePhotoButton } from '@/components/more/ProfilePhotoButton';
import { ContactDetails } from '@/components/organization/ContactDetails';
import { MemberHeading } from '@/components/organization/MemberHeading';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import type { ScreenProps } from '@/navigation/types';
import { useOwnProfile } from '@/services/profile';
import { useIsAdmin } from '@/stores/session';

export function OwnProfileScreen({ navigation }: ScreenProps<'OwnProfile'>): ReactNode {
  const { t } = useTranslation('more');
  const member = useOwnProfile();
  const isAdmin = useIsAdmin();
  return (
    <ScreenFrame header={<ScreenHeader title={t('profile.title')} />}>
      <ScrollBody>
        <MemberHeading member={member} avatar={<ProfilePhotoButton />} />
        {member.isUnsent && <UnsentChangeBanner />}
        <ContactDetails member={member} showsLoginId />
        <RowGroup>
          <SelectRow
            icon={Phone}
            tone="green"
            label={t(member.phones.length > 0 ? 'profile.editPhones' : 'profile.addPhone')}
            onPress={() => navigation.navigate('OwnPhones')}
          />
          {isAdmin && (
            <SelectRow
              icon={Pencil}
              label={t('profile.editDetails')}
              onPress={() => navigation.navigate('MemberEdit', { memberId: member.id })}
            />
          )}
        </RowGroup>
        {!isAdmin && <Footnote text={t('profile.managedByAdmin')} />}
      </ScrollBody>
    </ScreenFrame>
  );
}

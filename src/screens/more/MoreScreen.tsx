import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/auth/useSignOut';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { AdminSection } from '@/components/more/AdminSection';
import { AppearanceRow, LanguageRow } from '@/components/more/PreferenceRows';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { Text } from '@/components/Text';
import { AccountSection } from '@/components/more/AccountSection';
import { PermissionsRow } from '@/components/more/PermissionsRow';
import { useOwnProfile } from '@/services/profile';
import { ScreenFrame } from '@/layout/ScreenFrame';
import { ScreenHeader } from '@/layout/ScreenHeader';
import { ScrollBody } from '@/layout/ScrollBody';
import { joinDetails } from '@/lib/formatText';
import { usePlatform } from '@/platform/PlatformContext';
import { useCurrentOrganization, useIsAdmin } from '@/stores/session';

function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const member = useOwnProfile();
  const organization = useCurrentOrganization();
  return (
    <Card padding="none">
      <ListRow
        leading={<Avatar member={member} size={56} />}
        title={member.name}
        titleLines={2}
        subtitle={joinDetails(member.title, organization.name)}
        subtitleLines={2}
        hasChevron
        onPress={() => navigation.navigate('OwnProfile')}
      />
    </Card>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['more', 'auth', 'home', 'callerId', 'common']);
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { callerId } = usePlatform();
  const { signOut } = useSignOut();
  return (
    <ScreenFrame header={<ScreenHeader variant="tab" title={t('common:tabs.More')} />}>
      <ScrollBody>
        <ProfileCard />
        <RowGroup>
          <SelectRow
            icon={Bell}
            tone="pink"
            label={t('home:settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          {callerId && (
            <SelectRow
              icon={PhoneIncoming}
              tone="green"
              label={t('callerId:title')}
              onPress={() => navigation.navigate('CallerId')}
            />
          )}
          <PermissionsRow />
          <AppearanceRow />
          <LanguageRow />
        </RowGroup>
        {isAdmin && <AdminSection />}
        <AccountSection />
        <Button variant="destructive" icon={LogOut} label={t('auth:signOut.action')} onPress={signOut} />
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </ScreenFrame>
  );
}

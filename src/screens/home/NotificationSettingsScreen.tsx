import BellOff from 'lucide-react-native/icons/bell-off';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationSettingsView } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { NOTIFICATION_KINDS, useNotificationTypes } from '@/components/home/notificationKinds';
import { QuietHoursSection } from '@/components/home/QuietHoursSection';
import { RowGroup } from '@/components/RowGroup';
import { RowsSkeleton } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { TitledSection } from '@/components/TitledSection';
import { DetailScaffold } from '@/layout/DetailScaffold';
import { toggleIds } from '@/lib/idLists';
import { useNotificationSettings, type SettingsChange } from '@/services/notificationSettings';
import { usePermission } from '@/services/permissions';
import { useOpenSettings } from '@/services/useOpenSettings';
import { useCurrentMember } from '@/stores/session';

function PermissionBanner(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const openSettings = useOpenSettings();
  const { state, requestAccess } = usePermission('notifications');
  if (state === undefined || state === 'granted') return null;
  const action =
    state === 'denied'
      ? { label: t('common:actions.openSettings'), onPress: openSettings }
      : { label: t('settings.allow'), onPress: requestAccess };
  return <Banner icon={BellOff} message={t('settings.permissionOff')} action={action} />;
}

type SectionProps = { settings: NotificationSettingsView; onChange: (change: SettingsChange) => void };

function EmailSection({ settings, onChange }: SectionProps): ReactNode {
  const { t } = useTranslation('home');
  const { email } = useCurrentMember();
  if (!settings.isEmailAvailable || !email) return null;
  return (
    <TitledSection title={t('settings.emailSection')} footnote={t('settings.emailFootnote')}>
      <RowGroup>
        <SwitchRow
          icon={MailWarning}
          tone="teal"
          label={t('settings.email')}
          description={email}
          value={settings.emailEnabled}
          onChange={(emailEnabled) => onChange({ emailEnabled })}
        />
      </RowGroup>
    </TitledSection>
  );
}

function TypeSection({ settings: { mutedTypes }, onChange }: SectionProps): ReactNode {
  const { t } = useTranslation('home');
  // Account notices are rare and must always get through.
  const types = useNotificationTypes().filter((type) => type !== 'account');
  return (
    <TitledSection title={t('settings.typeSection')} footnote={t('settings.typeFootnote')}>
      <RowGroup>
        {types.map((type) => (
          <SwitchRow
            key={type}
            {...NOTIFICATION_KINDS[type]}
            label={t(`types.${type}`)}
            value={!mutedTypes.includes(type)}
            onChange={() => onChange({ mutedTypes: toggleIds(mutedTypes, [type]) })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { query, queuedChange, changeSettings } = useNotificationSettings();
  return (
    <DetailScaffold
      title={t('settings.title')}
      query={query}
      errorTitle={t('settings.loadError')}
      skeleton={<RowsSkeleton />}
    >
      {(savedSettings) => {
        const sectionProps = { settings: { ...savedSettings, ...queuedChange }, onChange: changeSettings };
        return (
          <>
            <PermissionBanner />
            <QuietHoursSection {...sectionProps} />
            <EmailSection {...sectionProps} />
            <TypeSection {...sectionProps} />
          </>
        );
      }}
    </DetailScaffold>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { TitledSection } from '@/components/TitledSection';
import { usePendingDeviceCount } from '@/services/devices';

export function AdminSection(): ReactNode {
  const { t } = useTranslation(['more', 'admin', 'reports']);
  const navigation = useNavigation();
  const pendingDeviceCount = usePendingDeviceCount();
  return (
    <TitledSection title={t('adminSection')}>
      <RowGroup>
        <SelectRow
          icon={Smartphone}
          tone="amber"
          label={t('admin:devices.title')}
          badgeCount={pendingDeviceCount}
          onPress={() => navigation.navigate('AdminDevices')}
        />
        <SelectRow
          icon={CalendarClock}
          label={t('reports:rule.listTitle')}
          onPress={() => navigation.navigate('ReportingRules')}
        />
      </RowGroup>
    </TitledSection>
  );
}

import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Building from 'lucide-react-native/icons/building';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Network from 'lucide-react-native/icons/network';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReassignmentRow } from '@/components/approvals/ReassignmentRow';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { TitledSection } from '@/components/TitledSection';
import { usePendingDeviceCount } from '@/services/devices';
import { useDirectory } from '@/services/directory';

export function AdminSection(): ReactNode {
  const { t } = useTranslation(['more', 'admin', 'boards', 'calendar', 'organization', 'reports']);
  const navigation = useNavigation();
  const pendingDeviceCount = usePendingDeviceCount();
  const memberCount = useDirectory().data?.activeMembers.length;
  return (
    <TitledSection title={t('adminSection')}>
      <View className="gap-3">
        <RowGroup>
          <SelectRow
            icon={Users}
            label={t('organization:members')}
            value={memberCount ? t('organization:chart.count', { value: memberCount }) : undefined}
            onPress={() => navigation.navigate('AdminMembers')}
          />
          <SelectRow
            icon={Network}
            tone="green"
            label={t('organization:departments')}
            onPress={() => navigation.navigate('AdminDepartments')}
          />
          <SelectRow
            icon={Smartphone}
            tone="amber"
            label={t('admin:devices.title')}
            badgeCount={pendingDeviceCount}
            onPress={() => navigation.navigate('AdminDevices')}
          />
        </RowGroup>
        <RowGroup>
          <SelectRow
            icon={Megaphone}
            tone="pink"
            label={t('boards:title')}
            onPress={() => navigation.navigate('AdminBoards')}
          />
          <SelectRow
            icon={CalendarClock}
            label={t('reports:rule.listTitle')}
            onPress={() => navigation.navigate('ReportingRules')}
          />
          <SelectRow
            icon={Calendar}
            tone="violet"
            label={t('calendar:settings.title')}
            onPress={() => navigation.navigate('CalendarSettings')}
          />
          <ReassignmentRow />
        </RowGroup>
        <RowGroup>
          <SelectRow
            icon={Building}
            tone="teal"
            label={t('admin:company.title')}
            onPress={() => navigation.navigate('CompanySettings')}
          />
          <SelectRow
            icon={ScrollText}
            tone="gray"
            label={t('admin:audit.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </RowGroup>
      </View>
    </TitledSection>
  );
}

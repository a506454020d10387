import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';
import { useEnsurePermission } from '@/modals/useEnsurePermission';
import { usePermission } from '@/services/permissions';
import { useMemberValue } from '@/services/useMemberValue';
import { REMINDER_LEAD_MINUTES, REMINDER_PREFERENCE_KEY } from '@/sync/reports/reportReminders';

export function ReminderSwitch(): ReactNode {
  const { t } = useTranslation('reports');
  const [isEnabled, setIsEnabled] = useMemberValue(REMINDER_PREFERENCE_KEY, true);
  const permission = usePermission('notifications');
  const explainRefusal = useEnsurePermission('notifications');

  async function changeReminder(shouldRemind: boolean): Promise<void> {
    setIsEnabled(shouldRemind);
    if (!shouldRemind) return;
    await (permission.state === 'denied' ? explainRefusal() : permission.requestAccess());
  }

  return (
    <SwitchRow
      icon={BellRing}
      label={t('reminder.setting')}
      description={t('reminder.settingHint', { count: REMINDER_LEAD_MINUTES })}
      value={isEnabled && permission.state === 'granted'}
      onChange={changeReminder}
    />
  );
}

import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationSettingsView } from '@/api/generated';
import { RowGroup } from '@/components/RowGroup';
import { SelectRow } from '@/components/SelectRow';
import { SwitchRow } from '@/components/SwitchRow';
import { formatClockTime } from '@/lib/formatDate';
import { useDateTimePickers } from '@/modals/useDateTimePickers';
import type { SettingsChange } from '@/services/notificationSettings';

const QUIET_BOUNDS = ['quietStart', 'quietEnd'] as const;

type Props = { settings: NotificationSettingsView; onChange: (change: SettingsChange) => void };

export function QuietHoursSection({ settings, onChange }: Props): ReactNode {
  const { t } = useTranslation('home');
  const { pickTime } = useDateTimePickers();
  const isAllDay = settings.quietHoursEnabled && settings.quietStart === settings.quietEnd;

  async function pickBound(bound: (typeof QUIET_BOUNDS)[number]): Promise<void> {
    const time = await pickTime({ title: t(`settings.${bound}`), value: settings[bound] });
    if (time) onChange({ [bound]: time });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={Moon}
        tone="violet"
        label={t('settings.quietHours')}
        description={t(isAllDay ? 'settings.quietAllDay' : 'settings.quietDescription')}
        value={settings.quietHoursEnabled}
        onChange={(quietHoursEnabled) => onChange({ quietHoursEnabled })}
      />
      {settings.quietHoursEnabled &&
        QUIET_BOUNDS.map((bound) => (
          <SelectRow
            key={bound}
            label={t(`settings.${bound}`)}
            value={formatClockTime(settings[bound])}
            onPress={() => pickBound(bound)}
          />
        ))}
    </RowGroup>
  );
}

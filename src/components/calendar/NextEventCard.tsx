import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/home/SummaryCard';
import { formatNextStart } from '@/lib/calendar/calendarText';
import { getEventParams } from '@/lib/calendar/entries';
import { useNextEvent } from '@/services/calendar/entries';

export function NextEventCard(): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const { entry, now, query } = useNextEvent();

  function getValue(): string | undefined {
    if (entry) return formatNextStart(entry, now);
    if (query.data) return t('common:none');
    return query.isFetching ? undefined : '–';
  }

  return (
    <SummaryCard
      icon={Calendar}
      tone="violet"
      label={t('next.label')}
      value={getValue()}
      onPress={() =>
        entry ? navigation.navigate('EventDetail', getEventParams(entry.event)) : navigation.navigate('Calendar')
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkTile } from '@/components/work/WorkTile';
import { formatNextStart } from '@/lib/calendar/calendarText';
import { useNextEvent } from '@/services/calendar/entries';

export function CalendarTile(): ReactNode {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { entry, now, query } = useNextEvent();

  function getSummary(): string | undefined {
    if (entry) return t('next.summary', { title: entry.title, time: formatNextStart(entry, now) });
    if (query.data) return t('next.none');
    return query.isFetching ? undefined : t('next.unavailable');
  }

  return (
    <WorkTile
      icon={Calendar}
      tone="violet"
      title={t('title')}
      summary={getSummary()}
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}

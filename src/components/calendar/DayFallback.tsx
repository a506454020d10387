import CalendarDays from 'lucide-react-native/icons/calendar-days';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowsSkeleton } from '@/components/Skeleton';
import type { StateViewProps } from '@/components/StateView';
import { TitledSection } from '@/components/TitledSection';
import { useQueryState } from '@/layout/queryState';
import { formatDayHeading } from '@/lib/calendar/views';
import type { CalendarDate } from '@/lib/calendarDate';
import type { EntryQuery } from '@/services/calendar/entries';
import { useToday } from '@/services/clock';

import { useEmptyMessage } from './useEmptyMessage';

function StateRow({ icon, tone, title, message }: StateViewProps): ReactNode {
  return (
    <Card padding="none">
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        titleLines={2}
        subtitle={message}
        subtitleLines={6}
      />
    </Card>
  );
}

type Props = { date: CalendarDate; query: EntryQuery };

/** Says why the selected day lists no entries, in the little space under the month grid. */
export function DayFallback({ date, query }: Props): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const state = useQueryState(query);
  const emptyMessage = useEmptyMessage();
  if (state === 'error' || state === 'unavailable') return null;
  return (
    <TitledSection title={formatDayHeading(date, today)}>
      {state === 'loading' && <RowsSkeleton rowCount={3} />}
      {state === 'ready' && (
        <StateRow icon={CalendarDays} tone="violet" title={t('empty.day')} message={emptyMessage} />
      )}
      {state === 'offline' && (
        <StateRow
          icon={WifiOff}
          tone="amber"
          title={t('common:states.offlineTitle')}
          message={t('common:states.offlineMessage')}
        />
      )}
    </TitledSection>
  );
}

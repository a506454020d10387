import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventActions } from '@/components/calendar/EventActions';
import { EventDetails } from '@/components/calendar/EventDetails';
import { EventPeople } from '@/components/calendar/EventPeople';
import { InvitationBar } from '@/components/calendar/InvitationBar';
import { RowsSkeleton, SummarySkeleton } from '@/components/Skeleton';
import { UnsentChangeBanner } from '@/components/uploads/UnsentChangeBanner';
import { DetailScaffold } from '@/layout/DetailScaffold';
import type { ShownEvent } from '@/lib/calendar/eventPatches';
import type { ScreenProps } from '@/navigation/types';
import { useEvent, useListedEvent } from '@/services/calendar/events';

export function EventScreen({ route: { params } }: ScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation(['calendar', 'sync']);
  const { data: loadedEvent, error, fetchStatus, refetch } = useEvent(params);
  const listedEvent = useListedEvent(params);

  function describeUnsentChange({ isDeleted, hasUnsentSchedule }: Partial<ShownEvent>): string | undefined {
    if (isDeleted) return t('sync:unsent.deletion');
    return hasUnsentSchedule ? t('sync:unsent.schedule') : undefined;
  }

  return (
    <DetailScaffold
      title={t('event.label')}
      query={{ data: loadedEvent ?? listedEvent, error, fetchStatus, refetch }}
      skeleton={<SummarySkeleton />}
      errorTitle={t('event.loadError')}
      unavailableTitle={t('event.unavailable')}
      renderActions={() => loadedEvent && <EventActions event={loadedEvent} reference={params} />}
      renderFooter={(event) =>
        event.response && !event.isDeleted && <InvitationBar event={event} response={event.response} />
      }
    >
      {(event) => (
        <>
          {event.isUnsent && <UnsentChangeBanner message={describeUnsentChange(event)} />}
          <EventDetails event={event} />
          {loadedEvent && <EventPeople event={loadedEvent} />}
          {!loadedEvent && fetchStatus === 'fetching' && <RowsSkeleton leading="avatar" rowCount={2} />}
        </>
      )}
    </DetailScaffold>
  );
}

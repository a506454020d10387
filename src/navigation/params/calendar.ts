import type { CompanyHolidayView } from '@/api/generated';
import type { CalendarDate } from '@/lib/calendarDate';
import type { ClockTime } from '@/lib/clockTime';
import type { EventReference } from '@/services/calendar/events';

import type { ItemRoutes } from '../types';

export type CalendarParams = {
  Calendar: { date?: CalendarDate } | undefined;
  CalendarSettings: undefined;
  HolidayForm: CompanyHolidayView | undefined;
  EventNew: { date?: CalendarDate; time?: ClockTime; refusedWriteId?: string } | undefined;
  EventDetail: EventReference;
  /** Without `scope`, a repeating event is edited as a whole. */
  EventEdit: EventReference & { scope?: 'occurrence'; refusedWriteId?: string };
};

export const calendarItemRoutes: ItemRoutes = {
  event({ sourceId, startsAt, date }) {
    const occurrence = startsAt ?? date;
    return { name: 'EventDetail', params: occurrence ? { eventId: sourceId, occurrence } : { eventId: sourceId } };
  },
};

import type { PageStep } from '@/lib/calendar/views';
import type { CalendarDate } from '@/lib/calendarDate';

export type CalendarViewProps = {
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onPage: (step: PageStep) => void;
};

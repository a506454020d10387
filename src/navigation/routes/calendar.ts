import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { CalendarSettingsScreen } from '@/screens/calendar/CalendarSettingsScreen';
import { EventEditScreen } from '@/screens/calendar/EventEditScreen';
import { EventNewScreen } from '@/screens/calendar/EventNewScreen';
import { EventScreen } from '@/screens/calendar/EventScreen';
import { HolidayFormScreen } from '@/screens/calendar/HolidayFormScreen';

import type { CalendarParams } from '../params/calendar';
import type { RouteTable } from '../types';

export const calendarRoutes: RouteTable<CalendarParams> = {
  // iOS can go back on a swipe from anywhere on the screen, which would take the swipe to the previous page.
  Calendar: { component: CalendarScreen, path: 'calendar', options: { fullScreenGestureEnabled: false } },
  CalendarSettings: { component: CalendarSettingsScreen, path: 'calendar/settings' },
  HolidayForm: { component: HolidayFormScreen, path: 'calendar/settings/holiday', isModal: true },
  EventNew: { component: EventNewScreen, path: 'events/new', isModal: true },
  EventDetail: { component: EventScreen, path: 'events/:eventId' },
  EventEdit: { component: EventEditScreen, path: 'events/:eventId/edit', isModal: true },
};

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type CompanyHolidayView,
  removeCompanyHoliday,
  setCompanyHoliday,
  updateCalendarSettings,
} from '@/api/generated';
import { listCompanyHolidaysOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { CalendarDate } from '@/lib/calendarDate';

import { type Mutation, useOnlineMutation } from '../useOnlineMutation';

export function useCompanyHolidays(): UseQueryResult<{ items: CompanyHolidayView[] }> {
  return useQuery(listCompanyHolidaysOptions());
}

export function useSetFirstDayOfWeek(): Mutation<number> {
  return useOnlineMutation({
    mutationFn: (firstDayOfWeek: number) => updateCalendarSettings({ body: { firstDayOfWeek } }),
    invalidates: ['auth', 'reports'],
  });
}

export function useSaveHoliday(): Mutation<CompanyHolidayView> {
  return useOnlineMutation({
    mutationFn: ({ date, name }: CompanyHolidayView) => setCompanyHoliday({ path: { date }, body: { name } }),
    invalidates: ['calendar', 'reports'],
  });
}

export function useRemoveHoliday(): Mutation<CalendarDate> {
  return useOnlineMutation({
    mutationFn: (date: CalendarDate) => removeCompanyHoliday({ path: { date } }),
    invalidates: ['calendar', 'reports'],
  });
}

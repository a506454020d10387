import { toLocalDate } from '@/lib/calendarDate';

import { buildNewEventValues, eventFormSchema, type EventFormValues, getShiftedEnd, toEventUpdate } from './eventForm';

const VALUES: EventFormValues = { ...buildNewEventValues('2099-01-08', '15:00'), title: 'Safety walk' };

const getTime = (localTime: string) => toLocalDate(localTime).getTime();

test.each<[Partial<EventFormValues>, string[]]>([
  [{ end: VALUES.start }, []],
  [{ end: getTime('2099-01-08T14:59') }, ['end']],
  [{ allDay: true, end: getTime('2099-01-08T14:59') }, []],
  [{ repeat: 'daily', repeatUntil: '2099-01-07' }, ['repeatUntil']],
  [{ layer: 'project' }, ['ownerRef']],
])('%j has errors on %j', (fields, expectedFields) => {
  const issues = eventFormSchema.safeParse({ ...VALUES, ...fields }).error?.issues ?? [];

  expect(issues.flatMap(({ path }) => path)).toEqual(expectedFields);
});

test('moving the start keeps the duration', () => {
  expect(getShiftedEnd(VALUES, getTime('2099-01-09T23:30'))).toBe(getTime('2099-01-10T00:30'));
});

test('an update has only the changed fields', () => {
  expect(toEventUpdate(VALUES, { ...VALUES, location: 'Dock 3', attendeeIds: [] })).toEqual({ location: 'Dock 3' });
});

test('switching to all-day sends local dates', () => {
  expect(toEventUpdate(VALUES, { ...VALUES, allDay: true })).toEqual({
    allDay: true,
    start: '2099-01-08',
    end: '2099-01-08',
  });
});

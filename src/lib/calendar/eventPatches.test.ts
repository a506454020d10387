import type { EventSummary } from '@/api/generated/types.gen';
import { patchRecord, type RecordPatch } from '@/lib/recordPatches';
import { buildEventSummary, VIEWER_ID } from '@tests/calendar';

import { getEventParams } from './entries';
import { toEventFormValues } from './eventForm';
import { buildDeletePatches, buildUpdatePatches, patchEvents, type ShownEvent, toShownEvent } from './eventPatches';

const member = { id: VIEWER_ID, name: 'Jun Park', photoFileId: null };
const context = { member, findMembers: () => [] };

const buildTimes = (day: string) => ({
  start: `2099-01-${day}T15:00:00Z`,
  end: `2099-01-${day}T16:00:00Z`,
  allDay: false,
});
const FIRST = buildEventSummary({ repeat: 'daily', ...buildTimes('08') });
const SECOND = buildEventSummary({ repeat: 'daily', ...buildTimes('09') });
const OVERRIDE = buildEventSummary({ id: 'override', seriesId: FIRST.id, ...buildTimes('10') });

const queuePatches = (patches: RecordPatch<ShownEvent>[]) => patches.map((patch) => ({ ...patch, isUnsent: true }));

function buildDetail(summary: EventSummary): ShownEvent {
  const schedule = { firstStart: summary.start, firstEnd: summary.end, repeatUntil: null, timeZone: 'UTC' };
  return toShownEvent({ ...summary, ...schedule, description: '', creator: member, attendees: [], canEdit: true });
}

test('an occurrence moved to the time of another still opens as itself', () => {
  const patches = buildUpdatePatches(buildDetail(FIRST), { occurrence: FIRST.start, body: buildTimes('09') }, context);

  const events = patchEvents([FIRST, SECOND], queuePatches(patches));

  expect(events.map((event) => [event.start, getEventParams(event).occurrence])).toEqual([
    [SECOND.start, FIRST.start],
    [SECOND.start, SECOND.start],
  ]);
});

test('renaming a series renames its occurrences and overrides', () => {
  const patches = buildUpdatePatches(buildDetail(FIRST), { body: { title: 'Drill' } }, context);

  const events = patchEvents([FIRST, SECOND, OVERRIDE], queuePatches(patches));

  expect(events.map(({ title }) => title)).toEqual(['Drill', 'Drill', 'Drill']);
});

test('the form of a rescheduled series starts from the queued schedule', () => {
  const body = { start: '2099-01-20', end: '2099-01-20', allDay: true, repeat: 'weekly' } as const;
  const patches = buildUpdatePatches(buildDetail(FIRST), { body }, context);

  const values = toEventFormValues(patchRecord(buildDetail(FIRST), queuePatches(patches)), false);

  expect(values).toMatchObject({ allDay: true, repeat: 'weekly', start: new Date(2099, 0, 20, 9).getTime() });
});

test('a moved event appears in a month that did not list it', () => {
  const patches = buildUpdatePatches(buildDetail(buildEventSummary()), { body: buildTimes('31') }, context);

  expect(patchEvents([], queuePatches(patches))).toMatchObject([{ ...buildTimes('31'), isUnsent: true }]);
});

test('a queued deletion marks only its occurrence', () => {
  const events = patchEvents([FIRST, SECOND], queuePatches(buildDeletePatches(FIRST.id, FIRST.start)));

  expect(events.map(({ isDeleted }) => isDeleted)).toEqual([true, undefined]);
});

test('an acknowledged deletion removes a series and its overrides', () => {
  const patches = buildDeletePatches(FIRST.id, undefined).map((patch) => ({ ...patch, isUnsent: false }));

  expect(patchEvents([FIRST, OVERRIDE], patches)).toEqual([]);
});

import { waitFor } from '@testing-library/react-native';
import { buildEventSummary } from '@tests/calendar';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { installFakeServer } from '@tests/fakeServer';

import type { EventSummary } from '@/api/generated';
import { buildDeletePatches } from '@/lib/calendar/eventPatches';
import { combineDateAndTime } from '@/lib/clockTime';

function getFireTimes({ platform }: SignedInApp) {
  const calls = jest.mocked(platform.reminders.replaceReminders).mock.calls.filter(([{ id }]) => id === 'calendar');
  return calls.at(-1)?.[1].map(({ firesAt }) => firesAt);
}

async function startWithEvents(...events: Partial<EventSummary>[]) {
  const server = installFakeServer();
  server.on('GET /events/upcoming', () => ({ items: events.map(buildEventSummary), nextCursor: null }));
  const app = await startSignedInEngine({ server });
  await waitFor(() => expect(getFireTimes(app)).toBeDefined());
  return app;
}

test('a timed event is reminded of before its start', async () => {
  const app = await startWithEvents({ start: '2099-01-08T15:00:00Z', reminderMinutes: 10 });

  expect(getFireTimes(app)).toEqual([new Date('2099-01-08T14:50:00Z')]);
});

test('an all-day event is reminded of in the local morning', async () => {
  const app = await startWithEvents({ allDay: true, start: '2099-01-08', reminderMinutes: 1440 });

  expect(getFireTimes(app)).toEqual([combineDateAndTime('2099-01-07', '09:00')]);
});

test('a reminder whose time has passed is not scheduled', async () => {
  const app = await startWithEvents({ start: new Date().toISOString(), reminderMinutes: 10 });

  expect(getFireTimes(app)).toEqual([]);
});

test('cancelling the event on another device cancels its reminder', async () => {
  const app = await startWithEvents({ reminderMinutes: 10 });

  app.server.on('GET /events/upcoming', () => ({ items: [], nextCursor: null }));
  app.server.emit('records.changed', { resource: 'calendar' });

  await waitFor(() => expect(getFireTimes(app)).toEqual([]));
});

test('erasing the account cancels its reminders', async () => {
  const app = await startWithEvents({ reminderMinutes: 10 });

  await app.account.erase();

  expect(getFireTimes(app)).toEqual([]);
});

test('deleting the event offline cancels its reminder', async () => {
  const app = await startWithEvents({ id: 'event-1', reminderMinutes: 10 });
  setOnline(false);

  await app.account.writeQueue.submitWrite({
    operation: 'deleteEvent',
    input: { path: { id: 'event-1' } },
    recordId: 'event-1',
    tags: ['calendar'],
    label: 'Delete event',
    patches: { event: buildDeletePatches('event-1', undefined) },
  });

  await waitFor(() => expect(getFireTimes(app)).toEqual([]));
});

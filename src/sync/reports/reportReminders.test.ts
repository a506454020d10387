import { waitFor } from '@testing-library/react-native';
import { setOnline, type SignedInApp, startSignedInEngine } from '@tests/engine';
import { installFakeServer, refuse } from '@tests/fakeServer';
import { buildOverview, buildReportContent, buildReportDay } from '@tests/reports';

import { REMINDER_PREFERENCE_KEY } from './reportReminders';

const DUE_DATE = '2099-01-08';

function getScheduledReminders({ platform }: SignedInApp) {
  return jest
    .mocked(platform.reminders.replaceReminders)
    .mock.calls.filter(([group]) => group.id === 'reports')
    .at(-1)?.[1];
}

async function startWithOneDueDay() {
  const server = installFakeServer();
  const days = [
    buildReportDay('2020-01-08'),
    buildReportDay(DUE_DATE),
    buildReportDay('2099-01-10', { isExpected: false, dueAt: null }),
  ];
  server.on('GET /reporting/overview', () => buildOverview({ days }));
  const app = await startSignedInEngine({ server });
  await waitFor(() => expect(getScheduledReminders(app)).toHaveLength(1));
  return app;
}

function markDayOff({ account }: SignedInApp) {
  const input = { path: { date: DUE_DATE } };
  return account.writeQueue.enqueueWrite({
    operation: 'addDayOff',
    input,
    recordId: DUE_DATE,
    tags: [],
    label: 'Day off',
  });
}

const waitUntilCancelled = (app: SignedInApp) => waitFor(() => expect(getScheduledReminders(app)).toEqual([]));

test('a coming working day gets one reminder, 30 minutes before it is due', async () => {
  const app = await startWithOneDueDay();

  expect(getScheduledReminders(app)).toMatchObject([{ firesAt: new Date(`${DUE_DATE}T17:30:00Z`) }]);
});

test('submitting offline cancels the reminder', async () => {
  const app = await startWithOneDueDay();
  setOnline(false);

  const base = { content: buildReportContent({ date: DUE_DATE }), revision: null, isSubmitted: false };
  await app.account.drafts.submitDraft({ kindName: 'report', id: 'report-1', base });

  await waitUntilCancelled(app);
});

test('a report from another device cancels the reminder', async () => {
  const app = await startWithOneDueDay();

  app.server.on('GET /reporting/overview', () =>
    buildOverview({ days: [buildReportDay(DUE_DATE, { reportId: 'report-1', state: 'submitted' })] }),
  );
  app.server.emit('records.changed', { resource: 'reports' });

  await waitUntilCancelled(app);
});

test('a day off that is marked offline cancels the reminder', async () => {
  const app = await startWithOneDueDay();
  setOnline(false);

  await markDayOff(app);

  await waitUntilCancelled(app);
});

test('a day off that the server refuses restores the reminder', async () => {
  const app = await startWithOneDueDay();
  app.server.on('PUT /reporting/days-off/:date', () => refuse(409, 'refused'));
  setOnline(false);
  await markDayOff(app);
  await waitUntilCancelled(app);

  setOnline(true);

  await waitFor(() => expect(getScheduledReminders(app)).toHaveLength(1));
});

test('turning the reminder off cancels it', async () => {
  const app = await startWithOneDueDay();

  await app.account.values.setValue(REMINDER_PREFERENCE_KEY, false);

  await waitUntilCancelled(app);
});

test('erasing the account cancels the reminder', async () => {
  const app = await startWithOneDueDay();

  await app.account.erase();

  await waitUntilCancelled(app);
});

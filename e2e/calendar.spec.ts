import type { Page } from '@playwright/test';

import { createEvent, createProject, createTask, type EventCreate, getEvent, listEvents } from '@/api/generated';

import { expect, test, type TestMember } from './fixtures';
import { pressButton } from './support/buttons';
import { createTestGroup } from './support/chat';

/** A Monday. Daylight saving time starts in Los Angeles on the following Sunday. */
const DATE = '2036-03-03';
const CALENDAR_ROUTE = `calendar?date=${DATE}`;

async function addEvent({ client }: TestMember, fields: Partial<EventCreate>) {
  const times = { start: `${DATE}T09:00:00Z`, end: `${DATE}T10:00:00Z` };
  return (await createEvent({ client, body: { layer: 'personal', title: 'Safety walk', ...times, ...fields } })).data;
}

async function listMarchEvents({ client }: TestMember) {
  return (await listEvents({ client, query: { start: '2036-03-01', end: '2036-03-31' } })).data.items;
}

async function pickTime(page: Page, label: string, time: string) {
  await page.getByRole('button', { name: label }).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('turning the personal layer off leaves the project events, also after a restart', async ({
  organization,
  openApp,
}) => {
  const { admin } = organization;
  const { data: project } = await createProject({ client: admin.client, body: { name: 'Warehouse move' } });
  await addEvent(admin, { title: 'Dentist' });
  await addEvent(admin, { title: 'Site visit', layer: 'project', ownerRef: project.id });
  const app = await openApp(admin, { route: CALENDAR_ROUTE });
  const eventRows = app.page.getByRole('button', { name: /Dentist|Site visit/ });
  await expect(eventRows).toHaveCount(2);

  await app.page.getByRole('checkbox', { name: 'Personal' }).click();
  await expect(eventRows).toHaveText([/Site visit/]);

  await app.restart();
  await app.navigate({ name: 'Calendar', params: { date: DATE } });
  await expect(eventRows).toHaveText([/Site visit/]);
});

test('the form refuses an end before the start, and then saves a repeat at its local time', async ({
  organization,
  openApp,
}) => {
  const { page } = await openApp(organization.admin, { route: CALENDAR_ROUTE, timezoneId: 'America/Los_Angeles' });
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Title').fill('Team sync');
  await pickTime(page, 'End time', '08:00');
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByText('The end can’t be before the start.')).toBeVisible();

  await pickTime(page, 'End time', '09:30');
  await page.getByRole('button', { name: /^Repeat,/ }).click();
  await page.getByRole('radio', { name: 'Every week on Monday' }).click();
  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('radio', { name: /^Monday, Mar 10/ }).click();

  await expect(page.getByRole('heading', { name: /^Monday, Mar 10/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Team sync/ })).toHaveText([/9:00 – 9:30\sAM/]);
});

test('an all-day event is on the same date in Seoul and Los Angeles', async ({ organization, openApp }) => {
  await addEvent(organization.admin, { allDay: true, start: DATE, end: DATE });

  for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
    const { page } = await openApp(organization.admin, { route: CALENDAR_ROUTE, timezoneId });
    await expect(page.getByRole('radio', { name: /1 item$/ })).toHaveAccessibleName(/^Monday, Mar 3,/);
  }
});

test('one occurrence is renamed, and then the whole series is deleted', async ({ organization, openApp }) => {
  const { admin } = organization;
  await addEvent(admin, { repeat: 'weekly', repeatUntil: '2036-03-17' });
  const { page } = await openApp(admin, { route: 'calendar?date=2036-03-10' });

  await page.getByRole('button', { name: /^Safety walk/ }).click();
  await page.getByRole('button', { name: 'Edit event' }).click();
  await page.getByRole('button', { name: /^Only this event/ }).click();
  await page.getByLabel('Title').fill('Fire drill');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Fire drill' })).toBeVisible();
  expect((await listMarchEvents(admin)).map(({ title }) => title)).toEqual([
    'Safety walk',
    'Fire drill',
    'Safety walk',
  ]);

  await page.getByRole('button', { name: 'Delete event' }).click();
  await page.getByRole('button', { name: 'All events in the series' }).click();
  await pressButton(page, 'Delete');
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  expect(await listMarchEvents(admin)).toEqual([]);
});

test('an attendee accepts from the notification and shares the event to chat', async ({ organization, openApp }) => {
  const { jun, mina, roomId } = await createTestGroup(organization);
  const event = await addEvent(mina, { attendeeIds: [jun.id] });
  const app = await openApp(jun);
  const { page } = app;

  await page.getByRole('button', { name: /Mina Kim invited you/ }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('You’re going')).toBeVisible();
  const { data: savedEvent } = await getEvent({ client: mina.client, path: { id: event.id } });
  expect(savedEvent.attendees).toMatchObject([{ response: 'accepted' }]);

  await page.getByRole('button', { name: 'Share to chat' }).click();
  await page.getByRole('dialog').getByText('Shift leads').click();
  await pressButton(page, 'Send');
  await app.navigate({ name: 'Room', params: { roomId } });
  await expect(page.getByTestId('message-list').getByText('Safety walk')).toBeVisible();
});

test('swiping the week shows the next week’s due task, and Today returns', async ({ organization, openApp }) => {
  const { client } = organization.admin;
  const { data: project } = await createProject({ client, body: { name: 'Warehouse move' } });
  await createTask({ client, body: { projectId: project.id, title: 'Order labels', due: '2036-03-12' } });
  const { page } = await openApp(organization.admin, { route: CALENDAR_ROUTE });
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByText('Mar 3 – 9')).toBeVisible();

  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
  const task = page.getByRole('button', { name: /^Order labels, Wednesday, Mar 12/ });
  await expect(task).toBeVisible();

  await pressButton(page, 'Today');
  await expect(task).toBeHidden();
});

test('an admin’s first day of the week and holiday reach a member’s open calendar', async ({
  organization,
  openApp,
}) => {
  const { page: memberPage } = await openApp(await organization.createMember('Jun Park'), { route: 'calendar' });
  const { page } = await openApp(organization.admin, { route: 'calendar/settings' });

  await page.getByRole('button', { name: /^Week starts on/ }).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await page.getByRole('button', { name: 'Add holiday' }).click();
  await page.getByLabel('Name').fill('Founding Day');
  await page.getByRole('button', { name: /^Date,/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await pressButton(page, 'Save');

  await expect(memberPage.getByText('Founding Day')).toBeVisible();
  await expect(memberPage.getByRole('radio').first()).toHaveAccessibleName(/^Sunday/);
});

test('a shared personal layer appears on the colleague’s calendar', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  await addEvent(organization.admin, { title: 'Dentist' });
  const { page } = await openApp(organization.admin, { route: 'calendar' });

  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('button', { name: /^Share my personal calendar/ }).click();
  await page.getByRole('checkbox', { name: /Jun Park/ }).click();
  await page.getByRole('button', { name: 'Done (1)' }).click();

  await expect(page.getByText(/^Visible to Jun/)).toBeVisible();
  expect(await listMarchEvents(jun)).toMatchObject([{ title: 'Dentist' }]);
});

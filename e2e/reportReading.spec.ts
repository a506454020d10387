import { readFile } from 'node:fs/promises';

import { createDepartment, createFile, getReportOverview, listNotifications } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { getEditorBody } from './support/editor';
import { createReportingTeam, storeReport } from './support/reports';

test('ten unread reports are read with ten taps, without a connection', async ({ organization, openApp }) => {
  const team = await createReportingTeam(organization);
  for (let number = 1; number <= 10; number++) await storeReport(team, { type: 'adhoc', title: `Incident ${number}` });
  const app = await openApp(team.manager, { route: 'reports?box=received' });
  const { page } = app;
  await expect(page.getByRole('tab', { name: 'Received 10' })).toBeVisible();
  await page.waitForFunction(() => !automation.isFetching());
  await app.goOffline();
  await app.restart();
  await app.navigate('reports?box=received');

  await pressButton(page, /Incident 10/);
  for (let number = 9; number >= 1; number--) {
    await pressButton(page, 'Next unread');
    await expect(page.getByRole('heading', { name: `Incident ${number}` })).toBeVisible();
  }
  await app.goOnline();

  await expect.poll(async () => (await getReportOverview({ client: team.manager.client })).data.unreadCount).toBe(0);
});

test('the spreadsheet export uses the filters of the list', async ({ organization, openApp }) => {
  const team = await createReportingTeam(organization);
  await storeReport(team);
  await storeReport(team, { type: 'adhoc', title: 'Dock damage' });
  const { page } = await openApp(team.manager, { route: `reports?authorId=${team.author.id}` });

  await page.getByRole('checkbox', { name: 'Ad-hoc' }).click();
  await expect(page.getByText(/Dock damage|Morning shift/).filter({ visible: true })).toHaveText(['Dock damage']);
  await pressButton(page, 'Filter and export');
  const [response, download] = await Promise.all([
    page.waitForResponse(/reports\/export/),
    page.waitForEvent('download'),
    pressButton(page, 'Export as spreadsheet'),
  ]);

  expect(Object.fromEntries(new URL(response.url()).searchParams)).toEqual({
    box: 'received',
    type: 'adhoc',
    authorId: team.author.id,
  });
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
});

test("a report's PDF is printed with its photo", async ({ organization, openApp }) => {
  const team = await createReportingTeam(organization);
  const file = new File([await readFile('assets/icon.png')], 'Sign.png');
  const { data: photo } = await createFile({ client: team.author.client, body: { file } });
  const report = await storeReport(team, { fileIds: [photo.id], captions: { [photo.id]: 'New sign' } });
  const { page } = await openApp(team.manager, { route: `reports/${report.id}` });

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share as PDF')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /Counted aisle 1.*data:image\/jpeg;base64,\/9j.*New sign/s,
  );
});

test('an admin sets a rule, and its recipient reminds a member who has not reported', async ({
  organization,
  openApp,
}) => {
  const { admin } = organization;
  const { data: department } = await createDepartment({ client: admin.client, body: { name: 'Logistics' } });
  const { client } = await organization.createMember('Jun Park', { deptId: department.id });
  const app = await openApp(admin, { route: 'admin/reporting-rules' });
  const { page } = app;

  await pressButton(page, /^Logistics/);
  for (const name of ['Sat', 'Sun']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, /^Default recipients/);
  await page.getByRole('checkbox', { name: 'Ada Admin' }).click();
  await pressButton(page, 'Done (1)');
  await pressButton(page, 'Edit template');
  await getEditorBody(page).fill('Safety notes');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText('Mon–Sun · due 6:00 PM')).toBeVisible();
  await app.navigate('reports?box=received');
  await pressButton(page, 'Remind');

  await expect(page.getByText('Reminded', { exact: true })).toBeVisible();
  expect((await getReportOverview({ client })).data.rule?.template).toContain('Safety notes');
  expect((await listNotifications({ client })).data.items).toMatchObject([{ sourceType: 'reportReminder' }]);
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getReport, updateReport } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { openCamera } from './support/capture';
import { getEditorBody } from './support/editor';
import {
  createReportingTeam,
  fetchReceivedReports,
  holdReportWrites,
  PAST_DATE,
  storeReport,
  writeTodaysReport,
} from './support/reports';

test('a member submits a daily report with a photo, and the recipient reads it', async ({ organization, openApp }) => {
  const { author, manager } = await createReportingTeam(organization);
  const { page } = await openApp(author);

  await writeTodaysReport(page, 'Relabeled aisle 7');
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, /^Next/);
  await pressButton(page, /^Attach 1/);
  await pressButton(page, 'Submit');

  const { page: managerPage } = await openApp(manager);
  await managerPage.getByText('Jun Park sent a daily report').click();
  await expect(managerPage.getByText('Relabeled aisle 7')).toBeVisible();
  await expect(managerPage.getByRole('button', { name: 'Photo' })).toBeVisible();
  await pressButton(page, 'Today’s report, Submitted');
  await expect(page.getByText('Read by 1 of 1')).toBeVisible();
});

test('a report written and submitted offline survives restarts and is delivered once', async ({
  organization,
  openApp,
}) => {
  const { author, manager } = await createReportingTeam(organization);
  const app = await openApp(author);
  const { page } = app;
  await expect(page.getByText('Not started')).toBeVisible();
  await app.goOffline();

  await writeTodaysReport(page, 'No signal');
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
  await app.restart();
  await pressButton(page, 'Today’s report, Draft');
  await expect(getEditorBody(page)).toContainText('No signal');
  await page.getByRole('button', { name: 'Submit' }).dblclick();
  await expect(page.getByText('This report will be sent when you’re back online.')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('button', { name: 'Today’s report, Waiting' })).toBeVisible();
  await app.goOnline();

  await expect(page.getByRole('button', { name: 'Today’s report, Submitted' })).toBeVisible();
  expect(await fetchReceivedReports(manager)).toMatchObject([{ body: expect.stringContaining('No signal') }]);
});

for (const [timezoneId, localTime] of [
  ['Asia/Seoul', '2026-03-03T08:30+09:00'],
  ['America/Los_Angeles', '2026-03-03T23:30-08:00'],
] as const) {
  test(`two taps from Home submit a report with the local date at ${localTime}`, async ({
    organization,
    openSignedOutApp,
  }) => {
    const { author, manager } = await createReportingTeam(organization);
    const app = await openSignedOutApp({ timezoneId, deviceId: author.deviceId });
    await app.page.clock.setSystemTime(new Date(localTime));
    await app.signIn(author);

    await writeTodaysReport(app.page, 'On time');
    await pressButton(app.page, 'Submit');

    await expect.poll(() => fetchReceivedReports(manager)).toMatchObject([{ date: '2026-03-03' }]);
  });
}

test('autosave does not interrupt a Korean syllable that is being composed', async ({ organization, openApp }) => {
  const { author } = await createReportingTeam(organization);
  const { page } = await openApp(author);
  const inputMethod = await page.context().newCDPSession(page);

  await writeTodaysReport(page, 'A');
  await inputMethod.send('Input.imeSetComposition', { text: '하', selectionStart: 1, selectionEnd: 1 });
  await expect(page.getByText('Draft saved')).toBeVisible();
  await inputMethod.send('Input.insertText', { text: '한' });

  await expect(getEditorBody(page).locator('li').first()).toHaveText('A한');
});

test('an empty report shows an error beside each field until that field is corrected', async ({
  organization,
  openApp,
}) => {
  const { page } = await openApp(organization.admin, { route: 'reports/write?type=adhoc' });

  await pressButton(page, 'Submit');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await page.getByLabel('Title').fill('Dock 3');

  await expect(page.getByRole('alert')).toHaveText([/^Choose who/, /^Write something/]);
});

test('the toolbar formats an ad-hoc report to a whole department', async ({ organization, openApp }) => {
  const { author: recipient, manager: sender } = await createReportingTeam(organization);
  const { page } = await openApp(sender, { route: 'reports/write?type=adhoc' });

  await page.getByLabel('Title').fill('Dock 3');
  await pressButton(page, 'To, Add people');
  await page.getByRole('checkbox', { name: 'Everyone in Logistics' }).click();
  await pressButton(page, 'Done (1)');
  await getEditorBody(page).fill('Order a part');
  await page.getByRole('switch', { name: 'Checklist' }).click();
  await expect(page.getByRole('switch', { name: 'Checklist' })).toBeChecked();
  await getEditorBody(page).press('ControlOrMeta+a');
  await page.getByRole('switch', { name: 'Bold' }).click();
  await expect(page.getByRole('switch', { name: 'Bold' })).toBeChecked();
  await page.getByRole('switch', { name: 'Link' }).click();
  await page.getByLabel('Link address').fill('example.com/parts');
  await pressButton(page, 'Add link');
  await pressButton(page, 'Submit');

  await expect
    .poll(() => fetchReceivedReports(recipient))
    .toMatchObject([
      { body: expect.stringMatching(/taskList.*href="https:\/\/example.com\/parts".*<strong>Order a part/) },
    ]);
});

test('when two devices edit one draft, the author sees both versions and chooses', async ({
  organization,
  openApp,
}) => {
  const team = await createReportingTeam(organization);
  const { client } = team.author;
  const draft = await storeReport(team, { state: 'draft' });
  const path = { id: draft.id };
  const app = await openApp(team.author, { route: `reports/write?reportId=${draft.id}` });
  await expect(getEditorBody(app.page)).toHaveText('Counted aisle 1');

  await app.goOffline();
  await getEditorBody(app.page).fill('From the phone');
  await updateReport({
    client,
    path,
    body: { ...draft, body: '<p>From the tablet</p>', baseRevision: draft.revision, mutationId: randomUUID() },
  });
  await app.goOnline();
  await pressButton(app.page, 'Compare');

  await expect(app.page.getByRole('dialog')).toContainText(/From the phone.*From the tablet/);
  await pressButton(app.page, 'Keep this phone’s version');
  await expect.poll(async () => (await getReport({ client, path })).data.body).toBe('<p>From the phone</p>');
});

test.describe('a second daily report for one date', () => {
  const route = `reports/write?date=${PAST_DATE}`;

  async function submitSecondReport(page: Page): Promise<void> {
    await expect(page.getByRole('button', { name: /To,? Ada/ })).toBeVisible();
    await getEditorBody(page).locator('li').first().click();
    await page.keyboard.type('Counted aisle 2');
    await pressButton(page, 'Submit');
  }

  test('is refused, and its text is kept while the existing report is open', async ({ organization, openApp }) => {
    const team = await createReportingTeam(organization);
    await storeReport(team);
    const { page } = await openApp(team.author, { route });

    await submitSecondReport(page);
    await expect(page.getByRole('dialog')).toContainText('You already have a daily report for Mar 2');
    await pressButton(page, /^Open the existing report/);
    await expect(page.getByText('Counted aisle 1')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getEditorBody(page)).toContainText('Counted aisle 2');
    expect(await fetchReceivedReports(team.manager)).toHaveLength(1);
  });

  test('can be added to the existing report, whose earlier version stays readable', async ({
    organization,
    openApp,
  }) => {
    const team = await createReportingTeam(organization);
    const report = await storeReport(team);
    const app = await openApp(team.author, { route });

    await submitSecondReport(app.page);
    await pressButton(app.page, /^Add this text to it/);
    await pressButton(app.page, 'Save');

    await expect
      .poll(() => fetchReceivedReports(team.manager))
      .toMatchObject([{ body: expect.stringMatching(/aisle 1.*aisle 2/) }]);
    await expect(app.page.getByText('Edit report')).toBeHidden();
    await app.navigate(`reports/${report.id}`);
    await pressButton(app.page, 'Edited, Earlier versions');
    await expect(app.page.getByRole('heading', { name: /^Version 1/ })).toBeVisible();
  });

  test('is refused by the phone when it knows the first one', async ({ organization, openApp }) => {
    const team = await createReportingTeam(organization);
    const date = new Date().toISOString().slice(0, 10);
    await storeReport(team, { date });
    const { page } = await openApp(team.author, { route: `reports/write?date=${date}` });
    await holdReportWrites(page);

    await submitSecondReport(page);

    await expect(page.getByRole('dialog')).toContainText('You already have a daily report');
  });

  test('that the phone learns of after Submit returns to the drafts', async ({ organization, openApp }) => {
    const team = await createReportingTeam(organization);
    const { page } = await openApp(team.author, { route: 'reports/write' });
    const date = new Date().toISOString().slice(0, 10);
    const releaseWrites = await holdReportWrites(page);
    await submitSecondReport(page);
    await expect(page.getByText('Sending your report…')).toBeVisible({ timeout: 3_000 });

    await storeReport(team, { date });
    releaseWrites();

    await expect(page.getByText(/already have a daily report.*Your text is kept as a draft/)).toBeVisible();
  });

  test('that was submitted offline is refused later and can be sent as ad-hoc', async ({ organization, openApp }) => {
    const team = await createReportingTeam(organization);
    const app = await openApp(team.author, { route: 'reports' });
    await expect(app.page.getByRole('button', { name: 'Write report' })).toBeVisible();
    await app.goOffline();
    await app.navigate(route);
    await submitSecondReport(app.page);
    await storeReport(team);

    await app.goOnline();
    await pressButton(app.page, /Not sent$/);
    await pressButton(app.page, 'Options');
    await pressButton(app.page, /^Send it as ad-hoc/);

    await expect
      .poll(() => fetchReceivedReports(team.manager))
      .toMatchObject([{ type: 'adhoc', body: expect.stringContaining('aisle 2') }, { type: 'daily' }]);
  });
});

test('a long title wraps, and Return moves to the body', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { route: 'reports/write?type=adhoc' });
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  const getHeight = () => titleInput.evaluate((input) => input.clientHeight);
  await getEditorBody(page).waitFor();
  const singleLineHeight = await getHeight();

  await titleInput.fill('Dock 3 leveler repair and the claim against Northline');
  await titleInput.press('Enter');

  await expect(getEditorBody(page)).toBeFocused();
  await pressButton(page, 'Hide keyboard');
  await expect(titleInput).toHaveValue('Dock 3 leveler repair and the claim against Northline');
  expect(await getHeight()).toBeGreaterThan(singleLineHeight);
});

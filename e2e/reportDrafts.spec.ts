import { getReport, listReports } from '@/api/generated';

import { type AppDriver, expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { createReportDraft, submitWithFiles } from './support/uploads';

const DRAFT_ROW_NAME = /^Dock 3 leveler damage/;
/** Longer than the time for which a deletion can be undone. */
const AFTER_UNDO_MS = 10_000;

/** Deletes the draft in its editor, on a clock that the test can advance. */
async function deleteListedDraft(app: AppDriver) {
  const { page } = app;
  await page.clock.install();
  await app.restart();
  await app.navigate('reports');
  await pressButton(page, DRAFT_ROW_NAME);
  await pressButton(page, /^More/);
  await pressButton(page, 'Delete draft');
  await expect(page.getByText('Draft deleted')).toBeVisible();
}

test('a deleted draft leaves the list, and then the server', async ({ organization, openApp }) => {
  const author = await organization.createMember('Jun Park');
  const { client } = author;
  await createReportDraft(client, organization.admin.id);
  const app = await openApp(author);

  await deleteListedDraft(app);

  await expect(app.page.getByRole('button', { name: DRAFT_ROW_NAME })).toBeHidden();
  await app.page.clock.fastForward(AFTER_UNDO_MS);
  await expect.poll(async () => (await listReports({ client, query: { box: 'mine' } })).data.items).toEqual([]);
});

test('Undo restores a deleted draft', async ({ organization, openApp }) => {
  const author = await organization.createMember('Jun Park');
  const id = await createReportDraft(author.client, organization.admin.id);
  const app = await openApp(author);
  await deleteListedDraft(app);

  await pressButton(app.page, 'Undo');
  await app.page.clock.fastForward(AFTER_UNDO_MS);

  await pressButton(app.page, DRAFT_ROW_NAME);
  await expect(app.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dock 3 leveler damage');
  expect((await getReport({ client: author.client, path: { id } })).data.state).toBe('draft');
});

test('Send now delivers a report at once, and its attachment follows', async ({ organization, openApp }) => {
  const author = await organization.createMember('Jun Park');
  const recipient = organization.admin;
  const reportId = await createReportDraft(author.client, recipient.id);
  const app = await openApp(author, { route: { name: 'ReportEditor', params: { reportId } } });
  const { page } = app;
  const fetchReceivedReport = async () => (await getReport({ client: recipient.client, path: { id: reportId } })).data;
  let releaseUpload!: () => void;
  const uploadRelease = new Promise<void>((resolve) => (releaseUpload = resolve));
  await page.route('**/files', (route) => uploadRelease.then(() => route.continue()));
  await submitWithFiles(page, [{ name: 'Scanner log.txt', mimeType: 'text/plain', buffer: Buffer.from('Aisle 1') }]);

  await app.navigate({ name: 'ReportDetail', params: { reportId } });
  await expect(page.getByText(/^Waiting for 1 upload/)).toBeVisible();
  // The toast of Submit offers the same action.
  await page.getByRole('button', { name: 'Send now' }).first().click();

  await expect(page.getByText('1 attachment will follow once it’s uploaded.')).toBeVisible();
  expect(await fetchReceivedReport()).toMatchObject({ state: 'submitted', attachments: [] });
  releaseUpload();
  await expect.poll(fetchReceivedReport).toMatchObject({ attachments: [{ name: 'Scanner log.txt' }], editedAt: null });
});

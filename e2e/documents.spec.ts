import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  createFile,
  createProject,
  getReport,
  listMails,
  listRecentDocuments,
  removeProjectMember,
} from '@/api/generated';

import { expect, test, type TestMember } from './fixtures';
import { pressButton } from './support/buttons';
import { waitForCameraFrame } from './support/capture';
import { createTestGroup } from './support/chat';
import type { TestOrganization } from './support/members';
import { createReportDraft } from './support/uploads';

const getRow = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function storeFile(member: TestMember, folderId: string, text = 'First draft') {
  await createFile({ client: member.client, body: { file: new Blob([text]), name: 'plan.txt', folderId } });
}

async function pressSheetRow(page: Page, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

async function chooseMenuAction(page: Page, rowName: string, action: string) {
  await pressButton(page, `Options for ${rowName}`);
  await pressSheetRow(page, action);
}

/** Answers the next file picker with text files. */
function prepareDeviceFiles(page: Page, ...names: string[]) {
  const files = names.map((name) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(`Text of ${name}`) }));
  page.once('filechooser', (chooser) => chooser.setFiles(files));
}

async function readDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

test('several files are uploaded to a new company folder', async ({ organization, openApp }) => {
  const { page } = await openApp(organization.admin, { route: 'work' });
  await getRow(page, 'Documents').click();
  await getRow(page, 'Company').click();
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Finance');
  await pressButton(page, 'Create');
  await getRow(page, 'Finance').click();

  prepareDeviceFiles(page, 'a b.txt', 'a%20b.txt');
  await getRow(page, 'Upload').first().click();
  await pressSheetRow(page, 'Files');

  await expect(getRow(page, 'Options for')).toHaveCount(2);
  await page.getByRole('link', { name: 'Company' }).click();
  await expect(getRow(page, 'Finance')).toContainText('2 files');
});

test('a photo taken offline reaches its folder after a restart', async ({ organization, openApp }) => {
  const { admin } = organization;
  const app = await openApp(admin, { route: `folders/${admin.id}` });
  await getRow(app.page, 'Upload').first().click();
  await app.goOffline();
  await pressSheetRow(app.page, 'Camera');
  await waitForCameraFrame(app.page);
  await pressButton(app.page, 'Take photo');
  await pressButton(app.page, 'Next (1)');
  await pressButton(app.page, 'Upload 1 item');
  await expect(app.page.getByText('1 file to upload')).toBeVisible();

  await app.restart();
  await app.goOnline();

  await expect
    .poll(async () => (await listRecentDocuments({ client: admin.client })).data.items)
    .toMatchObject([{ parentId: admin.id, file: { kind: 'image' } }]);
});

test('a search result opens the history, where a replaced version is restored', async ({ organization, openApp }) => {
  await storeFile(organization.admin, organization.admin.id);
  const { page } = await openApp(organization.admin, { route: 'documents' });
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('plan');
  await page.getByRole('button', { name: /Document · / }).click();
  prepareDeviceFiles(page, 'plan final.txt');
  await pressButton(page, 'Upload new version');
  await expect(getRow(page, 'Options for Version 2')).toBeVisible();

  await chooseMenuAction(page, 'Version 1', 'Restore this version');

  await expect(page.getByText(/^Version 3 · /)).toBeVisible();
  expect(await readDownload(page, () => pressButton(page, 'Save to device'))).toBe('First draft');
});

test('a moved document returns from the trash to its new folder', async ({ organization, openApp }) => {
  await storeFile(organization.admin, organization.admin.id);
  const { page } = await openApp(organization.admin, { route: 'documents' });
  await chooseMenuAction(page, 'plan.txt', 'Move$');
  await pressSheetRow(page, 'Company');
  await pressButton(page, 'Move here');
  await expect(getRow(page, 'plan.txt')).toContainText('Company');
  await chooseMenuAction(page, 'plan.txt', 'Move to trash');
  await expect(getRow(page, 'plan.txt')).toBeHidden();

  await pressButton(page, 'Trash');
  await chooseMenuAction(page, 'plan.txt', 'Restore');

  await expect(page.getByText('Restored to Company')).toBeVisible();
});

test('Undo restores a trashed document', async ({ organization, openApp }) => {
  const { admin } = organization;
  await storeFile(admin, admin.id);
  const { page } = await openApp(admin, { route: `folders/${admin.id}` });
  await chooseMenuAction(page, 'plan.txt', 'Move to trash');
  await expect(page.getByText('This folder is empty')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getRow(page, 'plan.txt')).toBeVisible();
});

test('Delete forever withdraws the offer to undo', async ({ organization, openApp }) => {
  await storeFile(organization.admin, organization.admin.id);
  const { page } = await openApp(organization.admin, { route: 'documents' });
  await chooseMenuAction(page, 'plan.txt', 'Move to trash');
  await pressButton(page, 'Trash');
  await chooseMenuAction(page, 'plan.txt', 'Delete forever');

  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete forever' })
    .click();

  await expect(getRow(page, 'plan.txt')).toBeHidden();
  expect(await getRow(page, 'Undo').count()).toBe(0);
});

test('a document shared to chat stays at the shared version', async ({ organization, openApp }) => {
  const { jun, mina, route } = await createTestGroup(organization);
  await storeFile(jun, jun.id);
  const { page } = await openApp(jun, { route: 'documents' });
  await chooseMenuAction(page, 'plan.txt', 'Share to chat');
  await page.getByRole('radio', { name: /Shift leads/ }).click();
  await pressButton(page, 'Send');
  await storeFile(jun, jun.id, 'Second draft');

  const { page: recipientPage } = await openApp(mina, { route });

  expect(await readDownload(recipientPage, () => getRow(recipientPage, 'plan.txt').click())).toBe('First draft');
});

test('a document is sent by mail', async ({ organization, openApp }) => {
  const { admin } = organization;
  const mina = await organization.createMember('Mina Kim');
  await storeFile(admin, admin.id);
  const { page } = await openApp(admin, { route: 'documents' });

  await chooseMenuAction(page, 'plan.txt', 'Send by mail');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill(mina.email);
  await page.getByRole('textbox', { name: 'Subject' }).fill('Move plan');
  await pressButton(page, 'Send');

  await expect
    .poll(async () => (await listMails({ client: mina.client, query: { box: 'inbox' } })).data.items)
    .toMatchObject([{ subject: 'Move plan', attachmentCount: 1 }]);
});

test('a stored document is attached from the attachment sheet', async ({ organization, openApp }) => {
  const { admin } = organization;
  const mina = await organization.createMember('Mina Kim');
  await storeFile(admin, admin.id);
  const reportId = await createReportDraft(admin.client, mina.id);
  const { page } = await openApp(admin, { route: { name: 'ReportEditor', params: { reportId } } });

  await pressButton(page, 'Attach a file');
  await pressSheetRow(page, 'Stored document');
  await pressSheetRow(page, 'My files');
  await page.getByRole('checkbox', { name: /^plan.txt/ }).click();
  await pressButton(page, 'Attach (1)');
  await pressButton(page, 'Submit');

  const path = { id: reportId };
  await expect.poll(async () => (await getReport({ client: admin.client, path })).data.state).toBe('submitted');
  const { data: report } = await getReport({ client: mina.client, path });
  expect(report.attachments).toMatchObject([{ name: 'plan.txt' }]);
});

test.describe('project folder', () => {
  async function createProjectWithFile(organization: TestOrganization) {
    const jun = await organization.createMember('Jun Park');
    const body = { name: 'Warehouse move', memberIds: [jun.id] };
    const { data: project } = await createProject({ client: organization.admin.client, body });
    await storeFile(organization.admin, project.id);
    return { jun, project };
  }

  test('the notification of a new file opens the document', async ({ organization, openApp }) => {
    const { jun } = await createProjectWithFile(organization);
    const { page } = await openApp(jun);

    await page.getByRole('button', { name: /added a file to Warehouse move/ }).click();

    await expect(page.getByRole('heading', { name: 'plan.txt' })).toBeVisible();
  });

  test('a removed member loses the folder that they have open', async ({ organization, openApp }) => {
    const { jun, project } = await createProjectWithFile(organization);
    const { page } = await openApp(jun, { route: `projects/${project.id}` });
    await pressButton(page, 'Project documents');
    await expect(getRow(page, 'plan.txt')).toBeVisible();

    await removeProjectMember({ client: organization.admin.client, path: { id: project.id, memberId: jun.id } });

    await expect(page.getByText('This folder is no longer available')).toBeVisible();
    await expect(getRow(page, 'plan.txt')).toBeHidden();
  });
});

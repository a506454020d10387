import type { Page } from '@playwright/test';

import { createApproval, disableMember, getApproval, listApprovals } from '@/api/generated';

import { expect, test, type TestMember } from './fixtures';
import { getButton, getSheetButton } from './support/buttons';

async function submitDocument(drafter: TestMember, ...approvers: TestMember[]) {
  const approverIds = approvers.map(({ id }) => id);
  const body = { formType: 'general', title: 'Weekend access', approverIds, state: 'inProgress' } as const;
  return (await createApproval({ client: drafter.client, body })).data;
}

async function listDocumentsToApprove({ client }: TestMember) {
  return (await listApprovals({ client, query: { box: 'toApprove' } })).data.items;
}

function getDecisionButtons(page: Page) {
  return page.getByRole('button', { name: /^(Approve|Reject)$/ });
}

test('after the first of three approvals, only the second approver can decide', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const jun = await organization.createMember('Jun Park');
  const omar = await organization.createMember('Omar Haddad');
  const { page: drafterPage } = await openApp(organization.admin, { route: 'approvals' });

  await getButton(drafterPage, 'New request').click();
  await drafterPage.getByRole('tab', { name: 'Purchase' }).click();
  await drafterPage.getByLabel('Amount').fill('1,250.50');
  await drafterPage.getByLabel('Title').fill('Forklift batteries');
  await drafterPage.getByRole('button', { name: /^Approval line/ }).click();
  for (const name of [/Jun Park/, /Mina Kim/, /Omar Haddad/]) await drafterPage.getByRole('checkbox', { name }).click();
  await getSheetButton(drafterPage, 'Done (3)').click();
  await getButton(drafterPage, 'Move Mina Kim up').click();
  await getButton(drafterPage, 'Submit').click();
  await expect(drafterPage.getByText(/^No\. \d{4}-0001$/)).toBeVisible();

  const { page: firstPage } = await openApp(mina);
  await firstPage.getByRole('button', { name: /Your approval is needed/ }).click();
  await expect(firstPage.getByText('$1,250.50')).toBeVisible();
  await getButton(firstPage, 'Approve').click();
  await getSheetButton(firstPage, 'Approve').click();
  await expect(firstPage.getByText('You approved this document')).toBeVisible();

  const route = `approvals/${(await listDocumentsToApprove(jun))[0]?.id}`;
  const { page: secondPage } = await openApp(jun, { route });
  const { page: thirdPage } = await openApp(omar, { route });
  await expect(getDecisionButtons(secondPage)).toHaveCount(2);
  for (const page of [drafterPage, firstPage, thirdPage]) {
    await expect(page.getByRole('listitem')).toContainText(['Approved', 'Pending', 'Waiting']);
    await expect(getDecisionButtons(page)).toHaveCount(0);
  }
});

test('a rejection is blocked until it has a comment', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const { id } = await submitDocument(organization.admin, mina);
  const fetchState = async () => (await getApproval({ client: mina.client, path: { id } })).data.state;
  const { page } = await openApp(mina, { route: `approvals/${id}` });

  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('  ');
  await getSheetButton(page, 'Reject').click();
  await expect(page.getByText('Say why you’re rejecting this.')).toBeVisible();
  expect(await fetchState()).toBe('inProgress');

  await page.getByLabel('Reason').fill('The site is closed that weekend.');
  await getSheetButton(page, 'Reject').click();
  await expect(page.getByRole('listitem')).toContainText(/Rejected.*The site is closed that weekend/);
  expect(await fetchState()).toBe('rejected');
});

test('a reason typed as the connection drops is kept for the next attempt', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const { id } = await submitDocument(organization.admin, mina);
  const app = await openApp(mina, { route: `approvals/${id}` });
  const { page } = app;

  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('Too early.');
  await app.goOffline();
  await getSheetButton(page, 'Reject').click();
  await expect(page.getByText(/This needs a connection/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.goOnline();
  await getButton(page, 'Reject').click();

  await expect(page.getByLabel('Reason')).toHaveValue('Too early.');
  expect(await listDocumentsToApprove(mina)).toHaveLength(1);
});

test('a withdrawn document is copied and submitted under a new number', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  const { id } = await submitDocument(organization.admin, mina);
  const { page } = await openApp(organization.admin, { route: `approvals/${id}` });

  await getButton(page, 'More options').click();
  await getSheetButton(page, 'Withdraw').click();
  await page.getByRole('dialog', { name: 'Withdraw this document?' }).getByRole('button', { name: 'Withdraw' }).click();
  await getButton(page, 'Copy to a new draft').click();
  await getButton(page, 'Submit').click();

  await expect(page.getByText(/^No\. \d{4}-0002$/)).toBeVisible();
  expect(await listDocumentsToApprove(mina)).toMatchObject([{ title: 'Weekend access' }]);
});

test('a request submitted offline with the last line is sent after a restart', async ({ organization, openApp }) => {
  const mina = await organization.createMember('Mina Kim');
  await submitDocument(organization.admin, mina);
  const app = await openApp(organization.admin, { route: 'approvals?box=drafted' });

  await getButton(app.page, 'New request').click();
  await getButton(app.page, 'Use last line: Mina').click();
  await app.goOffline();
  await app.page.getByLabel('Title').fill('Parking permit');
  await getButton(app.page, 'Submit').click();
  await expect(app.page.getByRole('button', { name: /Parking permit.*Waiting/ })).toBeVisible();
  await app.restart();
  await app.goOnline();

  await expect
    .poll(() => listDocumentsToApprove(mina))
    .toMatchObject([{ title: 'Parking permit' }, { title: 'Weekend access' }]);
});

test('the history shows a passed step and an admin’s reassignment', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const mina = await organization.createMember('Mina Kim');
  const leo = await organization.createMember('Leo Rossi');
  await organization.createMember('Omar Haddad');
  const { id } = await submitDocument(jun, mina);
  const { page } = await openApp(mina, { route: `approvals/${id}` });

  await getButton(page, 'More options').click();
  await getSheetButton(page, 'Pass to a colleague').click();
  await page.getByRole('dialog').getByText('Leo Rossi').click();
  await getSheetButton(page, 'Pass step').click();
  await expect(page.getByText('In place of Mina Kim')).toBeVisible();

  await disableMember({ client: organization.admin.client, path: { id: leo.id } });
  const { page: adminPage } = await openApp(organization.admin, { route: 'more' });
  await adminPage.getByRole('button', { name: /^Reassign approvals/ }).click();
  await adminPage.getByRole('button', { name: /Leo Rossi.*Disabled/ }).click();
  await adminPage.getByRole('dialog').getByText('Omar Haddad').click();
  await getSheetButton(adminPage, 'Reassign').click();

  await expect(page.getByRole('listitem')).toContainText('Omar Haddad');
  await getButton(page, 'History').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText([
    'Jun Park submitted it',
    'Mina Kim passed step 1 to Leo Rossi',
    'reassigned step 1 from Leo Rossi to Omar Haddad',
  ]);
});

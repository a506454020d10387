import { createMail } from '@/api/generated';

import { expect, test } from './fixtures';
import { pressButton } from './support/buttons';
import { getEditorBody } from './support/editor';
import { fillMailFields, getMiddayTimeZone, listBox, makeMailDue, pickSendTime } from './support/mail';
import { listSmtpMessages } from './support/smtp';

const WORKER_TIMEOUT = { timeout: 15_000 };
const LEASE_MAIL = { subject: 'Lease terms', body: '<p>The landlord agreed.</p>', isDraft: false };

test('a time 2 minutes ahead is refused, and mail for 10 minutes ahead is sent when due', async ({
  organization,
  openApp,
}) => {
  const mina = await organization.createMember('Mina Kim');
  const jun = await organization.createMember('Jun Park');
  const timezoneId = getMiddayTimeZone();
  const { page } = await openApp(jun, { route: 'mail?box=scheduled', timezoneId });
  await page.getByRole('button', { name: 'New mail' }).click();
  await fillMailFields(page, mina.email, 'North route');

  await pickSendTime(page, 2, timezoneId);
  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(page.getByText('Choose a time at least 5 minutes from now.')).toBeVisible();

  await page.getByRole('switch', { name: 'Send later' }).click();
  await pickSendTime(page, 10, timezoneId);
  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(page.getByRole('tab', { name: 'Scheduled 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /North route/ })).toBeVisible();
  expect(await listBox(mina, 'inbox')).toEqual([]);

  await makeMailDue((await listBox(jun, 'scheduled'))[0]?.id);
  await expect(page.getByText('Nothing scheduled')).toBeVisible(WORKER_TIMEOUT);
  expect(await listBox(mina, 'inbox')).toMatchObject([{ subject: 'North route' }]);
});

test('a cancelled mail returns to Drafts and can be sent at once', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const sendAt = new Date(Date.now() + 3_600_000).toISOString();
  const { data: mail } = await createMail({ client: jun.client, body: { ...LEASE_MAIL, to: [jun.email], sendAt } });
  const { page } = await openApp(jun, { route: `mail/${mail.id}` });

  await page.getByRole('button', { name: 'Cancel sending' }).click();
  await page.getByRole('button', { name: 'Edit draft' }).click();
  await page.getByRole('switch', { name: 'Send later' }).click();
  await pressButton(page, 'Send');

  await expect.poll(() => listBox(jun, 'sent')).toMatchObject([{ id: mail.id }]);
});

test('a rejected mail is revised, approved and sent', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const mina = await organization.createMember('Mina Kim');
  const priya = await organization.createMember('Priya Nair');
  const body = { ...LEASE_MAIL, to: [priya.email], approverId: mina.id };
  const { data: mail } = await createMail({ client: jun.client, body });
  const { page: approverPage } = await openApp(mina, { route: `mail/${mail.id}` });
  const { page: senderPage } = await openApp(jun, { route: 'mail?box=drafts' });

  await approverPage.getByRole('button', { name: 'Reject' }).click();
  await approverPage.getByRole('textbox', { name: 'Reason' }).fill('Name the site');
  await approverPage.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await senderPage.getByRole('button', { name: /Name the site/ }).click();
  await senderPage.getByRole('textbox', { name: 'Subject' }).fill('Lease of the north site');
  await senderPage.getByRole('button', { name: 'Request approval' }).click();
  await approverPage.getByRole('button', { name: 'Approve' }).click();

  await expect(approverPage.getByText('Approved by you')).toBeVisible();
  expect(await listBox(priya, 'inbox')).toMatchObject([{ subject: 'Lease of the north site' }]);
});

test('a forward reaches an outside address through the worker', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const outsideAddress = `${jun.id}@example.org`;
  const { data: mail } = await createMail({
    client: organization.admin.client,
    body: { ...LEASE_MAIL, to: [jun.email] },
  });
  const { page } = await openApp(jun, { route: `mail/${mail.id}` });

  await page.getByRole('button', { name: 'Forward' }).click();
  await fillMailFields(page, outsideAddress, '임대 조건');
  await expect(page.getByText(`Replies from outside the company go to ${jun.email}.`)).toBeVisible();
  await pressButton(page, 'Send');

  await expect
    .poll(() => listSmtpMessages(outsideAddress), WORKER_TIMEOUT)
    .toEqual([{ subject: '임대 조건', text: expect.stringContaining('The landlord agreed.') }]);
});

test('a reply written offline is sent on reconnection', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const { admin } = organization;
  await createMail({ client: admin.client, body: { ...LEASE_MAIL, to: [jun.email] } });
  const app = await openApp(jun, { route: 'mail' });
  const { page } = app;
  await page.getByRole('button', { name: /Lease terms/ }).click();
  await page.getByRole('button', { name: 'Reply' }).click();
  await expect(getEditorBody(page)).toBeFocused();

  await app.goOffline();
  await page.keyboard.type('Good news');
  await pressButton(page, 'Send');
  await expect(page.getByText('It will be sent in the background.')).toBeVisible();
  await app.goOnline();

  await expect
    .poll(() => listBox(admin, 'inbox'))
    .toMatchObject([
      { subject: 'Re: Lease terms', preview: expect.stringMatching(/^Good news .* The landlord agreed/) },
    ]);
});

test('secure mail is watermarked and, unlike other mail, not kept on the phone', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  const { client } = organization.admin;
  const body = { ...LEASE_MAIL, to: [jun.email] };
  const { data: secureMail } = await createMail({ client, body: { ...body, secure: true } });
  const { data: ordinaryMail } = await createMail({ client, body: { ...body, body: '<p>Dock 2 is free.</p>' } });
  const app = await openApp(jun, { route: `mail/${secureMail.id}` });
  await expect(app.page.getByTestId('watermark')).toContainText('Jun Park');
  await app.navigate({ name: 'MailDetail', params: { mailId: ordinaryMail.id } });

  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Dock 2 is free.');
  expect(await readStorage()).not.toContain('The landlord agreed.');
});

test('a deleted mail leaves the inbox and returns with Undo', async ({ organization, openApp }) => {
  const jun = await organization.createMember('Jun Park');
  await createMail({ client: organization.admin.client, body: { ...LEASE_MAIL, to: [jun.email] } });
  const { page } = await openApp(jun, { route: 'mail' });
  await page.getByRole('button', { name: /Lease terms/ }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No mail yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /Lease terms/ })).toBeVisible();
});

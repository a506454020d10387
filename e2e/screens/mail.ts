import type { Locator, Page } from '@playwright/test';

import { getMail, listMails, type MailBox, type MailDeliveryView } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';
import { LONG_PRESS_MS } from '../support/chat';

async function findMailId(client: Client, box: MailBox, subject: string): Promise<string> {
  const { data } = await listMails({ client, query: { box } });
  const mail = data.items.find((item) => item.subject.startsWith(subject));
  if (!mail) throw new Error(`The demo has no mail with subject=${subject} in box=${box}`);
  return mail.id;
}

const getDetailRoute = (box: MailBox, subject: string) => async (client: Client) =>
  `mail/${await findMailId(client, box, subject)}`;

const getDraftRoute = (subject: string) => async (client: Client) =>
  `mail/write?mailId=${await findMailId(client, 'drafts', subject)}`;

const getPagesRoute = (fileIndex: number) => async (client: Client) => {
  const { data: mail } = await getMail({ client, path: { id: await findMailId(client, 'inbox', 'Lease') } });
  const file = mail.attachments[fileIndex];
  return `mail/${mail.id}/files/${file?.id}?name=${file?.name}`;
};

const typeRecipients = (text: string) => (page: Page) => page.getByRole('textbox', { name: 'To' }).fill(text);
const getMailRow = (page: Page): Locator => page.getByText('Busan container arrives a day early');
const pressSwitch = (name: string) => (page: Page) => page.getByRole('switch', { name }).click();

/** The demo runs no mail worker, so the failure is added to the response. */
async function openUndeliveredMail(page: Page): Promise<void> {
  const deliveries: MailDeliveryView[] = [
    { address: 'sales@northline.example', state: 'refused', attemptCount: 1, serverReply: '550 No such user' },
  ];
  await page.route(/\/mails\/[\da-f-]{36}$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), deliveries } });
  });
  await getMailRow(page).click();
}

async function openPhoneContacts(page: Page): Promise<void> {
  await pressButton(page, 'Add recipients: To');
  await page.getByRole('radio', { name: 'Phone contacts' }).click();
}

async function pickContactWithTwoAddresses(page: Page): Promise<void> {
  // The permission dialog precedes the contact picker's.
  page.on('dialog', (dialog) => dialog.accept('dana.cole@northline.example, sales@northline.example'));
  await openPhoneContacts(page);
  await page.getByRole('radio', { name: 'sales@northline.example' }).waitFor();
}

async function refuseContactsPermission(page: Page): Promise<void> {
  page.once('dialog', (dialog) => dialog.dismiss());
  await openPhoneContacts(page);
  await page.getByRole('heading', { name: 'Contacts access is off' }).waitFor();
}

async function openMemberPicker(page: Page): Promise<void> {
  await pressButton(page, 'Add recipients: To');
  await page.getByRole('radio', { name: 'Organization chart' }).click();
}

async function openSendDatePicker(page: Page): Promise<void> {
  await pressSwitch('Send later')(page);
  await page.getByRole('radio', { name: 'Pick a date and time' }).click();
}

defineScreens('mail', [
  { name: 'inbox', route: 'mail' },
  { name: 'sent', route: 'mail?box=sent', states: ['empty'] },
  { name: 'row-menu', route: 'mail', prepare: (page) => getMailRow(page).click({ delay: LONG_PRESS_MS }) },
  { name: 'undelivered', route: 'mail?box=sent', prepare: openUndeliveredMail },
  { name: 'scheduled', route: 'mail?box=scheduled', states: ['empty'] },
  { name: 'awaiting', route: 'mail?box=awaitingApproval', states: ['empty'] },
  { name: 'drafts', route: 'mail?box=drafts', states: ['empty'] },
  { name: 'detail', route: getDetailRoute('inbox', 'Shift rota') },
  { name: 'detail-menu', route: getDetailRoute('inbox', 'Shift rota'), buttons: ['More options'] },
  { name: 'recipients', route: getDetailRoute('inbox', 'Thank you'), buttons: [/Grace Whitfield/] },
  { name: 'detail-scheduled', route: getDetailRoute('scheduled', 'Stocktake'), states: [] },
  {
    name: 'decision',
    login: 'admin',
    route: getDetailRoute('awaitingApproval', 'North'),
    states: [],
    submit: 'Approve',
  },
  {
    name: 'reject',
    login: 'admin',
    route: getDetailRoute('awaitingApproval', 'North'),
    buttons: ['Reject'],
  },
  { name: 'secure', route: getDetailRoute('inbox', 'Lease'), states: [] },
  { name: 'secure-photo', route: getPagesRoute(0), states: [] },
  { name: 'secure-pdf', route: getPagesRoute(1), states: ['error'] },
  { name: 'compose', route: 'mail/write', states: [] },
  { name: 'compose-errors', route: 'mail/write', buttons: ['Send'] },
  { name: 'compose-rejected', route: getDraftRoute('Overtime'), submit: 'Request approval' },
  { name: 'compose-sources', route: 'mail/write', buttons: ['Add recipients: To'] },
  { name: 'compose-send-time', route: 'mail/write', prepare: pressSwitch('Send later') },
  { name: 'compose-custom-date', route: 'mail/write', prepare: openSendDatePicker },
  {
    name: 'compose-custom-time',
    route: 'mail/write',
    async prepare(page) {
      await openSendDatePicker(page);
      await pressButton(page, 'Done');
    },
  },
  { name: 'compose-members', route: 'mail/write', prepare: openMemberPicker },
  { name: 'compose-approver', route: 'mail/write', prepare: pressSwitch('Requires approval') },
  { name: 'reply', route: getDetailRoute('inbox', 'Shift rota'), prepare: (page) => pressButton(page, 'Reply') },
  { name: 'compose-suggestions', login: 'approver', route: 'mail/write', prepare: typeRecipients('kim') },
  {
    name: 'compose-addresses',
    login: 'approver',
    route: 'mail/write',
    prepare: typeRecipients('mina@harbor.example, sales@northline.example, jun,'),
  },
  {
    name: 'compose-options',
    route: getDraftRoute('Label printer'),
    async prepare(page) {
      await pressSwitch('Send later')(page);
      await page.getByRole('radio', { name: /Tomorrow morning/ }).click();
      await pressSwitch('Requires approval')(page);
      await page.getByRole('dialog').getByRole('searchbox').fill('Mina');
      await page.getByRole('dialog').getByText('Mina Kim').click();
    },
  },
  { name: 'compose-contact-addresses', route: 'mail/write', prepare: pickContactWithTwoAddresses },
  { name: 'contacts-refused', route: 'mail/write', prepare: refuseContactsPermission },
  { name: 'attachment-menu', route: getDetailRoute('inbox', 'Shift rota'), buttons: [/^Save or share/] },
]);

import type { Page } from '@playwright/test';
import axios from 'axios';

import { listMails, type MailBox, type MailSummary } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { getServiceUrl } from './serviceUrls';

export async function listBox({ client }: { client: Client }, box: MailBox): Promise<MailSummary[]> {
  return (await listMails({ client, query: { box } })).data.items;
}

/** Moves the stored time of a scheduled mail to the present. The worker then sends it. */
export async function makeMailDue(mailId: string | undefined): Promise<void> {
  await axios.post(`${getServiceUrl('fixtures')}/mails/${mailId}/due-now`);
}

/** Returns a time zone in which it is about noon, so that the next minutes are on today's date. */
export function getMiddayTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export async function fillMailFields(page: Page, to: string, subject: string): Promise<void> {
  await page.getByRole('textbox', { name: 'To' }).fill(to);
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
}

export async function pickSendTime(page: Page, minutesAhead: number, timeZone: string): Promise<void> {
  const time = new Date(Date.now() + minutesAhead * 60_000).toLocaleTimeString('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  await page.getByRole('switch', { name: 'Send later', checked: false }).click();
  await page.getByRole('radio', { name: 'Pick a date and time' }).click();
  await page.getByRole('dialog').filter({ hasText: 'Send on' }).getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await page.getByRole('dialog').filter({ hasText: 'Send at' }).getByRole('button', { name: 'Done' }).click();
}

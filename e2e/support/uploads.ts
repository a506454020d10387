import { expect, type Page } from '@playwright/test';

import { createReport } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { getButton, pressButton } from './buttons';
import { getServiceUrl } from './serviceUrls';

type DeviceFile = { name: string; mimeType: string; buffer: Buffer };

/** Creates an ad-hoc report draft that is ready to submit, and returns its id. */
export async function createReportDraft(client: Client, recipientId: string): Promise<string> {
  const { data: report } = await createReport({
    client,
    body: {
      type: 'adhoc',
      date: '2026-06-01',
      title: 'Dock 3 leveler damage',
      body: '<p>The leveler lip is bent.</p>',
      recipientIds: [recipientId],
      state: 'draft',
    },
  });
  return report.id;
}

/** Attaches `files` in the open editor through the file picker, and submits. */
export async function submitWithFiles(page: Page, files: DeviceFile[]): Promise<void> {
  await page.getByRole('button', { name: 'Attach a file' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Files/ }).click();
  await (await chooser).setFiles(files);
  await expect(page.getByText(`of ${files.length} uploaded`)).toBeVisible();
  const submitButton = page.getByRole('button', { name: 'Submit', exact: true });
  await submitButton.click();
  await expect(submitButton).toBeHidden();
}

/** Chooses "Fuel invoices.pdf" through the open attachment sheet. */
export async function chooseInvoiceFile(page: Page): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /^Files/)]);
  await chooser.setFiles({ name: 'Fuel invoices.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(480_000) });
}

/** Chooses a file whose upload gets the 413 response of a proxy, and waits until it has failed. */
export async function chooseRefusedFile(page: Page): Promise<void> {
  await page.route(`${getServiceUrl('api')}/files`, (route) => route.fulfill({ status: 413 }));
  await chooseInvoiceFile(page);
  await getButton(page, /^Retry .*Fuel invoices/).waitFor();
}

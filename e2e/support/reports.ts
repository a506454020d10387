import { expect, type Page } from '@playwright/test';

import {
  createDepartment,
  createReport,
  getReport,
  listReports,
  type ReportCreate,
  type ReportView,
  setReportingRule,
} from '@/api/generated';

import { getEditorBody } from './editor';
import type { TestMember, TestOrganization } from './members';
import { getServiceUrl } from './serviceUrls';

export type ReportingTeam = { author: TestMember; manager: TestMember };

/** The author reports to the admin on every day of the week. */
export async function createReportingTeam({ admin, createMember }: TestOrganization): Promise<ReportingTeam> {
  const { data: department } = await createDepartment({ client: admin.client, body: { name: 'Logistics' } });
  await setReportingRule({
    client: admin.client,
    path: { id: department.id },
    body: { workingDays: [1, 2, 3, 4, 5, 6, 7], dueTime: '18:00', timeZone: 'UTC', recipientIds: [admin.id] },
  });
  return { author: await createMember('Jun Park', { deptId: department.id }), manager: admin };
}

export const PAST_DATE = '2026-03-02';

export async function storeReport(
  { author, manager }: ReportingTeam,
  fields: Partial<ReportCreate> = {},
): Promise<ReportView> {
  const body: ReportCreate = {
    type: 'daily',
    date: PAST_DATE,
    title: 'Morning shift',
    body: '<p>Counted aisle 1</p>',
    recipientIds: [manager.id],
    state: 'submitted',
    ...fields,
  };
  return (await createReport({ client: author.client, body })).data;
}

export async function fetchReceivedReports({ client }: TestMember): Promise<ReportView[]> {
  const { data } = await listReports({ client, query: { box: 'received' } });
  return Promise.all(data.items.map(async ({ id }) => (await getReport({ client, path: { id } })).data));
}

/** Starts today's report from Home's card and types `text` where the cursor is. */
export async function writeTodaysReport(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Today’s report, Not started' }).click();
  await expect(getEditorBody(page)).toBeFocused();
  await page.keyboard.type(text);
  await expect(getEditorBody(page).locator('li').first()).toHaveText(text);
}

/** Keeps the app's requests that create a report from the server until the returned function is called. */
export async function holdReportWrites(page: Page): Promise<() => void> {
  let releaseWrites = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseWrites = resolve));
  await page.route(`${getServiceUrl('api')}/reports`, (route) => release.then(() => route.continue()));
  return releaseWrites;
}

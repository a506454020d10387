import { expect, type Page } from '@playwright/test';

import { listReportingRules, listReports } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { getEditorBody } from '../support/editor';

async function findOwnReportId(client: Client, title: string): Promise<string | undefined> {
  const { data } = await listReports({ client });
  return data.items.find((report) => report.title.startsWith(title))?.id;
}

const getDraftRoute = async (client: Client): Promise<string> =>
  `reports/write?reportId=${await findOwnReportId(client, 'Rack relabeling')}`;
const getDetailRoute = async (client: Client): Promise<string> => `reports/${await findOwnReportId(client, 'Dock 3')}`;
const getRuleRoute = async (client: Client): Promise<string> =>
  `admin/reporting-rules/${(await listReportingRules({ client })).data.items[0]?.deptId}`;

const pressButton = (name: string | RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();

defineScreens('reports', [
  { name: 'mine', route: 'reports' },
  { name: 'received', route: 'reports?box=received' },
  { name: 'filter', route: 'reports?box=received', prepare: pressButton('Filter and export') },
  { name: 'team', route: 'reports/team', states: ['offline', 'loading', 'error'] },
  { name: 'month', route: 'reports/month' },
  { name: 'editor', route: getDraftRoute },
  { name: 'editor-writing', route: getDraftRoute, prepare: (page) => getEditorBody(page).locator('li').last().click() },
  { name: 'editor-new', login: 'admin', route: 'reports/write', states: [] },
  { name: 'editor-errors', login: 'admin', route: 'reports/write?type=adhoc', prepare: pressButton('Submit') },
  { name: 'recipients', route: getDraftRoute, prepare: pressButton(/^To,/) },
  {
    name: 'duplicate',
    route: 'reports/write',
    async prepare(page) {
      await expect(getEditorBody(page)).toBeFocused();
      await page.keyboard.type('Checked the fire doors');
      await page.getByRole('button', { name: 'Options', exact: true }).click();
    },
  },
  { name: 'detail', route: getDetailRoute },
  { name: 'detail-received', login: 'admin', route: 'reports?box=received', prepare: pressButton(/High-bay put-away/) },
  { name: 'readers', route: getDetailRoute, prepare: pressButton(/Read by/) },
  {
    name: 'mention',
    route: getDetailRoute,
    prepare: (page) => page.getByLabel('Add a comment').pressSequentially('Trailer 4471, @'),
  },
  { name: 'versions', route: async (client) => `${await getDetailRoute(client)}/versions` },
  { name: 'rules', login: 'admin', route: 'admin/reporting-rules' },
  { name: 'rule', login: 'admin', route: getRuleRoute, states: [] },
  { name: 'rule-time-zone', login: 'admin', route: getRuleRoute, prepare: pressButton(/^Time zone/) },
  { name: 'rule-template', login: 'admin', route: getRuleRoute, prepare: pressButton('Edit template') },
]);

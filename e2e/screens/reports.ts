import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  getAccount,
  getReport,
  listReportingRules,
  listReports,
  type ReportState,
  updateReport,
} from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { getDemoClient } from '../screenshots/demoApps';
import type { AppDriver } from '../support/AppDriver';
import { pressButton } from '../support/buttons';
import { getEditorBody } from '../support/editor';
import { createReportDraft } from '../support/uploads';

async function findOwnReportId(client: Client, title: string, state: ReportState): Promise<string | undefined> {
  const { data } = await listReports({ client });
  return data.items.find((report) => report.title.startsWith(title) && report.state === state)?.id;
}

const getDraftRoute = async (client: Client): Promise<string> =>
  `reports/write?reportId=${await findOwnReportId(client, 'Rack relabeling', 'draft')}`;
const getDetailRoute = async (client: Client): Promise<string> =>
  `reports/${await findOwnReportId(client, 'Dock 3', 'submitted')}`;
const getCommentedRoute = async (): Promise<string> => getDetailRoute(await getDemoClient('member'));
const getRuleRoute = async (client: Client): Promise<string> =>
  `admin/reporting-rules/${(await listReportingRules({ client })).data.items[0]?.deptId}`;

async function getNoMatchRoute(client: Client): Promise<string> {
  return `reports?authorId=${(await getAccount({ client })).data.member.id}`;
}

async function getDuplicateRoute(client: Client): Promise<string> {
  const { data } = await listReports({ client });
  return `reports/write?date=${data.items.find(({ type }) => type === 'daily')?.date}`;
}

async function getReceivedRoute(client: Client): Promise<string> {
  const { data } = await listReports({ client, query: { box: 'received' } });
  return `reports/${data.items.find(({ title }) => title === 'High-bay put-away')?.id}`;
}

async function openNewDraftOffline(page: Page, app: AppDriver): Promise<string> {
  const client = await getDemoClient('member');
  const { data: recipient } = await getAccount({ client: await getDemoClient('admin') });
  const reportId = await createReportDraft(client, recipient.member.id);
  await app.navigate({ name: 'ReportEditor', params: { reportId } });
  await expect(getEditorBody(page)).toContainText('leveler');
  await app.goOffline();
  return reportId;
}

async function editOnTwoDevices(page: Page, app: AppDriver): Promise<void> {
  const client = await getDemoClient('member');
  const path = { id: await openNewDraftOffline(page, app) };
  await getEditorBody(page).fill('The leveler lip is bent. Dock 3 is closed.');
  const { data: draft } = await getReport({ client, path });
  const body = '<p>The leveler lip is bent. The repair is booked for Monday.</p>';
  await updateReport({
    client,
    path,
    body: { ...draft, body, baseRevision: draft.revision, mutationId: randomUUID() },
  });
  await app.goOnline();
}

async function submitOffline(page: Page, app: AppDriver): Promise<void> {
  const reportId = await openNewDraftOffline(page, app);
  await pressButton(page, 'Submit');
  await page.getByRole('tab', { name: 'Mine' }).waitFor();
  await app.navigate({ name: 'ReportDetail', params: { reportId } });
}

function pressFirstWednesday(page: Page): Promise<void> {
  return page
    .getByRole('radio', { name: /^Wednesday/, disabled: false })
    .first()
    .click();
}

const openFilterField = (name: RegExp) => async (page: Page) => {
  await pressButton(page, 'Filter and export');
  await pressButton(page, name);
};

async function editTitle(page: Page): Promise<void> {
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Dock 3 leveler repair and the claim against Northline');
}

async function openLinkBar(page: Page): Promise<void> {
  // The toolbar receives the selection asynchronously.
  await expect(async () => {
    await getEditorBody(page).locator('li').last().dblclick();
    await page.getByRole('switch', { name: 'Link' }).click();
    await page.getByRole('textbox', { name: 'Link address' }).waitFor({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
}

async function openDraftFromList(_page: Page, app: AppDriver): Promise<void> {
  await app.navigate(await getDraftRoute(await getDemoClient('member')));
}

defineScreens('reports', [
  { name: 'mine', route: 'reports' },
  { name: 'received', route: 'reports?box=received' },
  { name: 'filter', route: 'reports?box=received', buttons: ['Filter and export'] },
  { name: 'no-match', route: getNoMatchRoute, states: [] },
  { name: 'team', route: 'reports/team', states: ['offline', 'loading', 'error'] },
  { name: 'month', route: 'reports/month' },
  { name: 'editor', route: getDraftRoute },
  { name: 'submission', route: 'reports', prepare: openDraftFromList, submit: 'Submit' },
  { name: 'editor-writing', route: getDraftRoute, prepare: (page) => getEditorBody(page).locator('li').last().click() },
  { name: 'editor-new', login: 'admin', route: 'reports/write', states: [] },
  { name: 'editor-errors', login: 'admin', route: 'reports/write?type=adhoc', buttons: ['Submit'] },
  { name: 'recipients', route: getDraftRoute, buttons: [/^To,/] },
  {
    name: 'duplicate',
    route: getDuplicateRoute,
    async prepare(page) {
      await expect(getEditorBody(page)).toBeFocused();
      await page.keyboard.type('Checked the fire doors');
    },
    buttons: ['Options'],
  },
  { name: 'detail', route: getDetailRoute },
  { name: 'detail-end', route: getDetailRoute, scrollsToEnd: true, states: [] },
  { name: 'detail-received', login: 'admin', route: getReceivedRoute, states: [] },
  { name: 'readers', route: getDetailRoute, buttons: [/Read by/] },
  {
    name: 'mention',
    route: getDetailRoute,
    prepare: (page) => page.getByLabel('Add a comment').pressSequentially('Trailer 4471, @'),
  },
  { name: 'versions', route: async (client) => `${await getDetailRoute(client)}/versions` },
  { name: 'comment-edit', login: 'admin', route: getCommentedRoute, buttons: [/^Options for Mina/, 'Edit'] },
  { name: 'rules', login: 'admin', route: 'admin/reporting-rules' },
  { name: 'rule', login: 'admin', route: getRuleRoute, states: ['loading', 'error'], submit: 'Save' },
  { name: 'rule-end', login: 'admin', route: getRuleRoute, scrollsToEnd: true, states: [] },
  { name: 'rule-due-time', login: 'admin', route: getRuleRoute, buttons: [/^Due time/] },
  { name: 'rule-time-zone', login: 'admin', route: getRuleRoute, buttons: [/^Time zone/] },
  { name: 'rule-template', login: 'admin', route: getRuleRoute, prepare: (page) => pressButton(page, /Edit template/) },
  { name: 'conflict', route: 'reports', prepare: editOnTwoDevices, buttons: ['Compare'] },
  { name: 'waiting', route: 'reports', prepare: submitOffline },
  { name: 'draft-menu', route: getDraftRoute, buttons: ['More options'] },
  { name: 'comment-menu', login: 'admin', route: getCommentedRoute, buttons: [/^Options for Mina/] },
  { name: 'delete-comment', login: 'admin', route: getCommentedRoute, buttons: [/^Options for Mina/, 'Delete'] },
  { name: 'remove-rule', login: 'admin', route: getRuleRoute, buttons: ['Remove rule'] },
  {
    name: 'day-menu',
    route: 'reports/month',
    async prepare(page) {
      await pressButton(page, 'Next month');
      await pressFirstWednesday(page);
    },
  },
  {
    name: 'day-off-menu',
    route: 'reports/month',
    async prepare(page) {
      await pressButton(page, 'Next month');
      await pressFirstWednesday(page);
      await pressButton(page, 'Mark as day off');
      await page.getByRole('radio', { name: /^Wednesday.*Day off/ }).click();
    },
  },
  { name: 'filter-author', route: 'reports?box=received', prepare: openFilterField(/^Author/) },
  { name: 'filter-department', route: 'reports?box=received', prepare: openFilterField(/^Department/) },
  { name: 'filter-date', route: 'reports?box=received', prepare: openFilterField(/^From/) },
  { name: 'team-date', route: 'reports/team', buttons: ['Today'] },
  { name: 'editor-date', route: getDraftRoute, buttons: [/^Date,/] },
  { name: 'editor-link', route: getDraftRoute, prepare: openLinkBar },
  { name: 'edit', route: getDetailRoute, prepare: editTitle },
  { name: 'edit-menu', route: getDetailRoute, prepare: editTitle, buttons: ['More options'] },
  { name: 'discard-edit', route: getDetailRoute, prepare: editTitle, buttons: ['More options', 'Discard changes'] },
  { name: 'rule-members', login: 'admin', route: getRuleRoute, buttons: [/^Supervisors/] },
  {
    name: 'reminder-refused',
    route: 'reports/month',
    prepare: (page) => page.getByRole('switch', { name: 'Daily reminder' }).click(),
  },
]);

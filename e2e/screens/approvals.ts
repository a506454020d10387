import type { Page } from '@playwright/test';

import { type ApprovalBox, listApprovals } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { pressButton } from '../support/buttons';

function buildRouteFinder(
  box: ApprovalBox,
  title: string,
  routePrefix = 'approvals/',
): (client: Client) => Promise<string> {
  return async (client) => {
    const { items } = (await listApprovals({ client, query: { box } })).data;
    return `${routePrefix}${items.find((item) => item.title === title)?.id}`;
  };
}

const findPendingRoute = buildRouteFinder('toApprove', 'Forklift battery replacement');
const findPassedRoute = buildRouteFinder('inProgress', 'Forklift license renewals');
const findOwnRoute = buildRouteFinder('inProgress', 'Weekend access to Pier Road');
const findDraftRoute = buildRouteFinder('drafted', 'Floor marking tape', 'approvals/new?approvalId=');

const selectFormType = (name: string) => (page: Page) => page.getByRole('tab', { name }).click();

async function pickNewApprover(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('searchbox').fill('Helen');
  await page.getByRole('radio', { name: /Helen Vasquez/ }).click();
}

defineScreens('approvals', [
  { name: 'to-approve', route: 'approvals' },
  { name: 'drafted', route: 'approvals?box=drafted' },
  { name: 'in-progress', route: 'approvals?box=inProgress', states: [] },
  { name: 'completed', route: 'approvals?box=completed', states: [] },
  { name: 'detail', route: findPendingRoute },
  { name: 'detail-end', route: findPendingRoute, scrollsToEnd: true, states: [] },
  { name: 'detail-leave', route: buildRouteFinder('toApprove', 'Family visit'), states: [] },
  { name: 'detail-passed', route: findPassedRoute, states: [] },
  { name: 'detail-rejected', route: buildRouteFinder('rejected', 'Pallet wrapping machine'), states: [] },
  { name: 'approve-sheet', route: findPendingRoute, buttons: ['Approve'], submit: 'Approve' },
  { name: 'reject-sheet', route: findPendingRoute, buttons: ['Reject'] },
  { name: 'history-sheet', route: findPassedRoute, buttons: ['History'] },
  { name: 'editor', route: findDraftRoute, submit: 'Submit' },
  { name: 'currency-sheet', route: findDraftRoute, buttons: [/^Currency/] },
  { name: 'line-picker', route: findDraftRoute, buttons: [/^Approval line/] },
  { name: 'editor-leave', route: 'approvals/new', prepare: selectFormType('Leave') },
  { name: 'leave-date', route: 'approvals/new', prepare: selectFormType('Leave'), buttons: [/^From/] },
  { name: 'editor-errors', route: 'approvals/new', prepare: selectFormType('Expense'), buttons: ['Submit'] },
  { name: 'reassignment', route: 'admin/approvers', login: 'admin' },
  { name: 'approver-menu', route: findPendingRoute, buttons: ['More options'] },
  { name: 'pass-picker', route: findPendingRoute, buttons: ['More options', 'Pass to a colleague'] },
  {
    name: 'pass-sheet',
    route: findPendingRoute,
    async prepare(page) {
      await pressButton(page, 'More options');
      await pressButton(page, 'Pass to a colleague');
      await pickNewApprover(page);
    },
  },
  { name: 'drafter-menu', route: findOwnRoute, buttons: ['More options'] },
  { name: 'withdraw-sheet', route: findOwnRoute, buttons: ['More options', 'Withdraw'] },
  { name: 'reassignment-picker', route: 'admin/approvers', login: 'admin', buttons: [/Jun Park/] },
  {
    name: 'reassignment-sheet',
    route: 'admin/approvers',
    login: 'admin',
    async prepare(page) {
      await pressButton(page, /Jun Park/);
      await pickNewApprover(page);
    },
  },
]);

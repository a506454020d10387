import type { Page } from '@playwright/test';

import { createDepartment, deleteDepartment } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { getDemoClient } from '../screenshots/demoApps';
import { pressButton } from '../support/buttons';
import { chooseMemberFile, findMemberId } from '../support/organization';

const MEMBER_FILE = [
  'Login ID,Name,Department,Job title,Phone,Start date',
  'hana.cho,Hana Cho,Operations / Night shift,Shift lead,202-555-0190',
  'erik.lund,Erik Lund,Operations / Night shift,Picker,555-01',
  'zoe.hart,Zoe Hart,Finance,Analyst',
  'leo,Leo Rossi,Logistics,Senior shift lead',
];

const getMemberRoute =
  (loginId: string, suffix = '') =>
  async (client: Client): Promise<string> =>
    `admin/members/${await findMemberId(client, loginId)}${suffix}`;

/** Only an empty department can be deleted. It is removed again so that other screens do not show it. */
async function openDepartmentDeletion(page: Page): Promise<void> {
  const client = await getDemoClient('admin');
  const { data: department } = await createDepartment({ client, body: { name: 'Returns' } });
  await pressButton(page, /^Returns/);
  await pressButton(page, 'Delete');
  await page.getByRole('heading', { name: 'Delete Returns?' }).waitFor();
  await deleteDepartment({ client, path: { id: department.id } });
}

async function enterSearch(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(text);
}

async function fillNewMember(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Alexandria Featherstonehaugh-Cholmondeley');
  await page.getByRole('textbox', { name: 'Login ID' }).fill('alexandria');
}

defineScreens('admin', [
  { name: 'members', login: 'admin', route: 'admin/members', states: ['offline', 'empty'] },
  { name: 'member', login: 'admin', route: getMemberRoute('jun'), states: [] },
  { name: 'member-disabled', login: 'admin', route: getMemberRoute('bruno.costa'), states: [] },
  { name: 'member-edit-missing', login: 'admin', route: 'admin/members/unknown/edit', states: [] },
  {
    name: 'member-edit',
    login: 'admin',
    route: getMemberRoute('jun', '/edit'),
    prepare: (page) => page.getByRole('textbox', { name: 'Job title' }).fill('Shift lead'),
    submit: 'Save',
  },
  { name: 'member-add', login: 'admin', route: 'admin/members/new', prepare: fillNewMember, submit: 'Add' },
  { name: 'member-discard', login: 'admin', route: 'admin/members/new', prepare: fillNewMember, buttons: ['Close'] },
  { name: 'member-new-role', login: 'admin', route: 'admin/members/new', buttons: [/^Role/] },
  { name: 'member-new-department', login: 'admin', route: 'admin/members/new', buttons: [/^Department/] },
  { name: 'member-role', login: 'admin', route: getMemberRoute('jun'), buttons: [/^Role/] },
  { name: 'member-errors', login: 'admin', route: 'admin/members/new', buttons: ['Add'] },
  { name: 'member-new', login: 'admin', route: 'admin/members/new', states: [] },
  {
    name: 'member-department',
    login: 'admin',
    route: getMemberRoute('jun'),
    buttons: [/^Department/],
  },
  {
    name: 'sign-in-details',
    login: 'admin',
    route: getMemberRoute('wren.adler'),
    async prepare(page) {
      await page.getByRole('button', { name: 'Reset password' }).click();
      await page.getByRole('button', { name: 'Reset', exact: true }).click();
      await page.getByRole('button', { name: 'Copy all' }).waitFor();
    },
  },
  { name: 'departments', login: 'admin', route: 'admin/departments', states: ['empty'] },
  {
    name: 'department-menu',
    login: 'admin',
    route: 'admin/departments',
    buttons: [/Logistics/],
  },
  {
    name: 'department-order',
    login: 'admin',
    route: 'admin/departments',
    prepare: (page) => pressButton(page, 'Reorder'),
  },
  { name: 'import', login: 'admin', route: 'admin/import', states: [] },
  {
    name: 'import-refused',
    login: 'admin',
    route: 'admin/import',
    async prepare(page) {
      await chooseMemberFile(page, MEMBER_FILE.slice(1));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'import-preview',
    login: 'admin',
    route: 'admin/import',
    async prepare(page) {
      await chooseMemberFile(page, MEMBER_FILE);
      await page.getByRole('heading', { name: 'Import preview' }).waitFor();
    },
    submit: 'Import 3 members',
  },
  {
    name: 'import-result',
    login: 'admin',
    route: 'admin/import',
    async prepare(page) {
      await chooseMemberFile(page, ['Login ID,Name', 'yuna.seo,Yuna Seo']);
      await page.getByRole('button', { name: 'Import 1 member' }).click();
      await page.getByRole('heading', { name: 'Import complete' }).waitFor();
    },
  },
  { name: 'company', login: 'admin', route: 'admin/company', states: ['offline'], submit: 'Save' },
  { name: 'time-zone-picker', login: 'admin', route: 'admin/company', buttons: [/^Time zone/] },
  { name: 'country-picker', login: 'admin', route: 'admin/company', buttons: [/^Phone region/] },
  { name: 'audit-log', login: 'admin', route: 'admin/audit-log', states: ['offline', 'loading', 'error'] },
  {
    name: 'devices',
    login: 'admin',
    route: 'admin/devices',
    states: ['offline', 'loading', 'error'],
    submit: 'Approve',
  },
  {
    name: 'revoke-device',
    login: 'admin',
    route: 'admin/devices',
    buttons: [/^Options for/, /^Revoke access/],
  },
  {
    name: 'revoke-current-device',
    login: 'admin',
    route: 'admin/devices',
    prepare: (page) => enterSearch(page, 'Mina'),
    buttons: [/^Options for Mina/, /^Revoke access/],
  },
  {
    name: 'devices-no-results',
    login: 'admin',
    route: 'admin/devices',
    prepare: (page) => enterSearch(page, 'zeppelin'),
  },
  // The server translates the entries, so they are fetched again in Korean.
  {
    name: 'audit-log-translated',
    login: 'admin',
    route: 'admin/audit-log',
    prepare: (page) => page.evaluate(() => automation.resetQueries()),
    repeatsPrepare: true,
  },
  { name: 'device-menu', login: 'admin', route: 'admin/devices', buttons: [/^Options for/] },
  { name: 'decline-device', login: 'admin', route: 'admin/devices', buttons: ['Decline'] },
  { name: 'reset-password', login: 'admin', route: getMemberRoute('jun'), buttons: ['Reset password'] },
  { name: 'disable-member', login: 'admin', route: getMemberRoute('jun'), buttons: ['Disable account'] },
  {
    name: 'own-demotion',
    login: 'admin',
    route: getMemberRoute('mina'),
    async prepare(page) {
      await pressButton(page, /^Role/);
      await page.getByRole('radio', { name: /^Member/ }).click();
    },
  },
  { name: 'department-add-top-level', login: 'admin', route: 'admin/departments', buttons: ['Add department'] },
  { name: 'department-add', login: 'admin', route: 'admin/departments', buttons: [/Logistics/, 'Add subdepartment'] },
  { name: 'department-rename', login: 'admin', route: 'admin/departments', buttons: [/Logistics/, 'Rename'] },
  { name: 'department-move', login: 'admin', route: 'admin/departments', buttons: [/Logistics/, 'Move to…'] },
  { name: 'department-delete', login: 'admin', route: 'admin/departments', prepare: openDepartmentDeletion },
]);

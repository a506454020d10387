import type { Page } from '@playwright/test';

import { getDirectory } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { findMemberId } from '../support/organization';

const getCardRoute = (loginId: string) => async (client: Client) => `members/${await findMemberId(client, loginId)}`;
const enterSearch = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);

// The directory is stored on the phone at sign-in, so these screens have no loading state to capture.
defineScreens('organization', [
  { name: 'chart', route: 'organization', states: ['offline', 'error'] },
  { name: 'new-company', login: 'emptyCompany', route: 'organization', states: [] },
  { name: 'search', route: 'organization', prepare: enterSearch('account'), repeatsPrepare: true },
  {
    name: 'department',
    states: [],
    async route(client) {
      const { departments } = (await getDirectory({ client })).data;
      return `members?departmentId=${departments.find(({ name }) => name === 'Operations')?.id}`;
    },
  },
  { name: 'no-results', route: 'organization', prepare: enterSearch('zeppelin'), repeatsPrepare: true },
  { name: 'department-missing', route: 'members?departmentId=unknown', states: [] },
  { name: 'card-long-name', route: getCardRoute('maria'), states: [] },
  { name: 'card-own', route: getCardRoute('jun'), states: [] },
  { name: 'card', route: getCardRoute('mina'), states: ['offline'] },
  { name: 'card-photo', route: getCardRoute('omar'), states: [] },
  { name: 'card-missing', route: 'members/unknown', states: [] },
  { name: 'choose-number', route: getCardRoute('mina'), buttons: [/^Call/] },
]);

import { getDirectory } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { findMemberId } from '../support/organization';

const getCardRoute = (loginId: string) => async (client: Client) => `members/${await findMemberId(client, loginId)}`;

// The directory is stored on the phone at sign-in, so these screens have no loading or error state to capture.
defineScreens('organization', [
  { name: 'chart', route: 'organization', states: ['offline', 'loading', 'error'] },
  { name: 'new-company', login: 'emptyCompany', route: 'organization', states: [] },
  {
    name: 'search',
    route: 'organization',
    prepare: async (page) => {
      await page.getByRole('searchbox').fill('account');
      await page.getByRole('heading', { name: 'Departments' }).waitFor();
    },
  },
  {
    name: 'department',
    states: [],
    async route(client) {
      const { departments } = (await getDirectory({ client })).data;
      return `members?departmentId=${departments.find(({ name }) => name === 'Operations')?.id}`;
    },
  },
  { name: 'no-results', route: 'organization', prepare: (page) => page.getByRole('searchbox').fill('zeppelin') },
  { name: 'department-missing', route: 'members?departmentId=unknown', states: [] },
  { name: 'card-own', route: getCardRoute('jun'), states: [] },
  { name: 'card', route: getCardRoute('mina'), states: ['offline'] },
  { name: 'card-photo', route: getCardRoute('omar'), states: [] },
  { name: 'card-missing', route: 'members/unknown', states: [] },
  { name: 'choose-number', route: getCardRoute('mina'), buttons: [/^Call/] },
]);

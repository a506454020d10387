import { getDirectory } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { defineScreens } from '../screenshots/defineScreens';
import { findMemberId } from '../support/organization';

const getCardRoute = async (client: Client): Promise<string> => `members/${await findMemberId(client, 'mina')}`;

// The directory is stored on the phone at sign-in, so these screens have no loading or error state to capture.
defineScreens('organization', [
  { name: 'chart', route: 'organization', states: ['offline'] },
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
  { name: 'card', route: getCardRoute, states: ['offline'] },
  { name: 'card-missing', route: 'members/unknown', states: [] },
  { name: 'choose-number', route: getCardRoute, prepare: (page) => page.getByRole('button', { name: 'Call' }).click() },
]);

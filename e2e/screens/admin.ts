import { defineScreens } from '../screenshots/defineScreens';

defineScreens('admin', [
  { name: 'devices', login: 'admin', route: 'admin/devices', states: ['offline', 'loading', 'error'] },
  {
    name: 'revoke-device',
    login: 'admin',
    route: 'admin/devices',
    async prepare(page) {
      await page.getByRole('button', { name: 'Options for' }).first().click();
      await page.getByRole('button', { name: 'Revoke access' }).click();
    },
  },
]);

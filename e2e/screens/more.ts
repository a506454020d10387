import { defineScreens } from '../screenshots/defineScreens';

defineScreens('more', [
  { name: 'more', login: 'admin', route: 'more', states: [] },
  { name: 'more-member', route: 'more', states: [] },
  { name: 'profile', route: 'profile', states: [] },
  { name: 'phones', route: 'profile/phones', states: [] },
  { name: 'password', route: 'profile/password', states: [] },
  { name: 'own-devices', route: 'profile/devices', states: ['offline', 'loading', 'error'] },
  { name: 'permissions', route: 'permissions', states: [] },
  { name: 'clear-cache', route: 'more', prepare: (page) => page.getByRole('button', { name: 'Clear cache' }).click() },
  { name: 'appearance', route: 'more', prepare: (page) => page.getByRole('button', { name: 'Appearance' }).click() },
]);
